import type { ApiRequest } from '../api';
import type { DocumentUpload } from '../files/DocumentFiles';
import { sortBy } from '../lib/collections';
import { Mutex } from '../lib/Mutex';
import { Observable } from '../lib/Observable';
import type { KeyValueStorage } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';
import type { MutationDescription } from './MutationDefinition';

export interface RejectionReason {
  code: string;
  message: string;
}

export interface NewQueueEntry {
  /** Also the request's idempotency key. */
  id: string;
  type: string;
  payload: unknown;
  /** Stored whole, so that a retry is byte-identical even after an app update. */
  request: ApiRequest;
  targetId: string;
  dependencyIds: string[];
  isCreate: boolean;
  filePaths: string[];
  documentUpload?: DocumentUpload;
  description: MutationDescription;
  createdAt: string;
}

export interface QueueEntry extends NewQueueEntry {
  version: 1;
  sequence: number;
  /** A `sent` entry stays applied locally until a later pull has delivered its result. */
  status: 'pending' | 'sent' | 'rejected';
  /** `id` is that of the refused entry, and is shared by the entries that depended on it. */
  rejection?: RejectionReason & { id: string };
}

function dependsOn(entry: QueueEntry, earlierEntry: QueueEntry): boolean {
  return (
    entry.targetId === earlierEntry.targetId ||
    entry.dependencyIds.includes(earlierEntry.targetId) ||
    (earlierEntry.isCreate && JSON.stringify(entry.request).includes(earlierEntry.targetId))
  );
}

/** One member's unconfirmed actions, in order. Every change is persisted before it is observable. */
export class MutationQueue {
  readonly entries = new Observable<readonly QueueEntry[]>([]);
  /** Null is a tombstone, which lets one atomic write both add and remove entries. */
  private readonly storage: JsonStorage<QueueEntry | null>;
  private readonly mutex = new Mutex();

  constructor(storage: KeyValueStorage) {
    this.storage = new JsonStorage(storage);
  }

  async loadEntries(): Promise<void> {
    const entriesByKey = await this.storage.readValues();
    const entries = [...entriesByKey.values()].filter(entry => entry !== null);
    this.entries.setValue(sortBy(entries, entry => entry.sequence));
  }

  listEntries(status: QueueEntry['status']): QueueEntry[] {
    return this.entries.getValue().filter(entry => entry.status === status);
  }

  /** Returns the first pending entry that is not deferred, and does not depend on one that is. */
  findNextEntry(deferredIds: ReadonlySet<string>): QueueEntry | undefined {
    const skippedEntries: QueueEntry[] = [];
    for (const entry of this.listEntries('pending')) {
      if (!deferredIds.has(entry.id) && !skippedEntries.some(skipped => dependsOn(entry, skipped))) {
        return entry;
      }
      skippedEntries.push(entry);
    }
    return undefined;
  }

  /** With `rejectionId`, the entry replaces that refused entry, and its dependants are queued behind it. */
  addEntry(entry: NewQueueEntry, rejectionId?: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const [refusedEntry, ...dependants] = rejectionId ? this.listRejectedEntries(rejectionId) : [];
      await this.appendEntries([entry, ...dependants], refusedEntry);
    });
  }

  markSent(entryId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // The member may have moved the entry to "Not sent" while its request was in flight.
      const dependants = this.listRejectedEntries(entryId).slice(1);
      const sentEntries = this.entries.getValue().filter(entry => entry.id === entryId);
      await this.saveEntries([
        ...sentEntries.map(entry => ({ ...entry, status: 'sent' as const, rejection: undefined })),
        ...dependants.map(entry => ({ ...entry, status: 'pending' as const, rejection: undefined })),
      ]);
    });
  }

  /** Moves a pending entry to "Not sent", with every later entry that depends on it. */
  rejectEntry(entryId: string, reason: RejectionReason): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const rejectedEntries: QueueEntry[] = [];
      for (const entry of this.listEntries('pending')) {
        if (entry.id === entryId || rejectedEntries.some(rejectedEntry => dependsOn(entry, rejectedEntry))) {
          rejectedEntries.push({ ...entry, status: 'rejected', rejection: { id: entryId, ...reason } });
        }
      }
      await this.saveEntries(rejectedEntries);
    });
  }

  retryRejection(rejectionId: string): Promise<void> {
    return this.mutex.runExclusive(() => this.appendEntries(this.listRejectedEntries(rejectionId)));
  }

  /** Deletes the refused entry alone, and queues its dependants again. */
  skipRefusedEntry(rejectionId: string): Promise<void> {
    return this.mutex.runExclusive(() => {
      const [refusedEntry, ...dependants] = this.listRejectedEntries(rejectionId);
      return this.appendEntries(dependants, refusedEntry);
    });
  }

  discardRejection(rejectionId: string): Promise<void> {
    return this.mutex.runExclusive(() => this.deleteEntries(this.listRejectedEntries(rejectionId)));
  }

  deleteSentEntries(): Promise<void> {
    return this.mutex.runExclusive(() => this.deleteEntries(this.listEntries('sent')));
  }

  private listRejectedEntries(rejectionId: string): QueueEntry[] {
    return this.listEntries('rejected').filter(entry => entry.rejection?.id === rejectionId);
  }

  private appendEntries(newEntries: NewQueueEntry[], replacedEntry?: QueueEntry): Promise<void> {
    const nextSequence = (this.entries.getValue().at(-1)?.sequence ?? 0) + 1;
    return this.saveEntries(
      newEntries.map((entry, index) => ({
        ...entry,
        version: 1,
        sequence: nextSequence + index,
        status: 'pending',
        rejection: undefined,
      })),
      replacedEntry ? [replacedEntry] : [],
    );
  }

  private async saveEntries(changedEntries: QueueEntry[], replacedEntries: QueueEntry[] = []): Promise<void> {
    await this.storage.writeValues([
      ...changedEntries.map(entry => [entry.id, entry] as const),
      ...replacedEntries.map(entry => [entry.id, null] as const),
    ]);
    const entries = [...this.listEntriesExcept([...changedEntries, ...replacedEntries]), ...changedEntries];
    this.entries.setValue(sortBy(entries, entry => entry.sequence));
  }

  private async deleteEntries(deletedEntries: QueueEntry[]): Promise<void> {
    if (deletedEntries.length > 0) {
      await this.storage.deleteValues(deletedEntries.map(entry => entry.id));
      this.entries.setValue(this.listEntriesExcept(deletedEntries));
    }
  }

  private listEntriesExcept(excludedEntries: QueueEntry[]): QueueEntry[] {
    const excludedIds = new Set(excludedEntries.map(entry => entry.id));
    return this.entries.getValue().filter(entry => !excludedIds.has(entry.id));
  }
}
