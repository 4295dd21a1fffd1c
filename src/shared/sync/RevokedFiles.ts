import type { MemberFiles } from '../files/MemberFiles';
import type { RecordStore } from './RecordStore';
import type { Checkpoint } from './ReplicaStorage';

const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/**
 * Deletes a customer's cached photos and PDFs once their records have left the portal. A cached file
 * stays while its name holds the id of a record, or of a file that a record or unsent work refers to.
 */
export class RevokedFiles {
  // In memory, so that the first pull after a launch finishes an interrupted deletion.
  private handledCheckpoint: Checkpoint | null = null;

  constructor(
    private readonly store: RecordStore,
    private readonly files: MemberFiles,
  ) {}

  /** Call it after each pull. */
  async deleteFiles(): Promise<void> {
    const checkpoint = this.store.checkpoint.getValue();
    if (checkpoint?.kind !== 'portal' || checkpoint === this.handledCheckpoint) {
      return;
    }
    const records = this.store.listKeys().map(key => this.store.getRecord(key.recordType, key.recordId));
    const referencedIds = new Set(JSON.stringify(records).match(ID_PATTERN));
    await this.files.deleteCachedFiles(name => !name.match(ID_PATTERN)?.some(id => referencedIds.has(id)));
    this.handledCheckpoint = checkpoint;
  }
}
