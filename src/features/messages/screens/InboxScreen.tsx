import CheckCheck from 'lucide-react-native/icons/check-check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { useRecord } from '../../../shared/sync';
import {
  Avatar,
  DetailHeader,
  EmptyState,
  FilterChips,
  ListScreen,
  NoMatchesState,
  SearchField,
  useIsCompactWindow,
} from '../../../shared/ui';
import { ThreadPreview } from '../components/ThreadPreview';
import { type InboxEntry, useInboxScreen } from '../hooks/inboxHooks';

function InboxRow({ entry: { job, thread } }: { entry: InboxEntry }): ReactNode {
  const isCompact = useIsCompactWindow();
  const customerName = useRecord('lead', job.leadId)?.name ?? '';
  return (
    <ThreadPreview
      jobId={job.id}
      thread={thread}
      title={splitAddress(job.address).street}
      leading={!isCompact && <Avatar name={customerName} tone={thread?.unreadCount ? 'info' : 'neutral'} />}
      placeholder={customerName}
    />
  );
}

export function InboxScreen(): ReactNode {
  const { t } = useTranslation('messages');
  const { sections, query, filter, filterOptions, setQuery, setFilter } = useInboxScreen();
  const emptyState =
    filter === 'unread' ? (
      <EmptyState icon={CheckCheck} title={t('inbox.allReadTitle')} message={t('inbox.allReadMessage')} />
    ) : (
      <EmptyState icon={MessageCircle} title={t('thread.emptyTitle')} message={t('inbox.emptyMessage')} />
    );
  return (
    <ListScreen
      header={<DetailHeader title={t('title')} />}
      sections={sections}
      filterKey={`${filter}/${query}`}
      renderItem={entry => <InboxRow entry={entry} />}
      emptyState={query ? <NoMatchesState /> : emptyState}
    >
      <SearchField placeholder={t('inbox.search')} initialValue={query} onChange={setQuery} />
      <FilterChips label={t('inbox.filter')} options={filterOptions} value={filter} onChange={setFilter} />
    </ListScreen>
  );
}
