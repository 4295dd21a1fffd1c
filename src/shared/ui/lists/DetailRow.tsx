import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';

/** A read-only field in a `ListGroup`. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View className="gap-0.5 px-4 py-3">
      <Text variant="caption">{label}</Text>
      <Text selectable>{value}</Text>
    </View>
  );
}
