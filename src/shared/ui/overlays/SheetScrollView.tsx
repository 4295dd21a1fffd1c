import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';
import { FOCUSED_FIELD_MARGIN } from '../inputs/Input';

/**
 * Keeps the focused input in view after the keyboard shrinks the sheet, which iOS does not do.
 * `KeyboardAwareScrollView` would add the keyboard's height a second time, as a content inset.
 */
export function SheetScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToInput(inputTop: number, inputHeight: number): void {
      const { offset, height } = viewportRef.current;
      // An input that is taller than the viewport is aligned by its top.
      const minOffset = Math.min(inputTop, inputTop + inputHeight + FOCUSED_FIELD_MARGIN - height);
      if (offset < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset });
      }
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        // The callback does not run for an input outside this sheet.
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_left, top, _width, height) => scrollToInput(top, height),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      className="grow-0"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onLayout={event => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      }}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef}>{children}</View>
    </ScrollView>
  );
}
