import { splitAddress } from '../domain/text';
import type { RecordReader } from './RecordTables';

/** Returns '' if the replica has no job with `jobId`. */
export function getJobStreet(records: RecordReader, jobId: string): string {
  const job = records.getRecord('job', jobId) ?? records.getRecord('portalJob', jobId);
  return splitAddress(job?.address ?? '').street;
}
