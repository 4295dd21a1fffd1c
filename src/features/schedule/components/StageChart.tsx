import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job, JobStage } from '../../../shared/domain/records';
import { useToday } from '../../../shared/sync';
import { Card, Section } from '../../../shared/ui';
import { hasChartDates } from '../domain/timeScale';
import { useTimeline } from '../hooks/useTimeline';
import { StageChartRow } from './StageChartRow';
import { TimelineFrame } from './TimelineFrame';
import { TimelineToolbar } from './TimelineToolbar';

/** One job's stages, a row each. */
export function StageChart({ job, orderedStages }: { job: Job; orderedStages: JobStage[] }): ReactNode {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const timeline = useTimeline(orderedStages, job.handoverDate ?? today, 'fit');
  const hasDates = orderedStages.some(hasChartDates);
  const rows = orderedStages.map(stage => (
    <StageChartRow
      key={stage.id}
      job={job}
      stage={stage}
      viewport={timeline.viewport}
      isLast={stage === orderedStages.at(-1)}
    />
  ));
  return (
    <Section title={t('job.stages')}>
      {hasDates && <TimelineToolbar timeline={timeline} hasToday={!job.handoverDate} />}
      <Card isFlush>{hasDates ? <TimelineFrame timeline={timeline}>{rows}</TimelineFrame> : rows}</Card>
    </Section>
  );
}
