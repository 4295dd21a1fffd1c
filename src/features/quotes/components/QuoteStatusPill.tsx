import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { PendingPill, StatusPill, type Tone } from '../../../shared/ui';
import type { DisplayStatus } from '../domain/quoteVersions';
import { hasExpired } from '../domain/validity';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  accepted: 'success',
  declined: 'danger',
  superseded: 'neutral',
  withdrawn: 'neutral',
};

interface QuoteStatusPillProps {
  quote: Pick<Quote, 'id' | 'status' | 'validUntil'>;
  status: DisplayStatus;
}

export function QuoteStatusPill({ quote, status }: QuoteStatusPillProps): ReactNode {
  const { t } = useTranslation('quotes');
  const isExpired = hasExpired(quote, useToday());
  return (
    <PendingPill recordId={quote.id}>
      <StatusPill
        label={t(`status.${isExpired ? 'expired' : status}`)}
        tone={isExpired ? 'danger' : STATUS_TONES[status]}
      />
    </PendingPill>
  );
}
