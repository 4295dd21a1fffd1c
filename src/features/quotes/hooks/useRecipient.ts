import type { Lead, Member } from '../../../shared/domain/records';
import { useRecord, useRecordsBy } from '../../../shared/sync';
import { findRecipientEmail, findRecipientId } from '../domain/recipient';

interface Recipient {
  email: string | null;
  /** Undefined until the first send has synced. */
  member: Member | undefined;
}

export function useRecipient(lead: Lead): Recipient {
  const versions = useRecordsBy('quote', 'leadId', lead.id);
  const member = useRecord('member', findRecipientId(versions));
  return { email: findRecipientEmail(lead, versions, member), member };
}
