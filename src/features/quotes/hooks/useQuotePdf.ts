import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildRequest, NetworkError } from '../../../shared/api';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import { translateError } from '../../../shared/i18n/translateError';
import { useObservable } from '../../../shared/lib/Observable';
import { useServices } from '../../../shared/ports';
import { queryKeys, useCompany, useQueueEntries, useRecord, useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction } from '../../../shared/ui';
import { calculatePdfFingerprint } from '../domain/pdfFingerprint';
import { formatReference } from '../domain/quoteVersions';

type PdfState =
  | { status: 'loading' | 'unsent' | 'offline' }
  | { status: 'failed'; message: string }
  | { status: 'ready'; uri: string };

interface QuotePdfViewModel {
  state: PdfState;
  sharePdf: AsyncAction<[uri: string]>;
  retryLoad(): void;
  reportRenderError(): void;
}

export function useQuotePdf(quote: Quote | PortalQuote): QuotePdfViewModel {
  const { t } = useTranslation('quotes');
  const { engine, files } = useWorkspace();
  const { shareFile } = useServices();
  const syncFailure = useObservable(engine.failure);
  const company = useCompany();
  const lead = useRecord('lead', 'leadId' in quote && !quote.snapshot ? quote.leadId : undefined);
  const [renderAttempt, setRenderAttempt] = useState(0);
  const [unreadableUri, setUnreadableUri] = useState<string>();

  // The server renders the PDF, so it would lack any change that is still queued.
  const hasUnsentChanges = useQueueEntries().some(
    ({ status, targetId }) => status === 'pending' && [quote.id, company.id, lead?.id].includes(targetId),
  );
  const fingerprint = useMemo(() => calculatePdfFingerprint(quote, company, lead), [quote, company, lead]);
  // `renderAttempt` makes a retry download again instead of reading the same unreadable file.
  const fileName = `quote-${fingerprint}-${renderAttempt}.pdf`;
  const { url } = buildRequest('get', '/quotes/{quote_id}/pdf', { path: { quote_id: quote.id } });
  const download = useQuery({
    queryKey: queryKeys.fileUri(url, fileName),
    queryFn: () => files.getDocumentUri(url, fileName),
    enabled: !hasUnsentChanges,
  });

  const sharePdf = useAction((uri: string) =>
    shareFile({
      uri,
      fileName: `${formatReference(quote.number)}-v${quote.version}.pdf`,
      mimeType: 'application/pdf',
    }),
  );

  function getState(): PdfState {
    if (hasUnsentChanges) {
      return { status: syncFailure ? 'unsent' : 'loading' };
    }
    if (download.data) {
      return download.data === unreadableUri
        ? { status: 'failed', message: t('pdf.unreadable') }
        : { status: 'ready', uri: download.data };
    }
    if (download.error instanceof NetworkError) {
      return { status: 'offline' };
    }
    return download.error
      ? { status: 'failed', message: translateError(download.error) }
      : { status: 'loading' };
  }

  function retryLoad(): void {
    if (hasUnsentChanges) {
      void engine.requestCycle();
    } else if (download.data) {
      setRenderAttempt(renderAttempt + 1);
    } else {
      void download.refetch();
    }
  }

  return { state: getState(), sharePdf, retryLoad, reportRenderError: () => setUnreadableUri(download.data) };
}
