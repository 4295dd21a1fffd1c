import { useState } from 'react';
import type { RecordOf, RecordType } from '../domain/records';
import { useRecord } from '../sync';

/** Like `useRecord`, but keeps a record that is deleted meanwhile, so that its form stays mounted. */
export function useLastKnownRecord<Type extends RecordType>(
  type: Type,
  id: string | undefined,
): RecordOf<Type> | undefined {
  const record = useRecord(type, id);
  const [lastKnown, setLastKnown] = useState({ id, record });
  if (id !== lastKnown.id || (record && record !== lastKnown.record)) {
    setLastKnown({ id, record });
  }
  return record ?? lastKnown.record;
}
