import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { usePermission } from '../../../shared/sync';
import { PendingPill, StatusPill, type Tone } from '../../../shared/ui';

const STATUS_TONES: Record<Variation['status'] | 'needsCustomer', Tone> = {
  draft: 'neutral',
  sent: 'info',
  needsCustomer: 'warning',
  approved: 'success',
  declined: 'danger',
  withdrawn: 'neutral',
};

export function VariationStatusPill({ variation }: { variation: Variation }): ReactNode {
  const { t } = useTranslation('variations');
  const isStaff = usePermission('actAsStaff');
  const status = variation.status === 'sent' && !isStaff ? 'needsCustomer' : variation.status;
  return (
    <PendingPill recordId={variation.id}>
      <StatusPill label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
    </PendingPill>
  );
}
