import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../Text';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, which makes it one large target and one screen reader stop. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      <View
        className={clsx(
          'w-[50px] rounded-full p-[3px]',
          isOn ? 'items-end bg-primary' : 'items-start bg-outline',
        )}
      >
        <View className="size-6 rounded-full bg-on-primary" />
      </View>
    </Pressable>
  );
}
