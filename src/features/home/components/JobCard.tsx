import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { useOpenRoute } from '../../../shared/navigation';
import { useRecordsBy, useToday } from '../../../shared/sync';
import {
  Card,
  InfoTile,
  InfoTileRow,
  ProgressSteps,
  StatusPill,
  Text,
  useIsCompactWindow,
} from '../../../shared/ui';
import { JobCover, JobStatusPill } from '../../jobs';
import { summarizeJob } from '../domain/summarizeJob';

/** The house, its stage and its next dates. Opens the Progress tab. */
export function JobCard({ job }: { job: PortalJob }): ReactNode {
  const openRoute = useOpenRoute();
  const isCompact = useIsCompactWindow();
  const stages = useRecordsBy('portalJobStage', 'jobId', job.id);
  const progress = calculateJobProgress(stages);
  const { subtitle, facts } = summarizeJob(job, progress, useToday());
  return (
    <Card isFlush onPress={() => openRoute({ name: 'Tabs', params: { screen: 'Progress' } })}>
      <JobCover job={job} stages={stages} />
      <View className="gap-3 p-4 pt-3">
        <View>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="cardTitle" className="shrink">
              {splitAddress(job.address).street}
            </Text>
            {job.status === 'construction' && progress.currentStage ? (
              <StatusPill label={progress.currentStage.name} tone="info" />
            ) : (
              <JobStatusPill job={job} />
            )}
          </View>
          <Text variant="secondary">{subtitle}</Text>
        </View>
        <ProgressSteps steps={progress.orderedStages.map(stage => stage.state)} />
        {/* At 320 points, a full date needs the extra width to stay on one line. */}
        <View className={isCompact ? '-mx-2 -mb-2' : 'm-0'}>
          <InfoTileRow>
            {facts.map(({ label, value }) => (
              <InfoTile key={label} label={label} value={value} />
            ))}
          </InfoTileRow>
        </View>
      </View>
    </Card>
  );
}
