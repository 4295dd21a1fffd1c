import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import {
  countLeads,
  useCompany,
  useCurrentMember,
  useLeadsOrPreview,
  usePermission,
  useToday,
} from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { isFollowUpDueFor } from '../domain/followUps';
import { LEAD_STATUSES, type LeadStatus } from '../domain/leadStatus';
import { searchLeads } from '../domain/searchLeads';

type LeadFilter = LeadStatus | 'all' | 'mine';

interface LeadsViewModel {
  subtitle: string;
  today: string;
  dueLeads: ReadonlySet<Lead>;
  hasLeads: boolean;
  canAddLead: boolean;
  isLoading: boolean;
  sections: ListSection<Lead>[];
  query: string;
  filter: LeadFilter;
  filterOptions: ChipOption<LeadFilter>[];
  setQuery(query: string): void;
  setFilter(filter: LeadFilter): void;
  addLead(): void;
  importLeads(): void;
}

export function useLeadsScreen(): LeadsViewModel {
  const { t } = useTranslation(['leads', 'common']);
  const navigation = useAppNavigation();
  const company = useCompany();
  const member = useCurrentMember();
  const today = useToday();
  const canAddLead = usePermission('manageSales');
  const { leads, previewCounts } = useLeadsOrPreview();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LeadFilter>('all');

  const sortedLeads = useMemo(() => sortBy(leads, lead => lead.updatedAt, 'descending'), [leads]);
  const dueLeads = useMemo(
    () => new Set(leads.filter(lead => isFollowUpDueFor(member, lead, today))),
    [leads, member, today],
  );
  const matches = useMemo(() => searchLeads(sortedLeads, query), [sortedLeads, query]);
  const matchCounts = useMemo(() => countLeads(matches, member.id), [matches, member.id]);
  const counts = previewCounts ?? matchCounts;
  // The preview holds only the top of the unfiltered list.
  const isLoading = previewCounts !== undefined && (query !== '' || filter !== 'all');

  const sections = useMemo(() => {
    const visibleLeads = matches.filter(lead =>
      filter === 'mine' ? lead.assigneeId === member.id : filter === 'all' || lead.status === filter,
    );
    const visibleDueLeads = visibleLeads.filter(lead => dueLeads.has(lead));
    return [
      {
        key: 'due',
        title: t('list.followUpToday'),
        data: sortBy(visibleDueLeads, lead => lead.followUpOn ?? ''),
      },
      { key: 'recent', title: t('list.recent'), data: visibleLeads.filter(lead => !dueLeads.has(lead)) },
    ];
  }, [dueLeads, filter, matches, member.id, t]);

  return {
    subtitle:
      dueLeads.size > 0 && !previewCounts ? t('list.dueCount', { count: dueLeads.size }) : company.name,
    today,
    dueLeads,
    hasLeads: leads.length > 0,
    canAddLead,
    isLoading,
    sections: isLoading ? [] : sections,
    query,
    filter,
    filterOptions: [
      { value: 'all', label: t('common:states.all'), count: counts.all },
      ...(canAddLead ? [{ value: 'mine' as const, label: t('list.mine'), count: counts.own }] : []),
      ...LEAD_STATUSES.map(status => ({
        value: status,
        label: t(`status.${status}`),
        count: counts.byStatus[status] ?? 0,
      })),
    ],
    setQuery,
    setFilter,
    addLead: () => navigation.navigate('LeadForm', {}),
    importLeads: () => navigation.navigate('Import', { kind: 'leads' }),
  };
}
