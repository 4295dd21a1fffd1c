import { useMemo } from 'react';
import { calculateJobTiming, type JobTiming } from '../../../shared/domain/jobTiming';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useRecords, useRecordsBy, useToday, useWorkingDays } from '../../../shared/sync';

export function useJobTiming(job: Job): JobTiming {
  return calculateJobTiming(job, useRecordsBy('jobStage', 'jobId', job.id), useToday(), useWorkingDays());
}

/** The timing of every job that has not been handed over, by job id. */
export function useActiveJobTimings(): ReadonlyMap<string, JobTiming> {
  const jobs = useRecordsBy('job', 'handoverDate', null);
  const stages = useRecords('jobStage');
  const today = useToday();
  const workingDays = useWorkingDays();
  return useMemo(() => {
    const stagesByJobId = new Map<string, JobStage[]>(jobs.map(job => [job.id, []]));
    stages.forEach(stage => stagesByJobId.get(stage.jobId)?.push(stage));
    return new Map(
      jobs.map(job => [job.id, calculateJobTiming(job, stagesByJobId.get(job.id) ?? [], today, workingDays)]),
    );
  }, [jobs, stages, today, workingDays]);
}
