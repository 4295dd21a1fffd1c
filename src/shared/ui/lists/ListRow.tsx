import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text, type TextColor } from '../Text';
import { useTheme } from '../theme/ThemeProvider';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Amounts and pills. They stand beside the text, or below it when text is large. */
  summary?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed and has no `summary`. Pass null for nothing. */
  trailing?: ReactNode;
  /** 0 shows the whole text. */
  maxLineCount?: number;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  summary,
  trailing,
  maxLineCount = 2,
  onPress,
}: ListRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const numberOfLines = (isLargeText ? 2 * maxLineCount : maxLineCount) || undefined;
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-3">
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={titleColor} numberOfLines={numberOfLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {summary && isLargeText ? (
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 pt-1">{summary}</View>
        ) : null}
      </View>
      {summary && !isLargeText ? <View className="max-w-[50%] items-end gap-1">{summary}</View> : null}
      {trailing === undefined && onPress && !summary ? (
        <Icon icon={ChevronRight} color="muted-foreground" />
      ) : (
        trailing
      )}
    </View>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:bg-muted">
      {content}
    </Pressable>
  );
}
