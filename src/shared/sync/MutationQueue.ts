import type { ApiRequest } from '../api';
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
  isCreate: boolean;
  filePaths: string[];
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
    (earlierEntry.isCreate && JSON.stringify(entry.request).includes(earlierEntry.targetId))
  );
}

/** One member's unconfirmed actions, in order. Every change is persisted before it is observable. */
export class MutationQueue {
  readonly entries = new Observable<readonly QueueEntry[]>([]);
  private readonly storage: JsonStorage<QueueEntry>;
  private readonly mutex = new Mutex();

  constructor(storage: KeyValueStorage) {
    this.storage = new JsonStorage(storage);
  }

  async loadEntries(): Promise<void> {
    const entriesByKey = await this.storage.readValues();
    this.entries.setValue(sortBy([...entriesByKey.values()], entry => entry.sequence));
  }

  listEntries(status: QueueEntry['status']): QueueEntry[] {
    return this.entries.getValue().filter(entry => entry.status === status);
  }

  /** With `rejectionId`, the entry replaces that refused entry, and its dependants are queued behind it. */
  addEntry(entry: NewQueueEntry, rejectionId?: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const [refusedEntry, ...dependants] = rejectionId ? this.listRejectedEntries(rejectionId) : [];
      await this.appendEntries([entry, ...dependants]);
      await this.deleteEntries(refusedEntry ? [refusedEntry] : []);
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

  discardRejection(rejectionId: string): Promise<void> {
    return this.mutex.runExclusive(() => this.deleteEntries(this.listRejectedEntries(rejectionId)));
  }

  deleteSentEntries(): Promise<void> {
    return this.mutex.runExclusive(() => this.deleteEntries(this.listEntries('sent')));
  }

  private listRejectedEntries(rejectionId: string): QueueEntry[] {
    return this.listEntries('rejected').filter(entry => entry.rejection?.id === rejectionId);
  }

  private appendEntries(newEntries: NewQueueEntry[]): Promise<void> {
    const nextSequence = (this.entries.getValue().at(-1)?.sequence ?? 0) + 1;
    return this.saveEntries(
      newEntries.map((entry, index) => ({
        ...entry,
        version: 1,
        sequence: nextSequence + index,
        status: 'pending',
        rejection: undefined,
      })),
    );
  }

  private async saveEntries(changedEntries: QueueEntry[]): Promise<void> {
    await this.storage.writeValues(changedEntries.map(entry => [entry.id, entry]));
    const entries = [...this.listEntriesExcept(changedEntries), ...changedEntries];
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
