import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';

/** `children` is the main action. */
interface UpgradeFooterProps extends PropsWithChildren {
  label: string;
  totalText: string;
}

export function UpgradeFooter({ label, totalText, children }: UpgradeFooterProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View accessible className="flex-1">
        <Text variant="secondary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <Text variant="heading" isAmount numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.4}>
          {totalText}
        </Text>
      </View>
      {children}
    </View>
  );
}
