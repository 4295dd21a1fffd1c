import { getFileId, type MemberFiles } from '../files/MemberFiles';
import { listPhotoRecords } from './listPhotoRecords';
import type { RecordStore } from './RecordStore';
import type { RecordReader } from './RecordTables';
import type { Checkpoint } from './ReplicaStorage';

/** The ids of every photo, and of every record with a PDF, that a customer can open. */
function listPortalFileIds(records: RecordReader): string[] {
  const quotes = records.listRecords('portalQuote');
  const variations = records.listRecords('variation');
  const photoPaths = [
    ...records
      .listRecords('portalJob')
      .flatMap(job => listPhotoRecords(records, job.id))
      .flatMap(record => record.photoPaths),
    ...records.listRecords('colourOption').flatMap(option => option.imagePath ?? []),
    ...records.listRecords('selection').flatMap(selection => selection.lockedOption?.imagePath ?? []),
    ...quotes.flatMap(quote => quote.paperPhotoPath ?? []),
    ...[...variations, ...records.listRecords('handover')].flatMap(record => record.signaturePath ?? []),
  ];
  const pdfRecords = [...quotes, ...variations, ...records.listRecords('claim')];
  return [...photoPaths.map(getFileId), ...pdfRecords.map(record => record.id)];
}

/**
 * Deletes a customer's files in `MemberFiles` once their records have left the portal. Staff keep theirs:
 * a record that is outside their working set is still visible to them.
 */
export class RevokedFiles {
  // In memory, so that the first pull after a launch finishes an interrupted deletion.
  private handledCheckpoint: Checkpoint | null = null;

  constructor(
    private readonly store: RecordStore,
    private readonly records: RecordReader,
    private readonly files: MemberFiles,
  ) {}

  /** Call it after each pull. */
  async deleteFiles(): Promise<void> {
    const checkpoint = this.store.checkpoint.getValue();
    if (checkpoint?.kind === 'portal' && checkpoint !== this.handledCheckpoint) {
      await this.files.deleteCachedFilesExcept(new Set(listPortalFileIds(this.records)));
      this.handledCheckpoint = checkpoint;
    }
  }
}
