import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { countBy, sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, usePermission, useRecords } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { LEAD_STATUSES, type LeadStatus } from '../domain/leadStatus';
import { searchLeads } from '../domain/searchLeads';

type LeadFilter = LeadStatus | 'all';

interface LeadsViewModel {
  subtitle: string;
  hasLeads: boolean;
  canAddLead: boolean;
  sections: ListSection<Lead>[];
  query: string;
  filter: LeadFilter;
  filterOptions: ChipOption<LeadFilter>[];
  setQuery(query: string): void;
  setFilter(filter: LeadFilter): void;
  addLead(): void;
}

export function useLeadsScreen(): LeadsViewModel {
  const { t } = useTranslation(['leads', 'common']);
  const navigation = useAppNavigation();
  const company = useCompany();
  const canAddLead = usePermission('manageSales');
  const leads = useRecords('lead');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LeadFilter>('all');
  const deferredQuery = useDeferredValue(query);

  const sortedLeads = useMemo(() => sortBy(leads, lead => lead.updatedAt, 'descending'), [leads]);
  const newLeadCount = useMemo(() => leads.filter(lead => lead.status === 'new').length, [leads]);
  const matches = useMemo(() => searchLeads(sortedLeads, deferredQuery), [sortedLeads, deferredQuery]);
  const matchCounts = useMemo(() => countBy(matches, lead => lead.status), [matches]);

  const sections = useMemo(() => {
    if (filter !== 'all') {
      return [{ key: filter, data: matches.filter(lead => lead.status === filter) }];
    }
    return [
      { key: 'toContact', title: t('list.toContact'), data: matches.filter(lead => lead.status === 'new') },
      { key: 'recent', title: t('list.recent'), data: matches.filter(lead => lead.status !== 'new') },
    ];
  }, [filter, matches, t]);

  return {
    subtitle: newLeadCount > 0 ? t('list.newCount', { count: newLeadCount }) : company.name,
    hasLeads: leads.length > 0,
    canAddLead,
    sections,
    query,
    filter,
    filterOptions: [
      { value: 'all', label: t('common:states.all'), count: matches.length },
      ...LEAD_STATUSES.map(status => ({
        value: status,
        label: t(`status.${status}`),
        count: matchCounts[status] ?? 0,
      })),
    ],
    setQuery,
    setFilter,
    addLead: () => navigation.navigate('LeadForm', {}),
  };
}
