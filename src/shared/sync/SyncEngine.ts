import { type ApiClient, ApiError, isRefusal, NetworkError } from '../api';
import type { DocumentFiles, DocumentUpload } from '../files/DocumentFiles';
import type { MemberFiles } from '../files/MemberFiles';
import { calculateBackoffMs } from '../lib/calculateBackoffMs';
import { sortBy } from '../lib/collections';
import { Mutex } from '../lib/Mutex';
import { Observable } from '../lib/Observable';
import type { MutationQueue, QueueEntry, RejectionReason } from './MutationQueue';

const POLL_INTERVAL_MS = 60_000;

/** Why the latest cycle failed. */
export type SyncFailure = 'offline' | 'server' | 'storage';

interface SyncEngineDependencies {
  api: ApiClient;
  files: MemberFiles;
  documents: DocumentFiles;
  queue: MutationQueue;
  /** Does nothing unless the replica is empty. */
  pullFirstPage(): Promise<void>;
  pullRecords(): Promise<void>;
  /** Not called again for retries that end in the same kind of failure. */
  onFailure(error: unknown): void;
}

interface WaitingUpload {
  entry: QueueEntry;
  upload: DocumentUpload;
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) {
    return 'offline';
  }
  return error instanceof ApiError ? 'server' : 'storage';
}

/** Runs one cycle at a time: send the queue in order, then pull. */
export class SyncEngine {
  readonly failure = new Observable<SyncFailure | null>(null);
  readonly latestRejection = new Observable<RejectionReason | null>(null);
  private readonly mutex = new Mutex();
  private readonly uploadFailureCounts = new Map<string, number>();
  private nextCycle: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isUploadingDocument = false;
  private isStopped = false;

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  /** Settles with a cycle that starts after this call. Callers that are waiting share one cycle. */
  runCycle(): Promise<void> {
    this.nextCycle ??= this.mutex.runExclusive(async () => {
      this.nextCycle = null;
      if (!this.isStopped) {
        await this.executeCycle();
      }
    });
    return this.nextCycle;
  }

  /** Never rejects: a failure is published through `failure` and retried with backoff. */
  readonly requestCycle = (): Promise<void> => this.runCycle().catch(() => {});

  /** Resolves once the cycle in progress has ended. */
  async stopCycles(): Promise<void> {
    this.isStopped = true;
    await this.mutex.runExclusive(async () => clearTimeout(this.timer));
  }

  private async executeCycle(): Promise<void> {
    clearTimeout(this.timer);
    try {
      await this.sendAndPull();
      this.failureCount = 0;
      this.failure.setValue(null);
    } catch (error) {
      this.failureCount += 1;
      const failure = classifyFailure(error);
      if (failure !== this.failure.getValue()) {
        this.failure.setValue(failure);
        this.dependencies.onFailure(error);
      }
      throw error;
    } finally {
      const delayMs = this.failureCount > 0 ? calculateBackoffMs(this.failureCount) : POLL_INTERVAL_MS;
      this.timer = setTimeout(this.requestCycle, delayMs);
    }
  }

  private async sendAndPull(): Promise<void> {
    const { documents, queue, pullFirstPage, pullRecords } = this.dependencies;
    if (queue.listEntries('pending').length > 0) {
      // An app update empties the replica, and no screen would render until the last queued photo is sent.
      // A failure must not hold back the queue, and the pull below reports it.
      await pullFirstPage().catch(() => {});
    }
    // An upload in flight can leave the outbox during this cycle, and its success requests the next one.
    const canStartUpload = !this.isUploadingDocument;
    const waitingUploads: WaitingUpload[] = [];
    const deferredIds = new Set<string>();
    try {
      for (let entry = queue.findNextEntry(deferredIds); entry; entry = queue.findNextEntry(deferredIds)) {
        if (entry.documentUpload && (await documents.isInOutbox(entry.documentUpload.name))) {
          deferredIds.add(entry.id);
          waitingUploads.push({ entry, upload: entry.documentUpload });
        } else {
          await this.sendEntry(entry, deferredIds);
        }
      }
    } finally {
      // Fewest failures first, so that one file that keeps failing does not hold back the others.
      const [nextUpload] = sortBy(waitingUploads, ({ entry }) => this.getUploadFailureCount(entry));
      if (canStartUpload && nextUpload) {
        void this.uploadDocument(nextUpload);
      }
      // An entry that keeps failing must not stop other members' changes from arriving.
      await pullRecords();
      await queue.deleteSentEntries();
    }
  }

  /** Runs outside the cycle, which a large file would hold up for minutes. A later cycle retries a failure. */
  private async uploadDocument({ entry, upload }: WaitingUpload): Promise<void> {
    this.isUploadingDocument = true;
    try {
      await this.dependencies.documents.uploadFile(upload).catch(error => this.rejectIfRefused(entry, error));
      void this.requestCycle();
    } catch (error) {
      this.uploadFailureCounts.set(entry.id, this.getUploadFailureCount(entry) + 1);
      this.dependencies.onFailure(error);
    } finally {
      this.isUploadingDocument = false;
    }
  }

  private getUploadFailureCount(entry: QueueEntry): number {
    return this.uploadFailureCounts.get(entry.id) ?? 0;
  }

  private async sendEntry(entry: QueueEntry, deferredIds: ReadonlySet<string>): Promise<void> {
    const { api, files, queue } = this.dependencies;
    try {
      for (const path of entry.filePaths) {
        await files.uploadFile(path);
        // An upload can take minutes, in which the member may set the entry aside or discard it.
        if (queue.findNextEntry(deferredIds)?.id !== entry.id) {
          return;
        }
      }
      await api.sendRequest(entry.request, entry.id);
      await queue.markSent(entry.id);
    } catch (error) {
      await this.rejectIfRefused(entry, error);
    }
    this.failure.setValue(null);
  }

  /** Rethrows any other error. */
  private async rejectIfRefused(entry: QueueEntry, error: unknown): Promise<void> {
    const { documents, files, queue } = this.dependencies;
    if (!isRefusal(error)) {
      throw error;
    }
    await Promise.all(entry.filePaths.map(path => files.returnToOutbox(path)));
    if (entry.documentUpload) {
      await documents.returnToOutbox(entry.documentUpload.name);
    }
    const reason = { code: error.code, message: error.message };
    await queue.rejectEntry(entry.id, reason);
    this.latestRejection.setValue(reason);
  }
}
