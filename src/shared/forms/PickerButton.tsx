import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, IconButton, Text } from '../ui';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  hasError: boolean;
  onPress(): void;
  onClear?(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon,
  hasError,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      className={clsx(
        'flex-row items-center overflow-hidden rounded-xl border bg-card',
        hasError ? 'border-error' : 'border-outline',
      )}
    >
      <Pressable
        role="button"
        aria-label={`${label}, ${valueText ?? placeholder}`}
        onPress={onPress}
        className="min-h-12 flex-1 flex-row items-center gap-2 px-3.5 py-3 active:bg-muted"
      >
        <Text color={valueText ? 'foreground' : 'muted-foreground'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        {!onClear && <Icon icon={icon} color="muted-foreground" />}
      </Pressable>
      {onClear && (
        <IconButton icon={X} variant="subtle" label={t('actions.clearField', { label })} onPress={onClear} />
      )}
    </View>
  );
}
