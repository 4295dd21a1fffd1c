import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getInitials } from '../../domain/text';
import { Text } from '../Text';
import { type Tone, TONES } from '../theme/tones';

export function Avatar({ name, tone = 'neutral' }: { name: string; tone?: Tone }): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx('size-11 items-center justify-center rounded-full', TONES[tone].fillClass)}
    >
      <Text variant="secondaryStrong" color={TONES[tone].contentColor} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
