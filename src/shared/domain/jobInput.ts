import { sortBy } from '../lib/collections';
import type { JobInput } from './planner';
import type { Delay, Job, JobStage, Variation } from './records';

export interface ScheduleRecords {
  job: Pick<Job, 'startDate' | 'originalFinish' | 'originalDayCount'>;
  stages: readonly JobStage[];
  delays: readonly Pick<Delay, 'stageId' | 'dayCount'>[];
  variations: readonly Variation[];
}

export function countDelayDays(delays: readonly Pick<Delay, 'dayCount'>[]): number {
  return delays.reduce((total, delay) => total + delay.dayCount, 0);
}

export function countVariationDays(variations: readonly Variation[]): number {
  return variations
    .filter(variation => variation.status === 'approved')
    .reduce((total, variation) => total + variation.extraWorkingDays, 0);
}

export function buildJobInput({ job, stages, delays, variations }: ScheduleRecords): JobInput {
  return {
    startDate: job.startDate,
    originalFinish: job.originalFinish,
    originalDayCount: job.originalDayCount,
    variationDays: countVariationDays(variations),
    stages: sortBy(stages, stage => stage.order).map(stage => ({
      ...stage,
      isComplete: stage.state === 'complete',
      delayDays: countDelayDays(delays.filter(delay => delay.stageId === stage.id)),
    })),
  };
}
