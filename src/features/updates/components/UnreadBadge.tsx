import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/ui';
import { useUnreadUpdateCount } from '../hooks/useUpdates';

const MAX_SHOWN_COUNT = 99;

/** `className` offsets the badge from a corner of its parent. */
export function UnreadBadge({ className }: { className: string }): ReactNode {
  const unreadCount = useUnreadUpdateCount();
  if (unreadCount === 0) {
    return null;
  }
  return (
    <View
      aria-hidden
      className={clsx(
        'pointer-events-none absolute h-[18px] min-w-[18px] items-center justify-center rounded-full bg-destructive px-1',
        className,
      )}
    >
      <Text variant="captionStrong" color="on-primary" maxFontSizeMultiplier={1}>
        {Math.min(unreadCount, MAX_SHOWN_COUNT)}
      </Text>
    </View>
  );
}
