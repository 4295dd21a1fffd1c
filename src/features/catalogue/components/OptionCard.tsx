import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Schemas } from '../../../shared/api';
import { Icon, StatusPill, Text } from '../../../shared/ui';
import { useUpgradeFormatter } from '../hooks/useUpgradeFormatter';
import { Swatch } from './Swatch';

/** `children` are pills drawn over the swatch. */
interface OptionCardProps extends PropsWithChildren {
  option: Schemas['OptionSnapshot'];
  statusLabel?: string;
  /** Makes the card a radio button. */
  isSelected?: boolean;
  /** Without it, the card is read-only. */
  onPress?(): void;
}

export function OptionCard({
  option,
  statusLabel,
  isSelected,
  onPress,
  children,
}: OptionCardProps): ReactNode {
  const formatUpgrade = useUpgradeFormatter();
  const priceText = formatUpgrade(option.upgradePrice);
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={[option.name, priceText, statusLabel].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={!onPress}
      onPress={() => onPress?.()}
      className="grow active:opacity-80"
    >
      <View className="grow overflow-hidden rounded-2xl border border-border bg-card">
        <Swatch hex={option.hex} imagePath={option.imagePath} className="h-16" />
        <View className="px-3 py-2.5">
          <Text variant="secondaryStrong" numberOfLines={4}>
            {option.name}
          </Text>
          <Text variant="secondary" isAmount>
            {priceText}
          </Text>
        </View>
      </View>
      <View className="absolute left-1.5 right-1.5 top-1.5 items-start gap-1">
        {statusLabel ? <StatusPill label={statusLabel} tone="neutral" /> : null}
        {children}
      </View>
      {isSelected && (
        <View className="absolute -inset-0.5 items-end rounded-[18px] border-2 border-link p-2">
          <View className="size-6 items-center justify-center rounded-full border-2 border-on-primary bg-primary">
            <Icon icon={Check} color="on-primary" size={13} strokeWidth={3} />
          </View>
        </View>
      )}
    </Pressable>
  );
}
