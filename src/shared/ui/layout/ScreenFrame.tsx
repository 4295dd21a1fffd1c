import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ScreenFrameProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the home indicator, and above the keyboard while it is open. */
  footer?: ReactNode;
}

/** The height that content must leave clear at the bottom. A tab bar already does so. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
}

/** A screen whose content does its own scrolling. */
export function ScreenFrame({
  header,
  footer,
  children,
  onFooterResize,
}: ScreenFrameProps & { onFooterResize?(height: number): void }): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {header}
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset + tabBarHeight }}>
          <View className="border-t border-border bg-background" style={{ paddingBottom: bottomInset }}>
            <View
              className="gap-3 px-5 py-3"
              onLayout={event => onFooterResize?.(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
