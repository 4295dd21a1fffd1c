import type { EventRecord } from '../../../shared/domain/records';
import { useOpenRoute } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import { useCustomerJob } from '../../customerJob';
import { getEventRoute } from '../domain/getEventRoute';

export function useOpenEvent(): (event: EventRecord) => void {
  const openRoute = useOpenRoute();
  const isStaff = usePermission('actAsStaff');
  const { selectJob } = useCustomerJob();
  return event => {
    if (event.jobId) {
      selectJob(event.jobId);
    }
    openRoute(getEventRoute(event, isStaff));
  };
}
