import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { translateError } from '../../../shared/i18n/translateError';
import { ErrorState, Skeleton } from '../../../shared/ui';

/** `query` is the result of `useQuoteItems`. */
export function UnloadedItemsState({ query }: { query: UseQueryResult<null> }): ReactNode {
  return query.isError ? (
    <ErrorState message={translateError(query.error)} onRetry={query.refetch} />
  ) : (
    <Skeleton rowCount={3} />
  );
}
