import type { ApiClient } from '../api';
import type { DocumentFile } from '../domain/documents';
import { Observable } from '../lib/Observable';
import type { FileInfo, FileStore } from '../ports';
import { throwStorageError } from '../storage/StorageError';
import { selectFilesToEvict } from './eviction';
import { getBaseName } from './getBaseName';

/** A queue entry's file. `name` is that of a `DocumentFile`. */
export interface DocumentUpload {
  fileId: string;
  name: string;
}

/**
 * One member's documents, apart from the photo cache so that photos never evict them.
 * A file stays in the outbox until it is uploaded, and then moves beside the downloads.
 */
export class DocumentFiles {
  readonly localNames = new Observable<ReadonlySet<string>>(new Set());
  /** From 0 to 1, for each upload and download in flight. */
  readonly progressByName = new Observable<ReadonlyMap<string, number>>(new Map());
  private readonly downloadsByName = new Map<string, Promise<void>>();
  // An open form may hold a file that no entry or draft refers to yet.
  private readonly importedNames = new Set<string>();
  private readonly directory: string;
  private readonly outbox: string;
  private isDeleted = false;

  constructor(
    private readonly fileStore: FileStore,
    private readonly api: ApiClient,
    memberId: string,
    /** Queue entries and drafts. A file whose name appears in them is never deleted. */
    private readonly listUnsentWork: () => unknown[],
  ) {
    this.directory = `${memberId}/documents`;
    this.outbox = `${memberId}/document-outbox`;
  }

  async loadLocalNames(): Promise<void> {
    const files = await Promise.all(
      [this.outbox, this.directory].map(path => this.fileStore.listFiles(path)),
    );
    this.localNames.setValue(new Set(files.flat().map(getBaseName)));
  }

  /** Copies a picker's temporary file to durable storage, and returns its size in bytes. */
  async importFile(uri: string, name: string): Promise<number> {
    this.importedNames.add(name);
    await this.fileStore.copyFromUri(uri, `${this.outbox}/${name}`).catch(throwStorageError);
    this.setLocal(name, true);
    const files = await this.fileStore.listFiles(this.outbox);
    return files.find(file => getBaseName(file) === name)?.sizeBytes ?? 0;
  }

  async isInOutbox(name: string): Promise<boolean> {
    return (await this.fileStore.getUri(`${this.outbox}/${name}`)) !== null;
  }

  async uploadFile({ fileId, name }: DocumentUpload): Promise<void> {
    const outboxName = `${this.outbox}/${name}`;
    await this.trackProgress(name, onProgress =>
      this.api.uploadFile(`/document-files?id=${fileId}`, this.fileStore, outboxName, onProgress),
    );
    await this.fileStore.moveFile(outboxName, `${this.directory}/${name}`).catch(throwStorageError);
  }

  /** The server may have lost the upload, for example in a restore, so a retry must send it again. */
  async returnToOutbox(name: string): Promise<void> {
    const storedName = `${this.directory}/${name}`;
    if (await this.fileStore.getUri(storedName)) {
      await this.fileStore.moveFile(storedName, `${this.outbox}/${name}`).catch(throwStorageError);
    }
  }

  /** Returns a local URI, and downloads the file only if it is not on the phone. */
  async getFileUri(file: DocumentFile): Promise<string> {
    const name = `${this.directory}/${file.name}`;
    const localUri =
      (await this.fileStore.getUri(`${this.outbox}/${file.name}`)) ?? (await this.fileStore.getUri(name));
    if (localUri) {
      return localUri;
    }
    await this.downloadOnce(file);
    const uri = await this.fileStore.getUri(name);
    if (!uri) {
      throw new Error(`file ${name} is missing after its download`);
    }
    return uri;
  }

  /**
   * Deletes each file that is not `isVisible`. Of the others, those outside `pinnedNames` share the size
   * limit of a cache.
   */
  async deleteUnusedFiles(
    isVisible: (name: string) => boolean,
    pinnedNames: ReadonlySet<string>,
  ): Promise<void> {
    const outboxFiles = await this.fileStore.listFiles(this.outbox);
    const storedFiles = await this.fileStore.listFiles(this.directory);
    const unsentJson = JSON.stringify(this.listUnsentWork());
    // The file store writes to a temporary name that starts with the final one.
    const hasPrefixIn = (file: FileInfo, names: Iterable<string>): boolean =>
      [...names].some(name => getBaseName(file).startsWith(name));
    const isIdle = (file: FileInfo): boolean =>
      !unsentJson.includes(getBaseName(file)) && !hasPrefixIn(file, this.downloadsByName.keys());
    const idleFiles = storedFiles.filter(isIdle);
    const cachedFiles = idleFiles.filter(
      file => isVisible(getBaseName(file)) && !pinnedNames.has(getBaseName(file)),
    );
    const unusedFiles = [
      ...outboxFiles.filter(file => isIdle(file) && !hasPrefixIn(file, this.importedNames)),
      ...idleFiles.filter(file => !isVisible(getBaseName(file))),
      ...selectFilesToEvict(cachedFiles, () => false),
    ];
    for (const file of unusedFiles) {
      await this.fileStore.deletePath(file.name);
      this.setLocal(getBaseName(file), false);
    }
  }

  async deleteAllFiles(): Promise<void> {
    this.isDeleted = true;
    await Promise.all([this.outbox, this.directory].map(path => this.fileStore.deletePath(path)));
  }

  private downloadOnce(file: DocumentFile): Promise<void> {
    const download =
      this.downloadsByName.get(file.name) ??
      this.downloadFile(file).finally(() => this.downloadsByName.delete(file.name));
    this.downloadsByName.set(file.name, download);
    return download;
  }

  private async downloadFile({ name, url }: DocumentFile): Promise<void> {
    await this.trackProgress(name, onProgress =>
      this.api.downloadFile(url, this.fileStore, `${this.directory}/${name}`, onProgress),
    );
    this.setLocal(name, true);
    if (this.isDeleted) {
      // The download was in flight when the member signed out.
      await this.deleteAllFiles();
    }
  }

  private async trackProgress(
    name: string,
    transfer: (onProgress: (fraction: number) => void) => Promise<void>,
  ): Promise<void> {
    const setProgress = (fraction: number): void =>
      this.progressByName.setValue(new Map(this.progressByName.getValue()).set(name, fraction));
    setProgress(0);
    try {
      // A native progress event can arrive after the transfer has settled.
      await transfer(fraction => this.progressByName.getValue().has(name) && setProgress(fraction));
    } finally {
      this.progressByName.setValue(
        new Map([...this.progressByName.getValue()].filter(([key]) => key !== name)),
      );
    }
  }

  private setLocal(name: string, isLocal: boolean): void {
    const otherNames = [...this.localNames.getValue()].filter(localName => localName !== name);
    this.localNames.setValue(new Set(isLocal ? [...otherNames, name] : otherNames));
  }
}
