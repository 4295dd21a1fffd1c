import { useMemo } from 'react';
import { buildRequest } from '../../../shared/api';
import type { PortalQuote, Quote } from '../../../shared/domain/records';
import { useCompany, useQueueEntries, useRecord } from '../../../shared/sync';
import type { PdfSource } from '../../../shared/ui';
import { calculatePdfFingerprint } from '../domain/pdfFingerprint';
import { formatReference } from '../domain/quoteVersions';

export function useQuotePdf(quote: Quote | PortalQuote): PdfSource {
  const company = useCompany();
  const lead = useRecord('lead', 'leadId' in quote && !quote.snapshot ? quote.leadId : undefined);
  const hasUnsentChanges = useQueueEntries().some(
    ({ status, targetId }) => status === 'pending' && [quote.id, company.id, lead?.id].includes(targetId),
  );
  const fingerprint = useMemo(() => calculatePdfFingerprint(quote, company, lead), [quote, company, lead]);
  return {
    url: buildRequest('get', '/quotes/{quote_id}/pdf', { path: { quote_id: quote.id } }).url,
    recordId: quote.id,
    contentKey: fingerprint,
    sharedFileName: `${formatReference(quote.number)}-v${quote.version}.pdf`,
    hasUnsentChanges,
  };
}
