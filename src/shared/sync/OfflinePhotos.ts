import { isRefusal } from '../api';
import { listOwnJobs } from '../domain/jobs';
import type { RecordKey, RecordType } from '../domain/records';
import type { MemberFiles } from '../files/MemberFiles';
import { sortBy } from '../lib/collections';
import { listPhotoRecords, PHOTO_RECORD_TYPES } from './listPhotoRecords';
import type { RecordReader } from './RecordTables';

// About a quarter of the file cache's size limit.
const MAX_PREFETCH_COUNT = 1_500;
const SOURCE_TYPES: RecordType[] = ['job', 'colourOption', ...PHOTO_RECORD_TYPES];

/** The swatches, then the photos of the member's own open jobs, newest first. */
function listPhotoPaths(records: RecordReader, memberId: string): string[] {
  const photoRecords = listOwnJobs(records, memberId)
    .filter(job => job.status !== 'closed')
    .flatMap(job => listPhotoRecords(records, job.id));
  return [
    ...records.listRecords('colourOption').flatMap(option => option.imagePath ?? []),
    ...sortBy(photoRecords, record => record.createdAt, 'descending').flatMap(record => record.photoPaths),
  ].slice(0, MAX_PREFETCH_COUNT);
}

/** Downloads thumbnails in the background, so that they are on the phone before the signal goes. */
export class OfflinePhotos {
  private readonly settledPaths = new Set<string>();
  private hasSourceChanges = true;
  private isDownloading = false;

  constructor(
    private readonly records: RecordReader,
    private readonly files: MemberFiles,
    private readonly memberId: string,
  ) {
    files.evictionCount.subscribe(() => {
      this.settledPaths.clear();
      this.hasSourceChanges = true;
    });
  }

  trackChanges(changedKeys: readonly RecordKey[]): void {
    this.hasSourceChanges ||= changedKeys.some(key => SOURCE_TYPES.includes(key.recordType));
  }

  /** Never rejects: after a failure, the next call resumes. */
  async downloadThumbnails(): Promise<void> {
    if (this.isDownloading) {
      return;
    }
    this.isDownloading = true;
    try {
      while (this.hasSourceChanges) {
        this.hasSourceChanges = false;
        const paths = listPhotoPaths(this.records, this.memberId).filter(
          path => !this.settledPaths.has(path),
        );
        for (const path of paths) {
          await this.downloadThumbnail(path);
        }
      }
    } catch {
      this.hasSourceChanges = true;
    }
    this.isDownloading = false;
  }

  private async downloadThumbnail(path: string): Promise<void> {
    try {
      await this.files.getPhotoUri(path, 'thumbnail');
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
    this.settledPaths.add(path);
  }
}
