import { v5 } from 'uuid';
import type { Lead, PortalCompany, PortalQuote, Quote } from '../../../shared/domain/records';

/** A hash of the records that the server renders the PDF from. `lead` is for a quote with no snapshot. */
export function calculatePdfFingerprint(
  quote: Quote | PortalQuote,
  company: PortalCompany,
  lead: Lead | undefined,
): string {
  // Only a draft's items can change, and those of an old quote are null until they are loaded.
  const items = quote.status === 'draft' ? quote.items : null;
  return v5(JSON.stringify([{ ...quote, items }, company, lead]), v5.URL);
}
