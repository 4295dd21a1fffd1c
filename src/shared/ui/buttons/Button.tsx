import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';

const VARIANTS = {
  primary: { className: 'min-h-[52px] bg-primary px-4', color: 'on-primary' },
  secondary: { className: 'min-h-[52px] border border-border bg-card px-4', color: 'foreground' },
  destructive: { className: 'min-h-[52px] bg-destructive px-4', color: 'on-primary' },
  link: { className: 'min-h-11 min-w-11', color: 'link' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy,
  isDisabled,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70',
        VARIANTS[variant].className,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        variant={variant === 'link' ? 'secondaryStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} />}
    </Pressable>
  );
}
