import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { PendingPill, StatusPill } from '../../../shared/ui';
import { STATUS_APPEARANCES } from './statusAppearance';

export function RequestStatusPill({ request }: { request: MaintenanceRequest }): ReactNode {
  const { t } = useTranslation('maintenance');
  return (
    <PendingPill recordId={request.id}>
      <StatusPill label={t(`status.${request.status}`)} tone={STATUS_APPEARANCES[request.status].tone} />
    </PendingPill>
  );
}
