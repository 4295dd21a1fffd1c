import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

const SELECTED_CHIP_INSET = 96;

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
  trailingIcon?: LucideIcon;
  /** What `trailingIcon` means, for screen readers. */
  hint?: string;
}

interface ChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface ChipProps {
  option: ChipOption<unknown>;
  isSelected: boolean;
  onPress(): void;
}

function Chip({ option, isSelected, onPress }: ChipProps): ReactNode {
  const color = isSelected ? 'on-primary' : 'foreground';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      accessibilityHint={option.hint}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-10 flex-row items-center gap-1 rounded-full border px-3.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}
      >
        <Text variant="secondaryStrong" color={color}>
          {option.count === undefined ? option.label : `${option.label} ${option.count}`}
        </Text>
        {option.trailingIcon && <Icon icon={option.trailingIcon} color={color} size={15} strokeWidth={2.5} />}
      </View>
    </Pressable>
  );
}

/** One scrolling row that extends through the screen's gutters and keeps the selected chip in view. */
export function FilterChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<Value, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
    });
  }, [selectedOffset]);

  return (
    <View role="radiogroup" aria-label={label} className="-mx-5">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {options.map(option => (
          <View
            key={option.value}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsets(current => ({ ...current, [option.value]: layout.x }))
            }
          >
            <Chip
              option={option}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

export function ChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2 gap-y-1">
      {options.map(option => (
        <Chip
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
