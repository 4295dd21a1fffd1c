import type { QueryKey } from '@tanstack/react-query';
import type { RecordType } from '../domain/records';

export const queryKeys = {
  /** The prefix of every query on one record type. */
  recordType: (type: RecordType): QueryKey => ['records', type],
  allRecords: (type: RecordType): QueryKey => ['records', type, 'all'],
  record: (type: RecordType, id: unknown): QueryKey => ['records', type, 'one', id],
  recordsBy: (type: RecordType, field: PropertyKey, value: unknown): QueryKey => [
    'records',
    type,
    'by',
    field,
    value,
  ],
  leadPreview: (): QueryKey => ['leadPreview'],
  onDemandRecords: (id: string): QueryKey => ['onDemandRecords', id],
  dismissal: (key: string): QueryKey => ['dismissal', key],
  fileUri: (url: string, variant: string): QueryKey => ['fileUri', url, variant],
};
