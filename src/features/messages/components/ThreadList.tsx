import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, Notice, useTheme } from '../../../shared/ui';
import type { ThreadRow } from '../domain/threadRows';
import type { EarlierMessages } from '../hooks/useThreadMessages';
import type { ThreadScroll } from '../hooks/useThreadScroll';
import { ThreadRowView } from './ThreadRowView';

interface ThreadListProps {
  rows: ThreadRow[];
  earlier: EarlierMessages;
  scroll: ThreadScroll;
}

// A new message scrolls into view only if the member is not reading earlier ones.
const POSITION_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingVertical: 12 } });

function EarlierMessagesStatus({ isLoading, failure, load }: EarlierMessages): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const { colors } = useTheme();
  if (isLoading) {
    return <ActivityIndicator aria-label={t('common:states.loading')} color={colors.link} className="py-3" />;
  }
  return failure ? (
    <Notice tone="neutral" title={t('thread.earlierFailed')} message={failure}>
      <Button label={t('common:actions.retry')} variant="link" className="self-start" onPress={load} />
    </Notice>
  ) : null;
}

export function ThreadList({ rows, earlier, scroll }: ThreadListProps): ReactNode {
  const { t } = useTranslation('messages');
  const { bottom: bottomInset } = useSafeAreaInsets();
  const renderScrollView = useCallback(
    (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
      <KeyboardChatScrollView {...props} inverted offset={bottomInset} />
    ),
    [bottomInset],
  );
  return (
    <>
      <FlatList
        ref={scroll.listRef}
        {...scroll.listProps}
        inverted
        data={rows}
        renderItem={({ item }) => <ThreadRowView row={item} />}
        ListFooterComponent={<EarlierMessagesStatus {...earlier} />}
        // After a failure, the notice changes the list's length, which would fire this again.
        onEndReached={earlier.failure ? undefined : earlier.load}
        maintainVisibleContentPosition={POSITION_ANCHOR}
        renderScrollComponent={renderScrollView}
        contentContainerStyle={styles.content}
        windowSize={9}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {scroll.isScrolledBack && (
        <View className="absolute bottom-3 right-5">
          <IconButton
            icon={ChevronDown}
            variant="inverse"
            label={t('thread.scrollToNewest')}
            onPress={scroll.scrollToNewest}
          />
        </View>
      )}
    </>
  );
}
