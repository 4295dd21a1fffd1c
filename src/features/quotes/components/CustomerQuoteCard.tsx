import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalQuote } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { useToday } from '../../../shared/sync';
import { Card, House, StatusPill, Text, useIsCompactWindow } from '../../../shared/ui';
import { getDisplayStatus } from '../domain/quoteVersions';
import { isValidOn } from '../domain/validity';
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
  const siteAddress = quote.snapshot?.siteAddress;
  return (
    <Card isFlush onPress={onPress}>
      {isActive && !isCompact && <House phase="complete" aspectRatio={2.2} />}
      <View className="px-4 py-3">
        <Text variant="cardTitle">
          {siteAddress ? splitAddress(siteAddress).street : t('customer.noAddress')}
        </Text>
        <View className="flex-row items-center gap-3">
          <Text variant="secondary" className="flex-1">
            {formatVersionLabel(quote)}
          </Text>
          {quote.status === 'sent' && isValidOn(quote, today) ? (
            <StatusPill label={t('customer.toReview')} tone="warning" />
          ) : (
            <QuoteStatusPill quote={quote} status={getDisplayStatus(quote)} />
          )}
        </View>
      </View>
      <View className="border-t border-border">{children}</View>
    </Card>
  );
}
