import type { ReactNode } from 'react';
import { View } from 'react-native';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { useOpenRoute } from '../../../shared/navigation';
import { useRecordsBy, useToday } from '../../../shared/sync';
import { Card, InfoTile, InfoTileRow, ProgressSteps, StatusPill, Text } from '../../../shared/ui';
import { MoneyCard } from '../../claims';
import { useCustomerJob } from '../../customerJob';
import { DocumentsCard } from '../../documents';
import { JobCover, JobStatusPill } from '../../jobs';
import { MessagesCard } from '../../messages';
import { JointOwnerRow } from '../../owners';
import { summarizeJob } from '../domain/summarizeJob';
import { useJobTasks, useQuoteTasks } from '../hooks/customerTaskHooks';
import { NeedsYouSection } from './NeedsYouSection';
import { OtherJobTasksRow } from './OtherJobTasksRow';

export function JobOverview({ job }: { job: PortalJob }): ReactNode {
  const openRoute = useOpenRoute();
  const stages = useRecordsBy('portalJobStage', 'jobId', job.id);
  const progress = calculateJobProgress(stages);
  const { subtitle, facts } = summarizeJob(job, progress, useToday());
  const tasks = [...useQuoteTasks(), ...useJobTasks(job)];
  const otherJobs = useCustomerJob().jobs.filter(({ id }) => id !== job.id);
  return (
    <>
      <Card isFlush onPress={() => openRoute({ name: 'Tabs', params: { screen: 'Progress' } })}>
        <JobCover job={job} stages={stages} />
        <View className="gap-3 p-4 pt-3">
          <View>
            <View className="flex-row items-center gap-3">
              <Text variant="cardTitle" numberOfLines={2} className="flex-1">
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
          <InfoTileRow>
            {facts.map(({ label, value }) => (
              <InfoTile key={label} label={label} value={value} />
            ))}
          </InfoTileRow>
        </View>
      </Card>
      <NeedsYouSection tasks={tasks} />
      {otherJobs.map(otherJob => (
        <OtherJobTasksRow key={otherJob.id} job={otherJob} />
      ))}
      <MessagesCard jobId={job.id} />
      <DocumentsCard jobId={job.id} />
      <MoneyCard jobId={job.id} />
      <JointOwnerRow job={job} />
    </>
  );
}
