import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui';

interface MoveButtonsProps {
  name: string;
  index: number;
  itemCount: number;
  onMove(toIndex: number): void;
}

export function MoveButtons({ name, index, itemCount, onMove }: MoveButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <IconButton
        icon={ArrowUp}
        label={t('actions.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('actions.moveDown', { name })}
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
