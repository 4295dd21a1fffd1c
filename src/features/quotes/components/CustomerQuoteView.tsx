import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalQuote } from '../../../shared/domain/records';
import { useMoneyFormatter } from '../../../shared/sync';
import { ActionTiles, Button, ListScreen, Notice, Section, Text } from '../../../shared/ui';
import { getDisplayStatus } from '../domain/quoteVersions';
import { useCustomerQuote } from '../hooks/useCustomerQuote';
import { CustomerQuoteCard } from './CustomerQuoteCard';
import { DeclineSheet } from './DeclineSheet';
import { LineItemRow } from './LineItemRow';
import { OutcomeNotice } from './OutcomeNotice';
import { PdfRow } from './PdfRow';
import { SubtotalRows } from './SubtotalRows';
import { TotalBanner } from './TotalBanner';

export function CustomerQuoteView({ quote, header }: { quote: PortalQuote; header: ReactNode }): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const { companyName, contactActions, isOffline, declineSheet, acceptQuote, declineQuote } =
    useCustomerQuote(quote);
  const canRespond = quote.status === 'sent';
  return (
    <>
      <ListScreen
        header={header}
        sections={[{ key: 'items', title: t('customer.included'), data: quote.items }]}
        renderItem={item => <LineItemRow item={item} formatMoney={formatMoney} />}
        trailingContent={
          <>
            <SubtotalRows subtotal={quote.subtotal} discount={quote.discount} />
            {contactActions.length > 0 && (
              <Section title={t('customer.questions', { company: companyName })}>
                <ActionTiles actions={contactActions} />
              </Section>
            )}
          </>
        }
        footer={
          <>
            <TotalBanner total={quote.total} snapshot={quote.snapshot} />
            {canRespond && isOffline && (
              <Text variant="caption" className="-my-1 text-center">
                {t('customer.offline')}
              </Text>
            )}
            {canRespond && (
              <View className="flex-row gap-3">
                <Button
                  label={t('customer.decline')}
                  variant="secondary"
                  isDisabled={acceptQuote.isRunning}
                  onPress={declineSheet.open}
                  className="grow"
                />
                <Button
                  label={t('customer.accept')}
                  icon={Check}
                  isBusy={acceptQuote.isRunning}
                  onPress={acceptQuote.run}
                  className="shrink grow-[3]"
                />
              </View>
            )}
          </>
        }
      >
        <OutcomeNotice quote={quote} status={getDisplayStatus(quote)} audience="customer" />
        <CustomerQuoteCard quote={quote}>
          <PdfRow quote={quote} />
        </CustomerQuoteCard>
        {canRespond && quote.version > 1 && <Notice tone="info" message={t('customer.revised')} />}
      </ListScreen>
      {declineSheet.isOpen && (
        <DeclineSheet companyName={companyName} onDecline={declineQuote} onClose={declineSheet.close} />
      )}
    </>
  );
}
