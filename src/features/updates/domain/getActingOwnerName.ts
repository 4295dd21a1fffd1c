import type { Job, PortalMember, Quote } from '../../../shared/domain/records';

/**
 * Names the customer who acted, if the home has two owners. `home` is undefined for a customer, whose
 * `portalMember` records hold no customer but their joint owners.
 */
export function getActingOwnerName(
  staffView: PortalMember | undefined,
  customerView: PortalMember | undefined,
  home: Job | Quote | undefined,
): string | undefined {
  const actor = home?.jointOwnerId ? staffView : customerView;
  return actor?.role === 'customer' ? actor.name : undefined;
}
