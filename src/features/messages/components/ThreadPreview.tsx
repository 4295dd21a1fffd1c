import clsx from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { getFirstName, joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useMemberName, useWorkspace } from '../../../shared/sync';
import { Icon, PendingPill, Text, useTheme } from '../../../shared/ui';
import { formatPreview } from '../domain/messageText';
import type { ThreadSummary } from '../domain/threads';

interface ThreadPreviewProps {
  jobId: string;
  thread: ThreadSummary | undefined;
  title: string;
  leading: ReactNode;
  /** Shown in place of the last message when there is none. */
  placeholder: string;
}

const MAX_SHOWN_COUNT = 99;

/** A row with a thread's last message and unread count, which opens the thread. */
export function ThreadPreview({ jobId, thread, title, leading, placeholder }: ThreadPreviewProps): ReactNode {
  const { t } = useTranslation(['messages', 'common']);
  const navigation = useAppNavigation();
  const { isLargeText } = useTheme();
  const { memberId } = useWorkspace().membership;
  const { lastMessage, unreadCount = 0 } = thread ?? {};
  const fullName = useMemberName(lastMessage?.authorId);
  const authorName = fullName ? getFirstName(fullName) : t('common:states.previousOwner');
  const author = lastMessage?.authorId === memberId ? t('common:states.you') : authorName;
  const preview = lastMessage ? t('preview', { author, text: formatPreview(lastMessage) }) : placeholder;
  const time = lastMessage && formatRelativeTime(lastMessage.createdAt);
  const isUnread = unreadCount > 0;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(title, isUnread && t('unreadCount', { count: unreadCount }), preview, time)}
      onPress={() => navigation.navigate('JobMessages', { jobId })}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <View className={clsx('flex-row items-baseline justify-between gap-x-2', isLargeText && 'flex-wrap')}>
          <Text variant="bodyStrong" className="shrink">
            {title}
          </Text>
          {lastMessage && (
            <PendingPill recordId={lastMessage.id}>
              <Text
                variant={isUnread ? 'captionStrong' : 'caption'}
                color={isUnread ? 'link' : undefined}
                className="shrink-0"
              >
                {time}
              </Text>
            </PendingPill>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="secondary"
            color={isUnread ? 'foreground' : undefined}
            numberOfLines={2}
            className="flex-1"
          >
            {preview}
          </Text>
          {isUnread && (
            <View className="h-[22px] min-w-[22px] items-center justify-center rounded-full bg-primary px-1.5">
              <Text variant="captionStrong" color="on-primary" maxFontSizeMultiplier={1.2}>
                {Math.min(unreadCount, MAX_SHOWN_COUNT)}
              </Text>
            </View>
          )}
        </View>
      </View>
      {!lastMessage && <Icon icon={ChevronRight} color="muted-foreground" />}
    </Pressable>
  );
}
