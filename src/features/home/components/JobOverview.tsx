import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { ListGroup, Section } from '../../../shared/ui';
import { MoneyRow } from '../../claims';
import { useCustomerJob } from '../../customerJob';
import { DocumentsRow } from '../../documents';
import { MessagesRow } from '../../messages';
import { JointOwnerNote } from '../../owners';
import { useJobTasks, useQuoteTasks } from '../hooks/customerTaskHooks';
import { JobCard } from './JobCard';
import { NeedsYouSection } from './NeedsYouSection';
import { OtherJobTasksRow } from './OtherJobTasksRow';

export function JobOverview({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('home');
  const tasks = [...useQuoteTasks(), ...useJobTasks(job)];
  const otherJobs = useCustomerJob().jobs.filter(({ id }) => id !== job.id);
  return (
    <>
      <JobCard job={job} />
      <NeedsYouSection tasks={tasks} />
      {otherJobs.map(otherJob => (
        <OtherJobTasksRow key={otherJob.id} job={otherJob} />
      ))}
      <Section title={t('yourHome')}>
        <ListGroup>
          <MessagesRow jobId={job.id} />
          <MoneyRow jobId={job.id} />
          <DocumentsRow jobId={job.id} />
        </ListGroup>
        <JointOwnerNote job={job} />
      </Section>
    </>
  );
}
