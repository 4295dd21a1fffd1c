import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface CheckboxRowProps {
  label: string;
  detail?: string;
  isChecked: boolean;
  /** Draws a checked row as skipped, with `detail` below the label. */
  isSkipped?: boolean;
  /** Without it, the row is read-only. */
  onChange?(isChecked: boolean): void;
}

export function CheckboxRow({ label, detail, isChecked, isSkipped, onChange }: CheckboxRowProps): ReactNode {
  const isStacked = useIsCompactWindow() || isSkipped;
  const checkedClasses = isSkipped ? 'border-outline bg-outline' : 'border-primary bg-primary';
  const detailText = detail ? <Text variant="secondary">{detail}</Text> : null;
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={detail}
      disabled={!onChange}
      onPress={() => onChange?.(!isChecked)}
      className="min-h-[50px] flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-md border-2',
          isChecked ? checkedClasses : 'border-outline',
          !onChange && 'opacity-60',
        )}
      >
        {isChecked && (
          <Icon icon={isSkipped ? Minus : Check} color="on-primary" size={16} strokeWidth={2.5} />
        )}
      </View>
      <View className="flex-1">
        <Text>{label}</Text>
        {isStacked && detailText}
      </View>
      {!isStacked && detailText}
    </Pressable>
  );
}
