import { NavigationContext } from '@react-navigation/native';
import { type QueryKey, useQuery } from '@tanstack/react-query';
import { use, useCallback, useContext, useSyncExternalStore } from 'react';
import type { Lead, RecordOf, RecordType } from '../../domain/records';
import { useObservable } from '../../lib/Observable';
import type { LeadCounts } from '../leadPreview';
import { queryKeys } from '../queryKeys';
import type { RecordReader } from '../RecordTables';
import { useWorkspace } from './useWorkspace';

/** `read` must return the same reference while its records are unchanged. */
function useLocalQuery<Result>(
  type: RecordType | null,
  queryKey: QueryKey,
  read: (records: RecordReader) => Result,
): Result {
  const { loading, records, store } = useWorkspace();
  if (type && store.isDeferred(type)) {
    // Only just after start-up. The screen suspends, so that it cannot mistake the type for empty.
    use(loading);
  }
  const navigation = useContext(NavigationContext);
  const queryFn = (): Result | null => read(records) ?? null;
  useQuery({
    queryKey,
    queryFn,
    initialData: queryFn,
    staleTime: Infinity,
    structuralSharing: false,
    // A covered screen does not render on a change. It catches up when it is focused again.
    notifyOnChangeProps: () => (navigation?.isFocused() === false ? [] : ['data']),
  });
  const subscribeToFocus = useCallback(
    (listener: () => void) => navigation?.addListener('focus', listener) ?? (() => {}),
    [navigation],
  );
  // The query schedules the render. Its data lags by a refetch, so two queries could disagree.
  return useSyncExternalStore(subscribeToFocus, () => read(records));
}

export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  return useLocalQuery(type, queryKeys.record(type, id), records =>
    id ? records.getRecord(type, id) : undefined,
  );
}

export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useLocalQuery(type, queryKeys.allRecords(type), records => records.listRecords(type));
}

export function useRecordsBy<Type extends RecordType, Field extends keyof RecordOf<Type>>(
  type: Type,
  field: Field,
  value: RecordOf<Type>[Field] | undefined,
): readonly RecordOf<Type>[] {
  return useLocalQuery(type, queryKeys.recordsBy(type, field, value), records =>
    records.listRecordsBy(type, field, value),
  );
}

/** Every lead. While `previewCounts` is set, just after start-up, only those at the top of the Leads tab. */
export function useLeadsOrPreview(): { leads: readonly Lead[]; previewCounts: LeadCounts | undefined } {
  const preview = useObservable(useWorkspace().store.leadPreview);
  const leads = useLocalQuery(
    preview ? null : 'lead',
    preview ? queryKeys.leadPreview() : queryKeys.allRecords('lead'),
    records => preview?.leads ?? records.listRecords('lead'),
  );
  return { leads, previewCounts: preview?.counts };
}
