import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useMoneyFormatter } from '../../../shared/sync';
import { Icon, IconTile, Text, type Tone, useIsCompactWindow } from '../../../shared/ui';

export interface ValueFigure {
  label: string;
  amount: string;
  caption: string;
  count: number;
  onPress(): void;
}

interface ValueRowProps {
  figure: ValueFigure;
  icon: LucideIcon;
  tone: Tone;
}

export function ValueRow({ figure, icon, tone }: ValueRowProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const isCompact = useIsCompactWindow();
  const { label, amount, caption, count, onPress } = figure;
  return (
    <Pressable
      role="button"
      disabled={count === 0}
      onPress={() => onPress()}
      className="flex-row items-center gap-3 p-4 active:bg-muted"
    >
      {!isCompact && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="secondary">{joinDetails(label, caption)}</Text>
        <Text variant="heading" isAmount maxFontSizeMultiplier={1.3}>
          {formatMoney(amount)}
        </Text>
      </View>
      {count > 0 && <Icon icon={ChevronRight} color="muted-foreground" />}
    </Pressable>
  );
}
