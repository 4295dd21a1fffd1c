import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { Button, DetailHeader, MissingRecordScreen } from '../../../shared/ui';
import { ChecklistSection } from '../../checklists';
import { NoteListLayout } from '../../notes';
import { CompleteStageButton } from '../components/CompleteStageButton';
import { ReopenStageSheet } from '../components/ReopenStageSheet';
import { StageOverview } from '../components/StageOverview';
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
  const reopenButton = canReopen && (
    <Button label={t('stage.reopen')} icon={RotateCcw} variant="secondary" onPress={reopenSheet.open} />
  );
  return (
    <>
      <NoteListLayout
        jobId={job.id}
        stageId={stage.id}
        header={<DetailHeader title={stage.name} menuActions={menuActions} />}
        footer={canRecordWork ? <CompleteStageButton stage={stage} /> : reopenButton}
      >
        <StageOverview job={job} stage={stage} onEditDates={editDates} />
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
