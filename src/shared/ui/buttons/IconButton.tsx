import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../Icon';

const VARIANTS = {
  plain: { className: '', color: 'foreground' },
  subtle: { className: '', color: 'muted-foreground' },
  muted: { className: 'bg-muted', color: 'foreground' },
  tinted: { className: 'bg-info', color: 'on-info' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  inverse: { className: 'bg-inverse', color: 'on-primary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        VARIANTS[variant].className,
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} color={VARIANTS[variant].color} size={variant === 'subtle' ? 20 : 22} />
    </Pressable>
  );
}
