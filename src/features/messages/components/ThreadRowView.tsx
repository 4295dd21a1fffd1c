import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRelativeDate } from '../../../shared/i18n/formatDates';
import { useWorkspace } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import type { ThreadRow } from '../domain/threadRows';
import { OwnMessageBubble, ReceivedMessageBubble } from './MessageBubble';

export function ThreadRowView({ row }: { row: ThreadRow }): ReactNode {
  const { t } = useTranslation('messages');
  const { memberId } = useWorkspace().membership;
  const { message, isFirstOfDay, isFirstOfGroup, isFirstUnread } = row;
  const Bubble = message.authorId === memberId ? OwnMessageBubble : ReceivedMessageBubble;
  return (
    <View className={isFirstOfGroup ? 'pt-3' : 'pt-1'}>
      {isFirstOfDay && (
        <View className="mb-3 mt-1 self-center rounded-full bg-muted px-3 py-1">
          <Text role="heading" variant="captionStrong" color="on-neutral">
            {formatRelativeDate(message.createdAt)}
          </Text>
        </View>
      )}
      {isFirstUnread && (
        <View className="mb-3 flex-row items-center gap-3">
          <View className="h-px flex-1 bg-link" />
          <Text role="heading" variant="captionStrong" color="link">
            {t('thread.new')}
          </Text>
          <View className="h-px flex-1 bg-link" />
        </View>
      )}
      <Bubble message={message} isFirstOfGroup={isFirstOfGroup} />
    </View>
  );
}
