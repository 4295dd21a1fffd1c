import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

export interface Action {
  label: string;
  icon: LucideIcon;
  onPress(): void;
}

/** A row of shortcuts under a detail screen's heading. */
export function ActionTiles({ actions }: { actions: Action[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          onPress={() => onPress()}
          className="min-h-[68px] min-w-[62px] flex-1 items-center justify-center gap-1.5 rounded-2xl border border-border bg-card px-0.5 py-2.5 active:bg-muted"
        >
          <Icon icon={icon} color="link" size={22} />
          <Text variant="captionStrong" className="text-center">
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
