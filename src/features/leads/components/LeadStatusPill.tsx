import { t } from 'i18next';
import type { ReactNode } from 'react';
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
  return (
    <PendingPill recordId={lead.id}>
      <StatusPill label={t(`leads:status.${lead.status}`)} tone={STATUS_TONES[lead.status]} />
    </PendingPill>
  );
}
