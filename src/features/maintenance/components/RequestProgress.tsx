import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { useCompany, useIsPending, useMemberName } from '../../../shared/sync';
import { InfoTile, InfoTileRow, Notice } from '../../../shared/ui';
import { STATUS_APPEARANCES } from './statusAppearance';

/** The status, priority and assignee, as the customer reads them. */
export function RequestProgress({ request }: { request: MaintenanceRequest }): ReactNode {
  const { t } = useTranslation('maintenance');
  const { name: builder } = useCompany();
  const assigneeName = useMemberName(request.assigneeId);
  const isPending = useIsPending(request.id);
  const date = request.scheduledDate ? formatWeekdayDate(request.scheduledDate) : '';
  return (
    <>
      {isPending ? (
        <Notice tone="neutral" message={t('progress.pending', { builder })} />
      ) : (
        <Notice
          {...STATUS_APPEARANCES[request.status]}
          message={t(`progress.${request.status}`, { builder, date })}
        />
      )}
      <InfoTileRow>
        <InfoTile label={t('fields.priority')} value={t(`priority.${request.priority}`)} />
        <InfoTile label={t('fields.assignee')} value={assigneeName ?? t('unassigned')} />
      </InfoTileRow>
    </>
  );
}
