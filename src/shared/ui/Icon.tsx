import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type ColorToken, useTheme } from './theme/ThemeProvider';
import { type Tone, TONES } from './theme/tones';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

/** A tinted square that leads a list row. */
export function IconTile({ icon, tone = 'info' }: { icon: LucideIcon; tone?: Tone }): ReactNode {
  return (
    <View className={clsx('size-11 items-center justify-center rounded-xl', TONES[tone].fillClass)}>
      <Icon icon={icon} color={TONES[tone].contentColor} />
    </View>
  );
}
