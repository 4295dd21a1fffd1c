import { isNegative } from '../../../shared/domain/money';
import type { Quote } from '../../../shared/domain/records';
import { calculateSubtotal, exceedsMaxAmount } from '../../lineItems';
import type { QuoteFields } from './quoteFields';
import { findAcceptedVersion } from './quoteVersions';

type SaveErrorCode = 'quote_already_accepted' | 'quote_total_too_large';
export type QuoteErrorCode = SaveErrorCode | 'quote_not_latest' | 'quote_empty' | 'quote_subtotal_negative';

export function hasNewerVersion(quote: Quote, versions: readonly Quote[]): boolean {
  return versions.some(({ version }) => version > quote.version);
}

/** Returns the code with which the server would refuse to save `fields`, or null. */
export function findSaveError(fields: QuoteFields, versions: readonly Quote[]): SaveErrorCode | null {
  if (findAcceptedVersion(versions)) {
    return 'quote_already_accepted';
  }
  return exceedsMaxAmount(fields.items) ? 'quote_total_too_large' : null;
}

/** `draft` is undefined if `fields` will be saved as a new version. */
export function findSendError(
  fields: QuoteFields,
  versions: readonly Quote[],
  draft: Quote | undefined,
): QuoteErrorCode | null {
  if (draft && hasNewerVersion(draft, versions)) {
    return 'quote_not_latest';
  }
  if (isNegative(calculateSubtotal(fields.items))) {
    return 'quote_subtotal_negative';
  }
  return fields.items.length === 0 ? 'quote_empty' : findSaveError(fields, versions);
}
