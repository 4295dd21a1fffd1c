import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead, Quote } from '../../../shared/domain/records';
import { translateError } from '../../../shared/i18n/translateError';
import type { ScreenProps } from '../../../shared/navigation';
import { useMoneyFormatter, useRecord } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  ErrorState,
  FilterChips,
  ListGroup,
  ListScreen,
  MissingRecordScreen,
  Notice,
  RecordHeading,
  Skeleton,
} from '../../../shared/ui';
import { LineItemRow } from '../components/LineItemRow';
import { OutcomeNotice } from '../components/OutcomeNotice';
import { PdfRow } from '../components/PdfRow';
import { formatQuoteTitle, formatSiteLabel } from '../components/quoteLabels';
import { QuoteStatusPill } from '../components/QuoteStatusPill';
import { RecipientRow } from '../components/RecipientRow';
import { RecipientSheet } from '../components/RecipientSheet';
import { SubtotalRows } from '../components/SubtotalRows';
import { TotalBanner } from '../components/TotalBanner';
import { useQuoteDetail } from '../hooks/useQuoteDetail';

interface QuoteDetailProps {
  quote: Quote;
  lead: Lead;
  rejectionId: string | undefined;
}

function QuoteDetail({ quote, lead, rejectionId }: QuoteDetailProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const detail = useQuoteDetail(quote, rejectionId);
  const { status, itemsQuery, versionOptions, mainAction } = detail;
  const unloadedItemsState = itemsQuery.isError ? (
    <ErrorState message={translateError(itemsQuery.error)} onRetry={itemsQuery.refetch} />
  ) : (
    <Skeleton rowCount={3} />
  );
  return (
    <>
      <ListScreen
        header={<DetailHeader title={formatQuoteTitle(quote.number)} menuActions={detail.menuActions} />}
        sections={[
          {
            key: 'items',
            title: t('itemCount', { count: quote.items?.length ?? 0 }),
            data: quote.items ?? [],
          },
        ]}
        renderItem={item => <LineItemRow item={item} formatMoney={formatMoney} />}
        emptyState={
          quote.items ? <Notice tone="neutral" message={t('detail.noItems')} /> : unloadedItemsState
        }
        trailingContent={quote.items && <SubtotalRows subtotal={quote.subtotal} discount={quote.discount} />}
        footer={
          <>
            <TotalBanner total={quote.total} snapshot={quote.snapshot} />
            {mainAction && <Button {...mainAction} variant={status === 'sent' ? 'secondary' : 'primary'} />}
          </>
        }
      >
        <RecordHeading
          title={quote.snapshot?.customerName ?? lead.name}
          subtitle={formatSiteLabel((quote.snapshot ?? lead).siteAddress, quote.version)}
          action={<QuoteStatusPill quoteId={quote.id} status={status} />}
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
        <ListGroup>
          {quote.sentAt && quote.status !== 'superseded' ? <RecipientRow lead={lead} /> : null}
          <PdfRow quote={quote} />
        </ListGroup>
      </ListScreen>
      {detail.isRecipientSheetOpen && (
        <RecipientSheet quote={quote} rejectionId={rejectionId} onClose={detail.closeRecipientSheet} />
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
  return <QuoteDetail quote={quote} lead={lead} rejectionId={route.params.rejectionId} />;
}
