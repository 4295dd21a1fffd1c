import type { ApiClient } from '../api';
import { generateId } from '../lib/generateId';
import { Observable } from '../lib/Observable';
import type { FileInfo, FileStore } from '../ports';
import { throwStorageError } from '../storage/StorageError';
import { selectFilesToEvict } from './eviction';
import { getBaseName } from './getBaseName';

const UPLOAD_TIMEOUT_MS = 180_000;
const CACHE_WRITES_PER_TRIM = 25;
// A form that is still open may hold a photo that no entry or draft refers to yet.
const UNSAVED_PHOTO_LIFETIME_MS = 30 * 24 * 60 * 60 * 1000;
const ID_LENGTH = 36;
const FILE_PATH_PREFIX = '/files/';

export type PhotoSize = 'thumbnail' | 'full';

export interface UploadProgress {
  path: string;
  /** From 0 to 1. */
  fraction: number;
}

export function getFileId(path: string): string {
  return path.slice(FILE_PATH_PREFIX.length);
}

/** A file's name starts with the id of the photo, or of the record that the PDF was rendered from. */
function parseLeadingId(file: FileInfo): string {
  return getBaseName(file).slice(0, ID_LENGTH);
}

/**
 * One member's files. The phone chooses a file's id, so its server path is final from the start.
 * A file stays in `outbox` until it is uploaded, and then moves to `cache` beside the downloads.
 */
export class MemberFiles {
  readonly uploadProgress = new Observable<UploadProgress | null>(null);
  readonly evictionCount = new Observable(0);
  private cacheWriteCount = 0;
  private isDeleted = false;

  constructor(
    private readonly fileStore: FileStore,
    private readonly api: ApiClient,
    private readonly memberId: string,
    /** Queue entries and drafts. A file whose id appears in them is never deleted. */
    private readonly listUnsentWork: () => unknown[],
  ) {}

  /** Copies a picker's temporary file to durable storage, and returns its path. */
  async importPhoto(uri: string): Promise<string> {
    const path = FILE_PATH_PREFIX + generateId();
    await this.fileStore.copyFromUri(uri, this.getOutboxName(path)).catch(throwStorageError);
    return path;
  }

  async importBase64Image(base64: string): Promise<string> {
    const path = FILE_PATH_PREFIX + generateId();
    await this.fileStore.writeBase64(this.getOutboxName(path), base64).catch(throwStorageError);
    return path;
  }

  /** Does nothing for a file that has already left the outbox. */
  async uploadFile(path: string): Promise<void> {
    const outboxName = this.getOutboxName(path);
    if (!(await this.fileStore.getUri(outboxName))) {
      return;
    }
    const body = new FormData();
    body.append('id', getFileId(path));
    body.append('file', (await this.fileStore.createUploadPart(outboxName)) as Blob);
    // On a weak signal the first progress event can take many seconds.
    this.uploadProgress.setValue({ path, fraction: 0 });
    try {
      await this.api.fetchResponse(
        { method: 'post', url: '/files', body },
        {
          headers: { 'Idempotency-Key': getFileId(path), 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => this.uploadProgress.setValue({ path, fraction: progress }),
        },
      );
    } finally {
      this.uploadProgress.setValue(null);
    }
    await this.trimFilesPeriodically();
    await this.fileStore.moveFile(outboxName, this.getPhotoCacheName(path, 'full')).catch(throwStorageError);
  }

  /** For a refused entry: the server deletes unattached uploads, so a retry must send them again. */
  async returnToOutbox(path: string): Promise<void> {
    const cacheName = this.getPhotoCacheName(path, 'full');
    if (await this.fileStore.getUri(cacheName)) {
      await this.fileStore.moveFile(cacheName, this.getOutboxName(path)).catch(throwStorageError);
    }
  }

  /** Returns a local URI, and downloads the photo only if no copy of at least `size` is on the phone. */
  async getPhotoUri(path: string, size: PhotoSize): Promise<string> {
    return (
      (await this.fileStore.getUri(this.getPhotoCacheName(path, size))) ??
      (await this.fileStore.getUri(this.getOutboxName(path))) ??
      (await this.fileStore.getUri(this.getPhotoCacheName(path, 'full'))) ??
      this.downloadFile(
        size === 'thumbnail' ? `${path}?size=thumbnail` : path,
        this.getPhotoCacheName(path, size),
      )
    );
  }

  /** `fileName` must change whenever the content at `url` does. */
  async getDocumentUri(url: string, fileName: string): Promise<string> {
    const name = `${this.memberId}/cache/${fileName}`;
    return (await this.fileStore.getUri(name)) ?? this.downloadFile(url, name);
  }

  /** Brings the cache within its size limit, and deletes old photos that were picked and never saved. */
  async trimFiles(): Promise<void> {
    const cachedFiles = await this.fileStore.listFiles(`${this.memberId}/cache`);
    const outboxFiles = await this.fileStore.listFiles(`${this.memberId}/outbox`);
    const isUnsent = this.createUnsentMatcher();
    const unsavedFiles = outboxFiles.filter(
      file => file.modifiedAtMs < Date.now() - UNSAVED_PHOTO_LIFETIME_MS && !isUnsent(file),
    );
    const evictedFiles = selectFilesToEvict(cachedFiles, isUnsent);
    for (const file of [...evictedFiles, ...unsavedFiles]) {
      await this.fileStore.deletePath(file.name);
    }
    this.evictionCount.setValue(this.evictionCount.getValue() + evictedFiles.length);
  }

  /** Keeps the files whose name starts with one of `keptIds`, and those of unsent work. */
  async deleteCachedFilesExcept(keptIds: ReadonlySet<string>): Promise<void> {
    const cachedFiles = await this.fileStore.listFiles(`${this.memberId}/cache`);
    const isUnsent = this.createUnsentMatcher();
    const deletedFiles = cachedFiles.filter(file => !keptIds.has(parseLeadingId(file)) && !isUnsent(file));
    for (const file of deletedFiles) {
      await this.fileStore.deletePath(file.name);
    }
    this.evictionCount.setValue(this.evictionCount.getValue() + deletedFiles.length);
  }

  deleteAllFiles(): Promise<void> {
    this.isDeleted = true;
    return this.fileStore.deletePath(this.memberId);
  }

  private createUnsentMatcher(): (file: FileInfo) => boolean {
    const unsentJson = JSON.stringify(this.listUnsentWork());
    return file => unsentJson.includes(parseLeadingId(file));
  }

  private async trimFilesPeriodically(): Promise<void> {
    if (this.cacheWriteCount++ % CACHE_WRITES_PER_TRIM === 0) {
      await this.trimFiles();
    }
  }

  private async downloadFile(url: string, name: string): Promise<string> {
    await this.trimFilesPeriodically();
    await this.api.downloadFile(url, this.fileStore, name);
    if (this.isDeleted) {
      // The download was in flight when the member signed out.
      await this.fileStore.deletePath(name);
    }
    const uri = await this.fileStore.getUri(name);
    if (!uri) {
      throw new Error(`file ${name} is missing after its download`);
    }
    return uri;
  }

  // iOS appends ".png" to an image path with no extension. Decoders read the format from the content.
  private getOutboxName(path: string): string {
    return `${this.memberId}/outbox/${getFileId(path)}.jpg`;
  }

  private getPhotoCacheName(path: string, size: PhotoSize): string {
    return `${this.memberId}/cache/${getFileId(path)}-${size}.jpg`;
  }
}
