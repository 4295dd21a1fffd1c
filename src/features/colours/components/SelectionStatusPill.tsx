import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingPill, StatusPill } from '../../../shared/ui';
import { isEditable, type SelectionDetail } from '../domain/selectionDetails';

const STATUS_TONES = { open: 'info', overdue: 'danger', submitted: 'warning', locked: 'success' } as const;

interface SelectionStatusPillProps {
  selection: SelectionDetail;
  isJobOverdue?: boolean;
}

export function SelectionStatusPill({ selection, isJobOverdue }: SelectionStatusPillProps): ReactNode {
  const { t } = useTranslation('colours');
  const status = isJobOverdue && isEditable(selection) ? 'overdue' : selection.status;
  return (
    <PendingPill recordId={selection.id}>
      <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
    </PendingPill>
  );
}
