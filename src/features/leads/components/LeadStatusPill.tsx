import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { PendingPill, StatusPill, type Tone } from '../../../shared/ui';
import type { LeadStatus } from '../domain/leadStatus';

const STATUS_TONES: Record<LeadStatus, Tone> = {
  new: 'info',
  contacted: 'neutral',
  quoted: 'warning',
  won: 'success',
  lost: 'danger',
};

export function LeadStatusPill({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation('leads');
  return (
    <PendingPill recordId={lead.id}>
      <StatusPill label={t(`status.${lead.status}`)} tone={STATUS_TONES[lead.status]} />
    </PendingPill>
  );
}
