import type { RouteTarget } from '../../../shared/navigation';
import type { RecordReader } from '../../../shared/sync';

/** Part of every quote payload. `leadId` lets a refused entry reopen after its quote is deleted. */
export interface QuoteTarget {
  id: string;
  leadId: string;
}

export function getCustomerName(records: RecordReader, { leadId }: QuoteTarget): string {
  return records.getRecord('lead', leadId)?.name ?? '';
}

export function getEditorRoute({ id, leadId }: QuoteTarget, rejectionId: string): RouteTarget {
  return { name: 'QuoteEditor', params: { leadId, quoteId: id, rejectionId } };
}

export function getDetailRoute({ id }: QuoteTarget, rejectionId: string): RouteTarget {
  return { name: 'Quote', params: { quoteId: id, rejectionId } };
}
