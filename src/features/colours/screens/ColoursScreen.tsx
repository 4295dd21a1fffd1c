import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { useCompany } from '../../../shared/sync';
import { EmptyState, Screen, TabHeader } from '../../../shared/ui';
import { JobSwitcher, useCustomerJob } from '../../customerJob';
import { ColourPicker } from '../components/ColourPicker';
import { SubmittedColours } from '../components/SubmittedColours';
import { useSelectionSummary } from '../hooks/selectionHooks';

function EmptyColours({ reason }: { reason: 'noJob' | 'noCategories' | 'chosenEarlier' }): ReactNode {
  const { t } = useTranslation('colours');
  const builder = useCompany().name;
  return (
    <Screen header={<TabHeader title={t('title')} subtitle={builder} />} isRefreshable>
      <JobSwitcher />
      <EmptyState
        housePhase="complete"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`, { builder })}
      />
    </Screen>
  );
}

function JobColours({ job }: { job: PortalJob }): ReactNode {
  const summary = useSelectionSummary(job);
  if (summary.totalCount === 0) {
    return <EmptyColours reason={job.isBackfilled ? 'chosenEarlier' : 'noCategories'} />;
  }
  return summary.isOpen ? <ColourPicker jobId={job.id} summary={summary} /> : <SubmittedColours job={job} />;
}

export function ColoursScreen(): ReactNode {
  const { job } = useCustomerJob();
  return job ? <JobColours key={job.id} job={job} /> : <EmptyColours reason="noJob" />;
}
