import clsx from 'clsx';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';

interface InfoTileProps {
  label: string;
  value: string;
  onPress?(): void;
}

/** Tiles share the row equally, or stack when text is large. */
export function InfoTileRow({ children }: PropsWithChildren): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}

/** One labelled fact in an `InfoTileRow`. */
export function InfoTile({ label, value, onPress }: InfoTileProps): ReactNode {
  const widthClass = useTheme().isLargeText ? 'w-full' : 'flex-1';
  const content = (
    <View className="grow rounded-xl bg-muted px-3 py-2.5">
      <Text variant="caption">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
  if (!onPress) {
    return <View className={widthClass}>{content}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className={clsx(widthClass, 'active:opacity-70')}>
      {content}
    </Pressable>
  );
}
