import { t } from 'i18next';
import { hasMaintenanceEnded } from '../../../shared/domain/jobs';
import type { Job, JobStage } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';

export interface StageGroup {
  key: string;
  label: string;
  jobs: Job[];
}

const STATUS_ORDERS = {
  pre_construction: -1,
  construction: 0,
  handover: Number.MAX_SAFE_INTEGER - 1,
  maintenance: Number.MAX_SAFE_INTEGER,
};

function indexCurrentStages(stages: readonly JobStage[]): Map<string, JobStage> {
  const stagesByJobId = new Map<string, JobStage>();
  for (const stage of stages) {
    if (stage.state !== 'complete' && stage.order < (stagesByJobId.get(stage.jobId)?.order ?? Infinity)) {
      stagesByJobId.set(stage.jobId, stage);
    }
  }
  return stagesByJobId;
}

/** The jobs that are not closed, in build order: by current stage during construction, or else by status. */
export function groupJobsByStage(
  jobs: readonly Job[],
  stages: readonly JobStage[],
  today: string,
): StageGroup[] {
  const stagesByJobId = indexCurrentStages(stages);
  const groups = new Map<string, StageGroup & { order: number }>();
  for (const job of jobs) {
    if (job.status === 'closed' || hasMaintenanceEnded(job.maintenanceEndsOn, today)) {
      continue;
    }
    const stage = job.status === 'construction' ? stagesByJobId.get(job.id) : undefined;
    const key = stage ? `stage/${stage.name}` : job.status;
    const group = groups.get(key) ?? {
      key,
      label: stage?.name ?? t(`jobs:status.${job.status}`),
      order: stage?.order ?? STATUS_ORDERS[job.status],
      jobs: [],
    };
    group.jobs.push(job);
    groups.set(key, group);
  }
  return sortBy([...groups.values()], group => group.order);
}
