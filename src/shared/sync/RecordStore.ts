import type { Lead, RecordKey, RecordOf, RecordSet, RecordType } from '../domain/records';
import { Mutex } from '../lib/Mutex';
import { Observable } from '../lib/Observable';
import type { KeyValueStorage } from '../ports';
import { buildLeadPreview, type LeadPreview } from './leadPreview';
import { type AnyRecord, RecordBuckets, type StoredBucket } from './RecordBuckets';
import { type Checkpoint, ReplicaStorage } from './ReplicaStorage';

const MAX_UNDEFERRED_BUCKET_COUNT = 2;

export interface ReplicaChanges {
  records: RecordSet;
  deleted?: readonly RecordKey[];
  checkpoint?: Checkpoint;
  /** Replaces the current list. */
  cachedDetailIds?: string[];
}

interface StoreListener {
  /** Stored records were parsed, which is not a change. */
  onParse(type: RecordType, records: AnyRecord[]): void;
  onChange(changedKeys: RecordKey[]): void;
}

export class DeferredTypeError extends Error {
  constructor(readonly recordType: RecordType) {
    super(`records of type=${recordType} were accessed before they had been read from storage`);
  }
}

/** The server's copy of each record. Reads are synchronous, and parse the stored JSON as they need it. */
export class RecordStore {
  /** Null until the first pull is stored. */
  readonly checkpoint = new Observable<Checkpoint | null>(null);
  readonly cachedDetailIds = new Observable<string[]>([]);
  /** Set from `readInitialTypes` until `parseLeads`, if the leads are deferred. */
  readonly leadPreview = new Observable<LeadPreview | null>(null);
  private readonly bucketsByType = new Map<RecordType, RecordBuckets>();
  private readonly deferredBucketCounts = new Map<RecordType, number>();
  private readonly storage: ReplicaStorage;
  private readonly mutex = new Mutex();

  constructor(
    storage: KeyValueStorage,
    private readonly memberId: string,
    private readonly listener: StoreListener,
  ) {
    this.storage = new ReplicaStorage(storage);
  }

  /** Leaves the large types to `readDeferredTypes`. */
  async readInitialTypes(): Promise<void> {
    const state = await this.storage.readState();
    if (!state) {
      return;
    }
    const bucketCounts = Object.entries(state.bucketCounts) as [RecordType, number][];
    await Promise.all(
      bucketCounts.map(async ([type, bucketCount]) => {
        // No screen can render without the signed-in member.
        if (bucketCount > MAX_UNDEFERRED_BUCKET_COUNT && type !== 'member') {
          this.deferredBucketCounts.set(type, bucketCount);
        } else {
          this.addType(type, await this.storage.readBuckets(type, bucketCount));
        }
      }),
    );
    if (this.isDeferred('lead')) {
      this.leadPreview.setValue(await this.storage.readLeadPreview());
    }
    this.cachedDetailIds.setValue(state.cachedDetailIds);
    this.checkpoint.setValue(state.checkpoint);
  }

  /** With `onlyType`, leaves the others deferred. */
  readDeferredTypes(onlyType?: RecordType): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const [type, bucketCount] of this.deferredBucketCounts) {
        if (!onlyType || type === onlyType) {
          this.addType(type, await this.storage.readBuckets(type, bucketCount));
          this.deferredBucketCounts.delete(type);
        }
      }
    });
  }

  async parseLeads(): Promise<void> {
    await this.getBuckets('lead').parseInSlices();
    this.leadPreview.setValue(null);
  }

  hasDeferredTypes(): boolean {
    return this.deferredBucketCounts.size > 0;
  }

  isDeferred(type: RecordType): boolean {
    return this.deferredBucketCounts.has(type);
  }

  parseRecords(type: RecordType, key: string | null): void {
    this.getBuckets(type).parseBuckets(key);
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.getBuckets(type).getRecord(id);
  }

  /** With `jobId`, only the keys of that job's records. */
  listKeys(types: readonly RecordType[] = [...this.bucketsByType.keys()], jobId?: string): RecordKey[] {
    return types.flatMap(recordType =>
      this.getBuckets(recordType)
        .listRecords(jobId ?? null)
        .map(record => ({ recordType, recordId: record.id })),
    );
  }

  /** Whether a failed write has left the records in memory ahead of `checkpoint`. */
  hasUnsavedChanges(): boolean {
    return [...this.bucketsByType.values()].some(buckets => buckets.hasUnsavedBuckets());
  }

  applyChanges({ records, deleted = [], checkpoint, cachedDetailIds }: ReplicaChanges): Promise<void> {
    return this.mutex.runExclusive(async () => {
      // The stored state would omit their buckets, under a cursor that never delivers them again.
      if (this.hasDeferredTypes()) {
        throw new Error('applyChanges was called before readDeferredTypes had succeeded');
      }
      const changedKeys = [...deleted];
      deleted.forEach(({ recordType, recordId }) => this.getBuckets(recordType).deleteRecord(recordId));
      for (const recordType of Object.keys(records) as RecordType[]) {
        for (const record of records[recordType] ?? []) {
          this.getBuckets(recordType).putRecord(record);
          changedKeys.push({ recordType, recordId: record.id });
        }
      }
      if (changedKeys.length > 0) {
        this.listener.onChange(changedKeys);
      }
      if (cachedDetailIds) {
        this.cachedDetailIds.setValue(cachedDetailIds);
      }
      if (checkpoint && JSON.stringify(checkpoint) !== JSON.stringify(this.checkpoint.getValue())) {
        await this.saveChanges(checkpoint);
        this.checkpoint.setValue(checkpoint);
      } else if (cachedDetailIds || this.hasUnsavedChanges()) {
        await this.saveChanges(this.checkpoint.getValue());
      }
    });
  }

  private saveChanges(checkpoint: Checkpoint | null): Promise<void> {
    const state = { checkpoint, cachedDetailIds: this.cachedDetailIds.getValue() };
    const leads = this.getBuckets('lead');
    const leadPreview = leads.hasUnsavedBuckets()
      ? buildLeadPreview(leads.listRecords(null) as Lead[], this.memberId)
      : null;
    return this.storage.writeChanges(state, this.bucketsByType, leadPreview);
  }

  private addType(type: RecordType, storedBuckets: StoredBucket[]): RecordBuckets {
    const buckets = new RecordBuckets(storedBuckets, records => this.listener.onParse(type, records));
    this.bucketsByType.set(type, buckets);
    return buckets;
  }

  private getBuckets(type: RecordType): RecordBuckets {
    if (this.isDeferred(type)) {
      throw new DeferredTypeError(type);
    }
    return this.bucketsByType.get(type) ?? this.addType(type, []);
  }
}
