import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { FOCUSED_FIELD_MARGIN } from '../inputs/Input';
import { ScreenFrame, type ScreenFrameProps, useBottomInset } from './ScreenFrame';
import { useSyncRefreshControl } from './useSyncRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  /** Adds pull to refresh. */
  isRefreshable?: boolean;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

/** A scrolling screen with gutters, whose children are spaced 12 apart. */
export function Screen({ header, footer, isRefreshable, children }: ScreenProps): ReactNode {
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = useBottomInset();
  const refreshControl = useSyncRefreshControl();
  return (
    <ScreenFrame header={header} footer={footer} onFooterResize={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={isRefreshable ? refreshControl : undefined}
      >
        <View className="grow gap-3 px-5 pb-6 pt-4">{children}</View>
        {!footer && <View style={{ height: bottomInset }} />}
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
