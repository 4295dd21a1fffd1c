import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../shared/ui';
import { useThreadSummary } from '../hooks/useThreadSummary';
import { ThreadPreview } from './ThreadPreview';

/** The customer's way into their thread. */
export function MessagesRow({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('messages');
  const thread = useThreadSummary(jobId);
  return (
    <ThreadPreview
      jobId={jobId}
      thread={thread}
      title={t('title')}
      leading={<IconTile icon={MessageCircle} />}
      placeholder={t('customerPlaceholder')}
    />
  );
}
