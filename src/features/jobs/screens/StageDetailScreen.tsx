import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { DetailHeader, MissingRecordScreen } from '../../../shared/ui';
import { ChecklistSection } from '../../checklists';
import { NoteActions, NoteListLayout } from '../../notes';
import { NextStageButton } from '../components/NextStageButton';
import { ReopenStageSheet } from '../components/ReopenStageSheet';
import { StageOverview } from '../components/StageOverview';
import { StageWorkActions } from '../components/StageWorkActions';
import { useStageDetail } from '../hooks/useStageDetail';

interface StageDetailProps {
  job: Job;
  stage: JobStage;
  rejectionId: string | undefined;
}

function StageDetail({ job, stage, rejectionId }: StageDetailProps): ReactNode {
  const { t } = useTranslation('jobs');
  const { editDates, planSheet, canRecordWork, canReopen, menuActions, updateItem } = useStageDetail(
    job,
    stage,
    rejectionId,
  );
  const reopenSheet = useDisclosure();
  const navigation = useAppNavigation();
  const reopenAction = { label: t('stage.reopen'), icon: RotateCcw, onPress: reopenSheet.open };
  const openDelayForm = (): void => navigation.navigate('DelayForm', { jobId: job.id, stageId: stage.id });

  function renderFooter(): ReactNode {
    if (canRecordWork) {
      return <StageWorkActions stage={stage} />;
    }
    return canReopen ? <NextStageButton jobId={job.id} /> : <NoteActions jobId={job.id} stageId={stage.id} />;
  }

  return (
    <>
      <NoteListLayout
        jobId={job.id}
        stageId={stage.id}
        header={
          <DetailHeader
            title={stage.name}
            menuActions={canReopen ? [reopenAction, ...menuActions] : menuActions}
          />
        }
        footer={renderFooter()}
      >
        <StageOverview
          job={job}
          stage={stage}
          onEditDates={editDates}
          onLogDelay={canRecordWork ? openDelayForm : undefined}
        />
        <ChecklistSection
          parent={{ type: 'jobStage', id: stage.id }}
          checklist={stage.checklist}
          isEditable={canRecordWork}
          onUpdateItem={updateItem}
        />
      </NoteListLayout>
      {planSheet}
      {reopenSheet.isOpen && <ReopenStageSheet stage={stage} onClose={reopenSheet.close} />}
    </>
  );
}

export function StageDetailScreen({ route }: ScreenProps<'StageDetail'>): ReactNode {
  const { t } = useTranslation('jobs');
  const stage = useRecord('jobStage', route.params.stageId);
  const job = useRecord('job', stage?.jobId);
  if (!stage || !job) {
    return <MissingRecordScreen title={t('stage.title')} />;
  }
  // A notification can change the params of this screen, and its state must not move to another stage.
  return <StageDetail key={stage.id} job={job} stage={stage} rejectionId={route.params.rejectionId} />;
}
