import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** An `AddPill` or a link button. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View className="min-h-10 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text role="heading" variant="section" className="shrink py-1.5">
          {title}
        </Text>
        {action}
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}

interface AddPillProps {
  label: string;
  /** A longer name for screen readers, which starts with `label`. */
  accessibleLabel?: string;
  onPress(): void;
}

export function AddPill({ label, accessibleLabel, onPress }: AddPillProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibleLabel}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-info px-2.5 py-1.5">
        <Icon icon={Plus} color="on-info" size={13} strokeWidth={2.5} />
        <Text variant="captionStrong" color="on-info">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
