import clsx from 'clsx';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';
import { Backdrop } from './Backdrop';
import { Overlay } from './Overlay';
import { SheetScrollView } from './SheetScrollView';

const TOP_MARGIN = 24;

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Removes the gutters, for rows that reach the edges. */
  isFlush?: boolean;
}

const styles = StyleSheet.create({ sheet: { flexShrink: 1 } });

function KeyboardSpacer({ minHeight }: { minHeight: number }): ReactNode {
  // `height` is a translation, so it is negative while the keyboard is open.
  const { height } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(minHeight, -height.value) }));
  return <Animated.View style={style} />;
}

/** Open while mounted: `{sheet.isOpen && <BottomSheet … />}`. */
export function BottomSheet({ title, onClose, footer, isFlush, children }: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <View className="flex-1 justify-end" style={{ paddingTop: insets.top + TOP_MARGIN }}>
        <Backdrop onPress={onClose} />
        <Animated.View entering={FadeInDown.duration(200)} style={styles.sheet}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="shrink rounded-t-3xl border-t border-border bg-background"
          >
            <View className="flex-row items-center gap-3 pb-1 pl-5 pr-2.5 pt-3">
              <Text role="heading" variant="cardTitle" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
            </View>
            <SheetScrollView>
              <View className={clsx('pb-3', isFlush ? 'px-1' : 'gap-3 px-5 pt-1')}>{children}</View>
            </SheetScrollView>
            {footer ? <View className="gap-3 px-5 py-3">{footer}</View> : null}
            <KeyboardSpacer minHeight={insets.bottom} />
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}
