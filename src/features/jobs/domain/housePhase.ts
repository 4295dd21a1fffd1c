import { calculateJobProgress } from '../../../shared/domain/jobs';
import type { PortalJob, PortalJobStage } from '../../../shared/domain/records';
import type { HousePhase } from '../../../shared/ui';

// Companies name their own stages, so the phase follows the share of complete stages.
const FRAME_START_PERCENT = 20;
const LOCK_UP_START_PERCENT = 40;

export function getHousePhase(job: PortalJob, stages: readonly PortalJobStage[]): HousePhase {
  const { percentComplete } = calculateJobProgress(stages);
  // A closed job's stages are not in a staff replica.
  if (job.handoverDate || percentComplete === 100) {
    return 'complete';
  }
  if (percentComplete >= LOCK_UP_START_PERCENT) {
    return 'lockUp';
  }
  return percentComplete >= FRAME_START_PERCENT ? 'frame' : 'slab';
}
