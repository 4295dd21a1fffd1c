import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../Text';

interface InfoTileProps {
  label: string;
  value: string;
  onPress?(): void;
}

/** One labelled fact. Tiles share a row equally. */
export function InfoTile({ label, value, onPress }: InfoTileProps): ReactNode {
  const content = (
    <View className="grow rounded-xl bg-muted px-3 py-2.5">
      <Text variant="caption">{label}</Text>
      <Text variant="bodyStrong">{value}</Text>
    </View>
  );
  if (!onPress) {
    return <View className="flex-1">{content}</View>;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className="flex-1 active:opacity-70">
      {content}
    </Pressable>
  );
}
