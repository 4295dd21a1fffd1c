import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isPositive } from '../../../shared/domain/money';
import type { ScreenProps } from '../../../shared/navigation';
import { MissingRecordScreen, Notice } from '../../../shared/ui';
import { updateCompanySchedule } from '../application/billingMutations';
import { ScheduleForm } from '../components/ScheduleForm';
import { formatPercent } from '../domain/schedules';
import { useCompanySchedule } from '../hooks/useCompanySchedule';

export function CompanyScheduleScreen({ route }: ScreenProps<'CompanyClaimSchedule'>): ReactNode {
  const { t } = useTranslation('claims');
  const schedule = useCompanySchedule();
  if (!schedule) {
    return <MissingRecordScreen title={t('schedule.title')} />;
  }
  return (
    <ScheduleForm
      source={{ ...schedule, mutation: updateCompanySchedule, rejectionId: route.params.rejectionId }}
    >
      <Notice tone="neutral" message={t('schedule.companyExplanation')} />
      {isPositive(schedule.orphanedPercent) && (
        <Notice
          tone="warning"
          message={t('schedule.orphaned', { percent: formatPercent(schedule.orphanedPercent) })}
        />
      )}
    </ScheduleForm>
  );
}
