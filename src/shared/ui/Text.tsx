import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-bold text-[28px] leading-[34px] tracking-[-0.6px]',
  heading: 'font-bold text-[22px] leading-[28px] tracking-[-0.4px]',
  cardTitle: 'font-bold text-[18px] leading-[24px] tracking-[-0.2px]',
  body: 'font-regular text-[16px] leading-[22px]',
  bodyStrong: 'font-semibold text-[16px] leading-[22px] tracking-[-0.1px]',
  secondary: 'font-regular text-[14px] leading-[20px]',
  secondaryStrong: 'font-semibold text-[14px] leading-[20px]',
  label: 'font-medium text-[14px] leading-[20px]',
  section: 'font-semibold text-[13px] uppercase leading-[18px] tracking-[0.4px]',
  caption: 'font-regular text-[12px] leading-[16px]',
  captionStrong: 'font-semibold text-[12px] leading-[16px]',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  background: 'text-background',
  link: 'text-link',
  error: 'text-error',
  'on-primary': 'text-on-primary',
  'on-neutral': 'text-on-neutral',
  'on-info': 'text-on-info',
  'on-warning': 'text-on-warning',
  'on-success': 'text-on-success',
  'on-danger': 'text-on-danger',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  /** Defaults to `muted-foreground` for secondary, section and caption text, and else to `foreground`. */
  color?: TextColor;
  /** Uses tabular figures. */
  isAmount?: boolean;
}

const MUTED_VARIANTS = ['secondary', 'section', 'caption'];
const styles = StyleSheet.create({ amount: { fontVariant: ['tabular-nums'] } });

export function Text({ variant = 'body', color, isAmount, className, ...props }: TextProps): ReactNode {
  const defaultColor = MUTED_VARIANTS.includes(variant) ? 'muted-foreground' : 'foreground';
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      className={clsx(VARIANT_CLASSES[variant], COLOR_CLASSES[color ?? defaultColor], className)}
      style={isAmount ? styles.amount : undefined}
    />
  );
}
