import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalQuote } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { useToday } from '../../../shared/sync';
import { Card, House, StatusPill, Text, useIsCompactWindow } from '../../../shared/ui';
import { getDisplayStatus } from '../domain/quoteVersions';
import { isAwaitingAnswer } from '../domain/validity';
import { formatVersionLabel } from './quoteLabels';
import { QuoteStatusPill } from './QuoteStatusPill';

interface CustomerQuoteCardProps extends PropsWithChildren {
  quote: PortalQuote;
  onPress?(): void;
}

export function CustomerQuoteCard({ quote, onPress, children }: CustomerQuoteCardProps): ReactNode {
  const { t } = useTranslation('quotes');
  const isCompact = useIsCompactWindow();
  const today = useToday();
  const isActive = quote.status === 'sent' || quote.status === 'accepted';
  const canAccept = isAwaitingAnswer(quote, today);
  const siteAddress = quote.snapshot?.siteAddress;
  const street = siteAddress ? splitAddress(siteAddress).street : t('customer.noAddress');
  const statusPill = canAccept ? (
    <StatusPill label={t('customer.toReview')} tone="warning" />
  ) : (
    <QuoteStatusPill quote={quote} status={getDisplayStatus(quote)} />
  );
  const validity =
    canAccept && quote.validUntil ? (
      <Text variant="caption">{t('validity.until', { date: formatShortDate(quote.validUntil) })}</Text>
    ) : null;

  return (
    <Card isFlush onPress={onPress}>
      {isCompact ? (
        // As few lines as fit, so that the quote's first item is visible without scrolling.
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5 px-4 py-2">
          <Text variant="bodyStrong" className="shrink">
            {street}
          </Text>
          {statusPill}
          <Text variant="caption">{formatVersionLabel(quote)}</Text>
          {validity}
        </View>
      ) : (
        <View className="flex-row items-center gap-3 px-4 py-3">
          {isActive && (
            <View className="-ml-1 w-[104px] overflow-hidden rounded-xl">
              <House phase="complete" aspectRatio={1.4} />
            </View>
          )}
          <View className="flex-1">
            <Text variant="cardTitle">{street}</Text>
            <Text variant="secondary">{formatVersionLabel(quote)}</Text>
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5 pt-1.5">
              {statusPill}
              {validity}
            </View>
          </View>
        </View>
      )}
      <View className="border-t border-border">{children}</View>
    </Card>
  );
}
