import clsx from 'clsx';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import COLORS from '../theme/colors.json';
import { PAD_HEIGHT, PAD_WIDTH } from './strokes';

const LIGHT_CSS_VARIABLES = vars(COLORS.light);

const styles = StyleSheet.create({ content: { aspectRatio: PAD_WIDTH / PAD_HEIGHT } });

/** Uses the light theme in both schemes, to match the stored image: dark ink on white. */
export function SignatureFrame({ hasError, children }: PropsWithChildren<{ hasError?: boolean }>): ReactNode {
  return (
    <View className="w-full" style={LIGHT_CSS_VARIABLES}>
      <View
        className={clsx(
          'overflow-hidden rounded-2xl border bg-card',
          hasError ? 'border-error' : 'border-border',
        )}
      >
        <View style={styles.content}>{children}</View>
      </View>
    </View>
  );
}
