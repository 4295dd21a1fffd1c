import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingPill, StatusPill, type Tone } from '../../../shared/ui';
import type { DisplayStatus } from '../domain/quoteVersions';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  superseded: 'neutral',
  withdrawn: 'neutral',
};

export function QuoteStatusPill({ quoteId, status }: { quoteId: string; status: DisplayStatus }): ReactNode {
  const { t } = useTranslation('quotes');
  return (
    <PendingPill recordId={quoteId}>
      <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
    </PendingPill>
  );
}
