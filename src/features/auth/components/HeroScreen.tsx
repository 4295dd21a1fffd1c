import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { House, Screen } from '../../../shared/ui';

// The hero takes the height that the form leaves, within the ratios at which the house stays whole.
const FORM_HEIGHT = 520;
const MIN_ASPECT_RATIO = 1.4;
const MAX_ASPECT_RATIO = 2;

/** A screen below a picture of the house that extends behind the status bar. */
export function HeroScreen({ children }: PropsWithChildren): ReactNode {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const heroHeight = Math.max(height - FORM_HEIGHT, width / MAX_ASPECT_RATIO);
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <Screen>
        <View className="-mx-5 -mt-4 mb-3">
          <House phase="complete" aspectRatio={Math.max(width / heroHeight, MIN_ASPECT_RATIO)} />
        </View>
        {children}
      </Screen>
    </SafeAreaInsetsContext>
  );
}
