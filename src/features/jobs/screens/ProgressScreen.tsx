import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListScreen, Screen, TabHeader } from '../../../shared/ui';
import { JobSwitcher } from '../../customerJob';
import { SharedNote } from '../../notes';
import { CustomerStage } from '../components/CustomerStage';
import { ProgressSummary } from '../components/ProgressSummary';
import { useProgressScreen } from '../hooks/useProgressScreen';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { job, subtitle, progress, sections } = useProgressScreen();
  const header = <TabHeader title={t('progress.title')} subtitle={subtitle} />;

  if (!job) {
    return (
      <Screen header={header} isRefreshable>
        <EmptyState
          housePhase="frame"
          title={t('progress.emptyTitle')}
          message={t('progress.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      layout="cards"
      sections={sections}
      renderItem={item =>
        'state' in item ? (
          <CustomerStage stage={item} progress={progress} />
        ) : (
          <Card>
            <SharedNote note={item} />
          </Card>
        )
      }
    >
      <JobSwitcher />
      <ProgressSummary job={job} progress={progress} />
    </ListScreen>
  );
}
