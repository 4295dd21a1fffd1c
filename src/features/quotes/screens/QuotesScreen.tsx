import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '../../../shared/sync';
import {
  Button,
  EmptyState,
  FilterChips,
  IconButton,
  ListScreen,
  NoMatchesState,
  SearchField,
  TabHeader,
} from '../../../shared/ui';
import { LeadPickerSheet } from '../components/LeadPickerSheet';
import { formatVersionLabel } from '../components/quoteLabels';
import { QuoteRow } from '../components/QuoteRow';
import { useOpenQuote } from '../hooks/useOpenQuote';
import { useQuotesScreen } from '../hooks/useQuotesScreen';

export function QuotesScreen(): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const openQuote = useOpenQuote();
  const { subtitle, hasQuotes, canCreateQuote, leadPicker, sections, query, setQuery, filter } =
    useQuotesScreen();
  const createButton = (
    <IconButton icon={Plus} variant="primary" label={t('newTitle')} onPress={leadPicker.open} />
  );
  const noQuotesState = (
    <EmptyState
      housePhase="lockUp"
      title={t('list.emptyTitle')}
      message={t(canCreateQuote ? 'list.emptyMessage' : 'list.emptyReadOnlyMessage')}
    >
      {canCreateQuote && <Button label={t('list.createFirst')} icon={Plus} onPress={leadPicker.open} />}
    </EmptyState>
  );
  return (
    <>
      <ListScreen
        header={
          <TabHeader title={t('list.title')} subtitle={subtitle} action={canCreateQuote && createButton} />
        }
        sections={sections}
        filterKey={`${filter.value}/${query}`}
        renderItem={({ leadName, quote, status }) => (
          <QuoteRow
            quote={quote}
            status={status}
            title={leadName}
            subtitle={formatVersionLabel(quote)}
            formatMoney={formatMoney}
            onPress={openQuote}
          />
        )}
        emptyState={hasQuotes ? <NoMatchesState /> : noQuotesState}
      >
        {hasQuotes && (
          <>
            <SearchField placeholder={t('list.search')} initialValue={query} onChange={setQuery} />
            <FilterChips label={t('list.filter')} {...filter} />
          </>
        )}
      </ListScreen>
      {leadPicker.isOpen && <LeadPickerSheet onClose={leadPicker.close} />}
    </>
  );
}
