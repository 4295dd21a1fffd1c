import { useCallback } from 'react';
import type { Quote } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';

/** Opens a draft in the editor if the member may edit it, and any other quote read-only. */
export function useOpenQuote(): (quote: Quote) => void {
  const navigation = useAppNavigation();
  const canEdit = usePermission('manageSales');
  return useCallback(
    ({ id: quoteId, leadId, status }) => {
      if (canEdit && status === 'draft') {
        navigation.navigate('QuoteEditor', { leadId, quoteId });
      } else {
        navigation.navigate('Quote', { quoteId });
      }
    },
    [navigation, canEdit],
  );
}
