import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalQuote } from '../../../shared/domain/records';
import { DeclineSheet } from '../../../shared/forms';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useToday } from '../../../shared/sync';
import { ActionTiles, Button, ListGroup, Notice, Section, Text } from '../../../shared/ui';
import { ReadOnlyLineList, TotalBanner } from '../../lineItems';
import { getDisplayStatus } from '../domain/quoteVersions';
import { hasExpired } from '../domain/validity';
import { useCustomerQuote } from '../hooks/useCustomerQuote';
import { ConditionsSheet } from './ConditionsSheet';
import { CustomerQuoteCard } from './CustomerQuoteCard';
import { DocumentLinks } from './DocumentLinks';
import { ExpiryNotice } from './ExpiryNotice';
import { OutcomeNotice } from './OutcomeNotice';
import { SignedPageRow } from './SignedPageRow';
import { SubtotalRows } from './SubtotalRows';

export function CustomerQuoteView({ quote, header }: { quote: PortalQuote; header: ReactNode }): ReactNode {
  const { t } = useTranslation('quotes');
  const isExpired = hasExpired(quote, useToday());
  const { companyName, contactActions, isOffline, declineSheet, acceptQuote, declineQuote } =
    useCustomerQuote(quote);
  const conditionsSheet = useDisclosure();
  const canRespond = quote.status === 'sent';

  return (
    <>
      <ReadOnlyLineList
        header={header}
        items={quote.items}
        title={t('customer.included')}
        trailingContent={
          <>
            <SubtotalRows subtotal={quote.subtotal} discount={quote.discount} />
            {quote.paperPhotoPath ? (
              <ListGroup>
                <SignedPageRow photoPath={quote.paperPhotoPath} />
              </ListGroup>
            ) : null}
            {canRespond && quote.version > 1 && <Notice tone="info" message={t('customer.revised')} />}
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
                  isDisabled={isExpired}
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
        <ExpiryNotice quote={quote} audience="customer" />
        <CustomerQuoteCard quote={quote}>
          <DocumentLinks quoteId={quote.id} onOpenConditions={conditionsSheet.open} />
        </CustomerQuoteCard>
      </ReadOnlyLineList>
      {conditionsSheet.isOpen && <ConditionsSheet quote={quote} onClose={conditionsSheet.close} />}
      {declineSheet.isOpen && (
        <DeclineSheet
          title={t('customer.declineTitle')}
          submitLabel={t('customer.declineConfirm')}
          hint={t('customer.reasonHint', { company: companyName })}
          onDecline={declineQuote}
          onClose={declineSheet.close}
        />
      )}
    </>
  );
}
