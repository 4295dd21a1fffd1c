import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, useMoneyFormatter, useRecords } from '../../../shared/sync';
import { EmptyState, Icon, ListRow, ListScreen, TabHeader, useIsCompactWindow } from '../../../shared/ui';
import { CustomerQuoteCard } from '../components/CustomerQuoteCard';
import { CustomerQuoteView } from '../components/CustomerQuoteView';

/** Most customers have one quote, which the tab shows in full. */
export function CustomerQuotesScreen(): ReactNode {
  const { t } = useTranslation(['quotes', 'lineItems']);
  const navigation = useAppNavigation();
  const company = useCompany();
  const formatMoney = useMoneyFormatter();
  const isCompact = useIsCompactWindow();
  const quotes = sortBy(useRecords('portalQuote'), quote => quote.number, 'descending');
  const onlyQuote = quotes.length === 1 ? quotes[0] : undefined;
  const header = <TabHeader title={t('list.title')} subtitle={isCompact ? null : company.name} />;

  if (onlyQuote) {
    // The key closes an open decline sheet when a newer version arrives, so it cannot answer that version.
    return <CustomerQuoteView key={onlyQuote.id} quote={onlyQuote} header={header} />;
  }
  return (
    <ListScreen
      header={header}
      layout="cards"
      sections={[{ key: 'quotes', data: quotes }]}
      renderItem={quote => (
        <CustomerQuoteCard
          quote={quote}
          onPress={() => navigation.navigate('CustomerQuote', { quoteId: quote.id })}
        >
          <ListRow
            title={formatMoney(quote.total)}
            subtitle={t('lineItems:itemCount', { count: quote.items.length })}
            trailing={<Icon icon={ChevronRight} color="muted-foreground" />}
          />
        </CustomerQuoteCard>
      )}
      emptyState={
        <EmptyState
          housePhase="frame"
          title={t('customer.emptyTitle')}
          message={t('customer.emptyMessage', { company: company.name })}
        />
      }
    />
  );
}
