import type { RecordType } from '../domain/records';
import type { RecordReader } from './RecordTables';

interface PhotoRecord {
  createdAt: string;
  photoPaths: string[];
}

export const PHOTO_RECORD_TYPES = [
  'note',
  'portalNote',
  'defect',
  'maintenanceRequest',
  'message',
] as const satisfies RecordType[];

/** Lists the job's records that have photos. */
export function listPhotoRecords(records: RecordReader, jobId: string): PhotoRecord[] {
  return PHOTO_RECORD_TYPES.flatMap<PhotoRecord>(type => records.listRecordsBy(type, 'jobId', jobId)).filter(
    record => record.photoPaths.length > 0,
  );
}
