import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';

export function NoteAttribute({ icon, label }: { icon: LucideIcon; label: string }): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Icon icon={icon} color="muted-foreground" size={15} />
      <Text variant="secondary" className="shrink">
        {label}
      </Text>
    </View>
  );
}
