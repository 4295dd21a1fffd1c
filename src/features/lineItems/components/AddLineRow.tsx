import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../shared/ui';

interface AddLineRowProps {
  onAddItem(): void;
  onOpenPriceList(): void;
}

export function AddLineRow({ onAddItem, onOpenPriceList }: AddLineRowProps): ReactNode {
  const { t } = useTranslation('lineItems');
  return (
    <View className="min-h-12 flex-row">
      <Button label={t('item.add')} icon={Plus} variant="link" onPress={onAddItem} className="flex-1" />
      <View className="w-px bg-border" />
      <Button
        label={t('priceList.open')}
        icon={Search}
        variant="link"
        onPress={onOpenPriceList}
        className="flex-1"
      />
    </View>
  );
}
