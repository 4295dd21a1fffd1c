import { memo, type ReactNode } from 'react';
import type { Job } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { Card, ListRow, PendingPill } from '../../../shared/ui';
import { JobStatusPill } from './JobStatusPill';

export const ClosedJobCard = memo(function ClosedJobCard({ job }: { job: Job }): ReactNode {
  const navigation = useAppNavigation();
  const lead = useRecord('lead', job.leadId);
  const { street, locality } = splitAddress(job.address);
  return (
    <Card isFlush>
      <ListRow
        title={street}
        subtitle={joinDetails(lead?.name, locality)}
        summary={
          <PendingPill recordId={job.id}>
            <JobStatusPill job={job} />
          </PendingPill>
        }
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      />
    </Card>
  );
});
