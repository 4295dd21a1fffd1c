import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  /** Removes the padding, for a picture or rows that reach the edges. */
  isFlush?: boolean;
  isHighlighted?: boolean;
  className?: string;
}

export function Card({ children, onPress, isFlush, isHighlighted, className }: CardProps): ReactNode {
  const classes = clsx(
    'overflow-hidden rounded-2xl border bg-card',
    isHighlighted ? 'border-primary-soft' : 'border-border',
    !isFlush && 'p-4',
    className,
  );
  if (!onPress) {
    return <View className={classes}>{children}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={clsx(classes, 'active:opacity-80')}>
      {children}
    </Pressable>
  );
}
