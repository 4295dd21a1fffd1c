import { memo, type ReactNode } from 'react';
import type { MoneyFormatter } from '../../../shared/domain/money';
import type { Quote } from '../../../shared/domain/records';
import { ListRow, Text } from '../../../shared/ui';
import type { DisplayStatus } from '../domain/quoteVersions';
import { QuoteStatusPill } from './QuoteStatusPill';

interface QuoteRowProps {
  quote: Quote;
  status: DisplayStatus;
  title: string;
  subtitle: string;
  formatMoney: MoneyFormatter;
  onPress(quote: Quote): void;
}

export const QuoteRow = memo(function QuoteRow({
  quote,
  status,
  title,
  subtitle,
  formatMoney,
  onPress,
}: QuoteRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      summary={
        <>
          <Text variant="secondaryStrong" isAmount>
            {formatMoney(quote.total)}
          </Text>
          <QuoteStatusPill quote={quote} status={status} />
        </>
      }
      onPress={() => onPress(quote)}
    />
  );
});
