import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countBy } from '../../../shared/lib/collections';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useCompany, usePermission, useRecords } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import { listQuoteSummaries, type QuoteSummary, searchQuoteSummaries } from '../domain/quoteSummaries';
import type { DisplayStatus } from '../domain/quoteVersions';

type QuoteFilter = DisplayStatus | 'all';

const FILTERS: QuoteFilter[] = ['all', 'draft', 'sent', 'accepted', 'declined', 'withdrawn'];
const SECTIONS: { key: 'drafts' | 'waiting' | 'decided'; statuses: DisplayStatus[] }[] = [
  { key: 'drafts', statuses: ['draft'] },
  { key: 'waiting', statuses: ['sent'] },
  { key: 'decided', statuses: ['accepted', 'declined', 'withdrawn'] },
];

interface QuotesViewModel {
  subtitle: string;
  hasQuotes: boolean;
  canCreateQuote: boolean;
  leadPicker: Disclosure;
  sections: ListSection<QuoteSummary>[];
  query: string;
  setQuery(query: string): void;
  filter: { value: QuoteFilter; options: ChipOption<QuoteFilter>[]; onChange(filter: QuoteFilter): void };
}

export function useQuotesScreen(): QuotesViewModel {
  const { t } = useTranslation(['quotes', 'common']);
  const company = useCompany();
  const canCreateQuote = usePermission('manageSales');
  const leadPicker = useDisclosure();
  const leads = useRecords('lead');
  const quotes = useRecords('quote');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<QuoteFilter>('all');

  const summaries = useMemo(() => listQuoteSummaries(leads, quotes), [leads, quotes]);
  const sentCount = useMemo(() => summaries.filter(({ status }) => status === 'sent').length, [summaries]);
  const matches = useMemo(() => searchQuoteSummaries(summaries, query), [summaries, query]);
  const matchCounts = useMemo(() => countBy(matches, ({ status }) => status), [matches]);

  const sections = useMemo(() => {
    if (filter !== 'all') {
      return [{ key: filter, data: matches.filter(({ status }) => status === filter) }];
    }
    return SECTIONS.map(({ key, statuses }) => ({
      key,
      title: t(`list.${key}`),
      data: matches.filter(({ status }) => statuses.includes(status)),
    }));
  }, [filter, matches, t]);

  const filterOptions = FILTERS.map(value =>
    value === 'all'
      ? { value, label: t('common:states.all'), count: matches.length }
      : { value, label: t(`status.${value}`), count: matchCounts[value] ?? 0 },
  );

  return {
    subtitle: sentCount > 0 ? t('list.sentCount', { count: sentCount }) : company.name,
    hasQuotes: summaries.length > 0,
    canCreateQuote,
    leadPicker,
    sections,
    query,
    setQuery,
    filter: { value: filter, options: filterOptions, onChange: setFilter },
  };
}
