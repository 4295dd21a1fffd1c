import { getJob } from '../domain/jobs';
import { splitAddress } from '../domain/text';
import type { RecordReader } from './RecordTables';

/** Returns '' if the replica has no job with `jobId`. */
export function getJobStreet(records: RecordReader, jobId: string): string {
  return splitAddress(getJob(records, jobId)?.address ?? '').street;
}
