import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { Card, EmptyState, IconButton, ListScreen, Screen, TabHeader } from '../../../shared/ui';
import { JobSwitcher } from '../../customerJob';
import { SharedDelays } from '../../delays';
import { SharedNote } from '../../notes';
import { CustomerStage } from '../components/CustomerStage';
import { ProgressSummary } from '../components/ProgressSummary';
import { useProgressScreen } from '../hooks/useProgressScreen';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation('jobs');
  const { job, subtitle, progress, sections } = useProgressScreen();
  const navigation = useAppNavigation();
  const galleryButton = job && (
    <IconButton
      icon={Images}
      variant="tinted"
      label={t('progress.allPhotos')}
      onPress={() => navigation.navigate('JobGallery', { jobId: job.id })}
    />
  );
  const header = <TabHeader title={t('progress.title')} subtitle={subtitle} action={galleryButton} />;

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
      trailingContent={<SharedDelays jobId={job.id} />}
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
