import type { Quote } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';

/** The `number` of a quote whose first version has not reached the server. */
export const UNASSIGNED_NUMBER = 0;

export type DisplayStatus = Quote['status'] | 'withdrawn';
type VersionState = Pick<Quote, 'status' | 'version'>;

/** "Q-1042", or null until the server assigns the number. */
export function formatReference(number: number): string | null {
  return number === UNASSIGNED_NUMBER ? null : `Q-${number}`;
}

export function sortNewestFirst(versions: readonly Quote[]): Quote[] {
  return sortBy(versions, quote => quote.version, 'descending');
}

export function findAcceptedVersion(versions: readonly Quote[]): Quote | undefined {
  return versions.find(quote => quote.status === 'accepted');
}

/** Acceptance supersedes later drafts, so the accepted version takes precedence over the newest. */
export function findCurrentVersion(versions: readonly Quote[]): Quote | undefined {
  return findAcceptedVersion(versions) ?? sortNewestFirst(versions)[0];
}

export function findPreviousSentVersion(versions: readonly Quote[], version: number): Quote | undefined {
  return sortNewestFirst(versions).find(quote => quote.version < version && quote.sentAt);
}

export function predictNextVersion(versions: readonly Quote[]): Pick<Quote, 'number' | 'version'> {
  const [newest] = sortNewestFirst(versions);
  return { number: newest?.number ?? UNASSIGNED_NUMBER, version: (newest?.version ?? 0) + 1 };
}

/** A quote that is superseded with no replacement was withdrawn when its lead was marked lost. */
export function getDisplayStatus(quote: VersionState, versions: readonly VersionState[] = []): DisplayStatus {
  const hasReplacement = versions.some(
    ({ status, version }) => status === 'accepted' || (version > quote.version && status !== 'draft'),
  );
  return quote.status === 'superseded' && !hasReplacement ? 'withdrawn' : quote.status;
}
