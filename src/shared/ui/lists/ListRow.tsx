import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text, type TextColor } from '../Text';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Defaults to a chevron on a row that can be pressed. Pass null for nothing. */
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
  trailing,
  maxLineCount = 2,
  onPress,
}: ListRowProps): ReactNode {
  const numberOfLines = maxLineCount || undefined;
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
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} color="muted-foreground" /> : trailing}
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
