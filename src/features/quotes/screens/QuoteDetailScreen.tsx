import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead, Quote } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord, useToday } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  FilterChips,
  ListGroup,
  MissingRecordScreen,
  Notice,
  RecordHeading,
} from '../../../shared/ui';
import { SaveAsTemplateSheet } from '../../houseTemplates';
import { ReadOnlyLineList, TotalBanner } from '../../lineItems';
import { ChangesRow } from '../components/ChangesRow';
import { ChangesSheet } from '../components/ChangesSheet';
import { ConditionsRow } from '../components/ConditionsRow';
import { ConditionsSheet } from '../components/ConditionsSheet';
import { ExpiryNotice } from '../components/ExpiryNotice';
import { ExtendSheet } from '../components/ExtendSheet';
import { OutcomeNotice } from '../components/OutcomeNotice';
import { PaperAcceptanceSheet } from '../components/PaperAcceptanceSheet';
import { PdfRow } from '../components/PdfRow';
import { formatQuoteTitle, formatSiteLabel, summarizeConditions } from '../components/quoteLabels';
import { QuoteStatusPill } from '../components/QuoteStatusPill';
import { RecipientRow } from '../components/RecipientRow';
import { RecipientSheet } from '../components/RecipientSheet';
import { SignedPageRow } from '../components/SignedPageRow';
import { SubtotalRows } from '../components/SubtotalRows';
import { UnloadedItemsState } from '../components/UnloadedItemsState';
import { toQuoteFields } from '../domain/quoteFields';
import { isAwaitingAnswer } from '../domain/validity';
import { useQuoteDetail } from '../hooks/useQuoteDetail';

interface QuoteDetailProps {
  quote: Quote;
  lead: Lead;
  rejectionId: string | undefined;
}

function QuoteDetail({ quote, lead, rejectionId }: QuoteDetailProps): ReactNode {
  const { t } = useTranslation('quotes');
  const detail = useQuoteDetail(quote, rejectionId);
  const { status, itemsQuery, versionOptions, mainAction, previousVersion, openSheetName, closeSheet } =
    detail;
  const today = useToday();
  const conditionsSheet = useDisclosure();
  const changesSheet = useDisclosure();
  return (
    <>
      <ReadOnlyLineList
        header={<DetailHeader title={formatQuoteTitle(quote.number)} menuActions={detail.menuActions} />}
        items={quote.items ?? []}
        emptyState={
          quote.items ? (
            <Notice tone="neutral" message={t('detail.noItems')} />
          ) : (
            <UnloadedItemsState query={itemsQuery} />
          )
        }
        trailingContent={quote.items && <SubtotalRows subtotal={quote.subtotal} discount={quote.discount} />}
        footer={
          <>
            <TotalBanner total={quote.total} snapshot={quote.snapshot} />
            {mainAction && (
              <Button {...mainAction} variant={isAwaitingAnswer(quote, today) ? 'secondary' : 'primary'} />
            )}
          </>
        }
      >
        <RecordHeading
          title={quote.snapshot?.customerName ?? lead.name}
          subtitle={formatSiteLabel((quote.snapshot ?? lead).siteAddress, quote.version)}
          action={<QuoteStatusPill quote={quote} status={status} />}
        />
        {versionOptions.length > 1 && (
          <FilterChips
            label={t('detail.versions')}
            options={versionOptions}
            value={quote.id}
            onChange={detail.showVersion}
          />
        )}
        <OutcomeNotice quote={quote} status={status} audience="staff" />
        <ExpiryNotice quote={quote} audience="staff" />
        <ListGroup>
          {quote.sentAt && quote.status !== 'superseded' ? <RecipientRow lead={lead} /> : null}
          <PdfRow quote={quote} />
          {quote.paperPhotoPath ? (
            <SignedPageRow photoPath={quote.paperPhotoPath} recordedBy={quote.paperRecordedBy} />
          ) : null}
          <ConditionsRow
            onPress={conditionsSheet.open}
            subtitle={quote.respondedAt ? null : summarizeConditions(quote)}
          />
          {previousVersion && (
            <ChangesRow previousVersion={previousVersion} total={quote.total} onPress={changesSheet.open} />
          )}
        </ListGroup>
        {changesSheet.isOpen && previousVersion && (
          <ChangesSheet
            previousVersion={previousVersion}
            fields={toQuoteFields(quote)}
            total={quote.total}
            onClose={changesSheet.close}
          />
        )}
        {conditionsSheet.isOpen && <ConditionsSheet quote={quote} onClose={conditionsSheet.close} />}
      </ReadOnlyLineList>
      {openSheetName === 'recipient' && (
        <RecipientSheet quote={quote} lead={lead} rejectionId={rejectionId} onClose={closeSheet} />
      )}
      {openSheetName === 'extension' && (
        <ExtendSheet quote={quote} rejectionId={rejectionId} onClose={closeSheet} />
      )}
      {openSheetName === 'paperAcceptance' && <PaperAcceptanceSheet quote={quote} onClose={closeSheet} />}
      {openSheetName === 'template' && (
        <SaveAsTemplateSheet source={toQuoteFields(quote)} onClose={closeSheet} />
      )}
    </>
  );
}

export function QuoteDetailScreen({ route }: ScreenProps<'Quote'>): ReactNode {
  const { t } = useTranslation('quotes');
  const quote = useRecord('quote', route.params.quoteId);
  const lead = useRecord('lead', quote?.leadId);
  if (!quote || !lead) {
    return <MissingRecordScreen title={t('title')} />;
  }
  // A notification can change the params of this screen, and its state must not move to another lead.
  return <QuoteDetail key={lead.id} quote={quote} lead={lead} rejectionId={route.params.rejectionId} />;
}
