import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useMoneyFormatter, useRecordsBy } from '../../../shared/sync';
import { ListGroup, Section } from '../../../shared/ui';
import { getLastActivityAt } from '../domain/quoteSummaries';
import { formatReference, getDisplayStatus, sortNewestFirst } from '../domain/quoteVersions';
import { useOpenQuote } from '../hooks/useOpenQuote';
import { QuoteRow } from './QuoteRow';

export function LeadQuotesSection({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const openQuote = useOpenQuote();
  const versions = useRecordsBy('quote', 'leadId', leadId);
  if (versions.length === 0) {
    return null;
  }
  return (
    <Section title={t('list.title')}>
      <ListGroup>
        {sortNewestFirst(versions).map(quote => (
          <QuoteRow
            key={quote.id}
            quote={quote}
            status={getDisplayStatus(quote, versions)}
            title={t('version', { version: quote.version })}
            subtitle={joinDetails(formatReference(quote.number), formatShortDate(getLastActivityAt(quote)))}
            formatMoney={formatMoney}
            onPress={openQuote}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
