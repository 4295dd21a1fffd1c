import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwnJob } from '../../../shared/domain/jobs';
import type { Job } from '../../../shared/domain/records';
import { createSearchMatcher, normalizeForSearch } from '../../../shared/domain/text';
import { sortBy } from '../../../shared/lib/collections';
import { useCurrentMember, useRecords } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { summarizeThreads, type ThreadSummary } from '../domain/threads';

type InboxScope = 'own' | 'all';
type InboxFilter = InboxScope | 'unread';

export interface InboxEntry {
  id: string;
  job: Job;
  thread: ThreadSummary | undefined;
  isOwn: boolean;
}

interface InboxViewModel {
  sections: ListSection<InboxEntry>[];
  query: string;
  filter: InboxFilter;
  filterOptions: ChipOption<InboxFilter>[];
  setQuery(query: string): void;
  setFilter(filter: InboxFilter): void;
}

/** Each job that has a message or is open, with the filter that the inbox opens on. */
function useInboxEntries(): { entries: InboxEntry[]; defaultFilter: InboxScope } {
  const { id: memberId, role } = useCurrentMember();
  const jobs = useRecords('job');
  const messages = useRecords('message');
  const markers = useRecords('readMarker');
  return useMemo(() => {
    const threads = summarizeThreads(messages, markers, memberId);
    const entries = jobs
      .filter(job => job.status !== 'closed' || threads.has(job.id))
      .map(job => {
        const thread = threads.get(job.id);
        return { id: job.id, job, thread, isOwn: isOwnJob(job, memberId) || Boolean(thread?.isParticipant) };
      });
    return { entries, defaultFilter: role === 'admin' ? 'all' : 'own' };
  }, [jobs, messages, markers, memberId, role]);
}

function filterEntries(entries: readonly InboxEntry[], filter: InboxScope): InboxEntry[] {
  return entries.filter(entry => filter === 'all' || entry.isOwn);
}

/** The unread messages of the threads that the inbox opens on. */
export function useInboxUnreadCount(): number {
  const { entries, defaultFilter } = useInboxEntries();
  return filterEntries(entries, defaultFilter).reduce(
    (sum, { thread }) => sum + (thread?.unreadCount ?? 0),
    0,
  );
}

export function useInboxScreen(): InboxViewModel {
  const { t } = useTranslation(['messages', 'common']);
  const { entries, defaultFilter } = useInboxEntries();
  const leads = useRecords('lead');
  const [filter, setFilter] = useState<InboxFilter>(defaultFilter);
  const [query, setQuery] = useState('');
  const namesByLeadId = useMemo(() => new Map(leads.map(lead => [lead.id, lead.name])), [leads]);

  const matchesQuery = createSearchMatcher(query);
  const matches = entries.filter(({ job }) =>
    matchesQuery(normalizeForSearch(`${job.address} ${namesByLeadId.get(job.leadId) ?? ''}`)),
  );
  const unreadMatches = filterEntries(matches, defaultFilter).filter(({ thread }) => thread?.unreadCount);
  const visibleEntries = sortBy(
    filter === 'unread' ? unreadMatches : filterEntries(matches, filter),
    ({ job, thread }) => thread?.lastMessage.createdAt ?? job.createdAt,
    'descending',
  );

  return {
    sections: [
      { key: 'threads', data: visibleEntries.filter(entry => entry.thread) },
      {
        key: 'empty',
        title: t('inbox.withoutMessages'),
        data: visibleEntries.filter(entry => !entry.thread),
      },
    ],
    query,
    filter,
    filterOptions: [
      { value: 'own', label: t('inbox.own') },
      { value: 'all', label: t('common:states.all') },
      {
        value: 'unread',
        label: t('inbox.unread'),
        count: unreadMatches.length || undefined,
      },
    ],
    setQuery,
    setFilter,
  };
}
