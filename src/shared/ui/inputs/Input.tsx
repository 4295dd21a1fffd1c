import clsx from 'clsx';
import { type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** The height kept visible under a focused input, for its error message. */
export const FOCUSED_FIELD_MARGIN = 44;

export interface InputProps extends TextInputProps {
  inputRef?: Ref<TextInput>;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** iOS's decimal pad has one separator, the region's, and `parseDecimal` accepts only a point. */
function getKeypadProps(inputMode: TextInputProps['inputMode']): TextInputProps {
  return inputMode === 'decimal' && Platform.OS === 'ios' && !(0.5).toLocaleString().includes('.')
    ? { keyboardType: 'numbers-and-punctuation' }
    : { inputMode };
}

export function Input({
  inputRef,
  hasError,
  leading,
  trailing,
  inputMode,
  onFocus,
  onBlur,
  className,
  ...props
}: InputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // An empty field is recognised by its border alone, which therefore needs a contrast of 3:1.
  const idleBorderClass = props.role === 'searchbox' ? 'border-border' : 'border-outline';
  const validBorderClass = isFocused ? 'border-link' : idleBorderClass;
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-xl border bg-card',
        hasError ? 'border-error' : validBorderClass,
      )}
    >
      {leading ? <View className="-mr-1 pl-3.5">{leading}</View> : null}
      <TextInput
        ref={inputRef}
        keyboardAppearance={scheme}
        placeholderTextColor={colors['muted-foreground']}
        maxFontSizeMultiplier={2}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...getKeypadProps(inputMode)}
        {...props}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'min-w-0 flex-1 px-3.5 py-3 font-regular text-[16px] text-foreground',
          className ?? (props.multiline ? 'min-h-28' : 'min-h-12'),
        )}
      />
      {trailing}
    </View>
  );
}
