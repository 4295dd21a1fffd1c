import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StageState } from '../../../shared/domain/jobs';
import type { PortalJobStage } from '../../../shared/domain/records';
import { PendingPill, StatusPill, type Tone } from '../../../shared/ui';
import { getPlannedDatesTargetId } from '../application/stagePlanMutations';

const STATE_TONES: Record<StageState, Tone> = {
  not_started: 'neutral',
  in_progress: 'info',
  complete: 'success',
};

/** A `PendingPill` for both of the targets that a stage's mutations have. */
export function StagePendingPill({ stageId, children }: PropsWithChildren<{ stageId: string }>): ReactNode {
  return (
    <PendingPill recordId={stageId}>
      <PendingPill recordId={getPlannedDatesTargetId(stageId)}>{children}</PendingPill>
    </PendingPill>
  );
}

export function StageStatePill({ stage }: { stage: PortalJobStage }): ReactNode {
  const { t } = useTranslation('jobs');
  return <StatusPill label={t(`state.${stage.state}`)} tone={STATE_TONES[stage.state]} />;
}
