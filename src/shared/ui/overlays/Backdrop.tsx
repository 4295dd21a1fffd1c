import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

export function Backdrop({ onPress }: { onPress(): void }): ReactNode {
  return (
    <Animated.View entering={FadeIn.duration(160)} style={StyleSheet.absoluteFill}>
      <Pressable aria-hidden tabIndex={-1} onPress={() => onPress()} className="flex-1 bg-scrim opacity-60" />
    </Animated.View>
  );
}
