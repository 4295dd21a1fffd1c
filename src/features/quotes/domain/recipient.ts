import type { Lead, Member, Quote } from '../../../shared/domain/records';

/** Every sent version has the same recipient. */
export function findRecipientId(versions: readonly Quote[]): string | null {
  return versions.find(quote => quote.customerMemberId)?.customerMemberId ?? null;
}

/** Editing the lead's e-mail never moves portal access, so `lead.email` applies only to the first send. */
export function findRecipientEmail(
  lead: Lead,
  versions: readonly Quote[],
  recipient: Member | undefined,
): string | null {
  // A queued send has a snapshot, but no member until the server creates one.
  const unansweredVersion = versions.find(quote => quote.snapshot && !quote.respondedAt);
  return recipient?.email ?? unansweredVersion?.snapshot?.customerEmail ?? lead.email;
}
