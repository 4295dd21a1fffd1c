import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobStage } from '../../../shared/domain/records';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { Button, DetailHeader, MissingRecordScreen } from '../../../shared/ui';
import { ChecklistSection } from '../../checklists';
import { NoteListLayout } from '../../notes';
import { CompleteStageButton } from '../components/CompleteStageButton';
import { PlannedDatesSheet } from '../components/PlannedDatesSheet';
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
  const { canEditDates, canRecordWork, canReopen, menuActions, openSheet, setOpenSheet, updateItem } =
    useStageDetail(job, stage, rejectionId);
  const reopenButton = canReopen && (
    <Button
      label={t('stage.reopen')}
      icon={RotateCcw}
      variant="secondary"
      onPress={() => setOpenSheet('reopen')}
    />
  );
  return (
    <>
      <NoteListLayout
        jobId={job.id}
        stageId={stage.id}
        header={<DetailHeader title={stage.name} menuActions={menuActions} />}
        footer={canRecordWork ? <CompleteStageButton stage={stage} /> : reopenButton}
      >
        <StageOverview
          job={job}
          stage={stage}
          onEditDates={canEditDates ? () => setOpenSheet('plannedDates') : undefined}
        />
        <ChecklistSection
          parent={{ type: 'jobStage', id: stage.id }}
          checklist={stage.checklist}
          isEditable={canRecordWork}
          onUpdateItem={updateItem}
        />
      </NoteListLayout>
      {openSheet === 'plannedDates' && (
        <PlannedDatesSheet stage={stage} rejectionId={rejectionId} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'reopen' && <ReopenStageSheet stage={stage} onClose={() => setOpenSheet(null)} />}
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
