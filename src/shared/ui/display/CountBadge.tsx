import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

const MAX_SHOWN_COUNT = 99;

/**
 * Renders nothing for a `count` of 0. `className` offsets the badge from a corner of its parent, whose
 * accessible name must state the count.
 */
export function CountBadge({ count, className }: { count: number; className: string }): ReactNode {
  if (count === 0) {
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
        {Math.min(count, MAX_SHOWN_COUNT)}
      </Text>
    </View>
  );
}
