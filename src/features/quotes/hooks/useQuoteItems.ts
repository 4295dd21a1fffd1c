import type { UseQueryResult } from '@tanstack/react-query';
import { buildRequest } from '../../../shared/api';
import type { Quote } from '../../../shared/domain/records';
import { useOnDemandRecords } from '../../../shared/sync';

/** Loads the items of a superseded or declined quote, which sync omits. */
export function useQuoteItems(quote: Quote | undefined): UseQueryResult<null> {
  const quoteId = quote?.id ?? '';
  return useOnDemandRecords(quoteId, quote?.items === null, async api => {
    const request = buildRequest('get', '/quotes/{quote_id}', { path: { quote_id: quoteId } });
    // The route returns the portal schema only to customers.
    return { quote: [(await api.sendRequest(request)) as Quote] };
  });
}
