import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '../../../shared/ui';
import { useUnreadMessageCount } from '../hooks/useThreadSummary';

/** Overlays the top left corner of a job card's picture. */
export function UnreadMessagesPill({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('messages');
  const unreadCount = useUnreadMessageCount(jobId);
  if (unreadCount === 0) {
    return null;
  }
  return (
    <View className="absolute left-3 top-3 flex-row items-center gap-1.5 rounded-full bg-primary px-2.5 py-1.5">
      <Icon icon={MessageCircle} color="on-primary" size={14} strokeWidth={2.5} />
      <Text variant="captionStrong" color="on-primary" maxFontSizeMultiplier={1.4}>
        {t('newCount', { count: unreadCount })}
      </Text>
    </View>
  );
}
