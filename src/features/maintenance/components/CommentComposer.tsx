import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../../../shared/forms';
import { usePermission } from '../../../shared/sync';
import { useCommentForm } from '../hooks/useCommentForm';

interface CommentComposerProps {
  requestId: string;
  rejectionId: string | undefined;
  /** Called before the comment is queued. */
  onSend(): void;
}

export function CommentComposer({ requestId, rejectionId, onSend }: CommentComposerProps): ReactNode {
  const { t } = useTranslation('maintenance');
  const isStaff = usePermission('actAsStaff');
  const form = useCommentForm(requestId, rejectionId, onSend);
  return (
    <Composer
      form={form}
      name="text"
      label={t('fields.comment')}
      placeholder={t('composer.placeholder')}
      sendLabel={t('composer.send')}
      audienceHint={t(isStaff ? 'composer.staffHint' : 'composer.customerHint')}
    />
  );
}
