import type { EventRecord, PortalJob } from '../../../shared/domain/records';
import { getFirstName } from '../../../shared/domain/text';
import { useCompany, useCurrentMember } from '../../../shared/sync';
import { type Action, useContactActions } from '../../../shared/ui';
import { useCustomerJob } from '../../customerJob';
import { useUpdates } from '../../updates';

const MAX_RECENT_UPDATE_COUNT = 3;

interface HomeViewModel {
  firstName: string;
  companyName: string;
  job: PortalJob | undefined;
  recentUpdates: EventRecord[];
  unreadCount: number;
  contactActions: Action[];
}

export function useHomeScreen(): HomeViewModel {
  const company = useCompany();
  const { updates, unreadCount } = useUpdates();
  return {
    firstName: getFirstName(useCurrentMember().name),
    companyName: company.name,
    job: useCustomerJob().job,
    recentUpdates: updates.slice(0, MAX_RECENT_UPDATE_COUNT),
    unreadCount,
    contactActions: useContactActions(company),
  };
}
