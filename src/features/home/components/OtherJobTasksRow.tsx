import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { IconTile, ListGroup, ListRow } from '../../../shared/ui';
import { useCustomerJob } from '../../customerJob';
import { useJobTasks } from '../hooks/customerTaskHooks';

/** Leads to a job that is not the selected one. Renders nothing unless it has tasks. */
export function OtherJobTasksRow({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('home');
  const { selectJob } = useCustomerJob();
  const tasks = useJobTasks(job);
  if (tasks.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        title={t('needsYou.otherJob', { street: splitAddress(job.address).street })}
        subtitle={joinDetails(...tasks.map(task => task.title))}
        leading={<IconTile icon={House} tone={tasks.some(task => task.isOverdue) ? 'danger' : 'warning'} />}
        onPress={() => selectJob(job.id)}
      />
    </ListGroup>
  );
}
