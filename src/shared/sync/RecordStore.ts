import type { RecordKey, RecordOf, RecordSet, RecordType, Role } from '../domain/records';
import { generateId } from '../lib/generateId';
import { Mutex } from '../lib/Mutex';
import { Observable } from '../lib/Observable';
import type { KeyValueStorage } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';

/** Increase it when a record schema changes: phones then discard the replica and keep the queue. */
const STORAGE_VERSION = 2;
const CHECKPOINT_KEY = `v${STORAGE_VERSION}/checkpoint`;
const BUCKET_KEY_PREFIX = `v${STORAGE_VERSION}/bucket/`;
const DEFAULT_BUCKET_CAPACITY = 200;
// A quote carries its items, so it is about 50 times the size of another record.
const BUCKET_CAPACITIES: Partial<Record<RecordType, number>> = { quote: 10 };

/** Where the next pull resumes. */
export type Checkpoint =
  | { kind: 'staff'; epoch: string; role: Role; cursor: number; latestCursor: number }
  | { kind: 'portal'; etag: string };

type AnyRecord = RecordOf<RecordType>;

interface StoredBucket {
  type: RecordType;
  records: AnyRecord[];
}

interface Bucket {
  storageKey: string;
  type: RecordType;
  records: Map<string, AnyRecord>;
}

/** The server's copy of each record, persisted in buckets so that a change rewrites one bucket. */
export class RecordStore {
  /** Null until the first pull is stored. */
  readonly checkpoint = new Observable<Checkpoint | null>(null);
  private readonly bucketsByRecord = new Map<RecordType, Map<string, Bucket>>();
  private readonly newestBuckets = new Map<RecordType, Bucket>();
  private readonly unsavedBuckets = new Set<Bucket>();
  private readonly mutex = new Mutex();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onChange: (changedKeys: RecordKey[]) => void,
  ) {}

  async loadRecords(): Promise<void> {
    const checkpoint = await new JsonStorage<Checkpoint | null>(this.storage).readValue(CHECKPOINT_KEY);
    if (!checkpoint) {
      // Whatever is stored belongs to another storage version or to an interrupted first pull.
      await this.storage.clear();
      return;
    }
    const storedBuckets = await new JsonStorage<StoredBucket>(this.storage).readValues(BUCKET_KEY_PREFIX);
    for (const [storageKey, { type, records }] of storedBuckets) {
      const bucket = { storageKey, type, records: new Map(records.map(record => [record.id, record])) };
      records.forEach(record => this.getBucketsById(type).set(record.id, bucket));
      if (!isBucketFull(bucket)) {
        this.newestBuckets.set(type, bucket);
      }
    }
    this.onChange(this.listKeys());
    this.checkpoint.setValue(checkpoint);
  }

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.getBucketsById(type).get(id)?.records.get(id);
  }

  /** Whether a failed write has left the records in memory ahead of `checkpoint`. */
  hasUnsavedChanges(): boolean {
    return this.unsavedBuckets.size > 0;
  }

  listKeys(): RecordKey[] {
    return [...this.bucketsByRecord].flatMap(([recordType, bucketsById]) =>
      [...bucketsById.keys()].map(recordId => ({ recordType, recordId })),
    );
  }

  applyChanges(
    records: RecordSet,
    deletedKeys: readonly RecordKey[],
    checkpoint?: Checkpoint,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const changedKeys = [...deletedKeys];
      deletedKeys.forEach(key => this.deleteRecord(key));
      for (const recordType of Object.keys(records) as RecordType[]) {
        for (const record of records[recordType] ?? []) {
          this.putRecord(recordType, record);
          changedKeys.push({ recordType, recordId: record.id });
        }
      }
      if (changedKeys.length > 0) {
        this.onChange(changedKeys);
      }
      if (checkpoint && JSON.stringify(checkpoint) !== JSON.stringify(this.checkpoint.getValue())) {
        await this.saveChanges(checkpoint);
        this.checkpoint.setValue(checkpoint);
      } else if (this.hasUnsavedChanges()) {
        await this.saveChanges(this.checkpoint.getValue());
      }
    });
  }

  /** One atomic write: newer records under an older ETag would survive a 304 if the change were undone. */
  private async saveChanges(checkpoint: Checkpoint | null): Promise<void> {
    const values = new Map<string, StoredBucket | Checkpoint | null>([[CHECKPOINT_KEY, checkpoint]]);
    for (const { storageKey, type, records } of this.unsavedBuckets) {
      values.set(storageKey, { type, records: [...records.values()] });
    }
    await new JsonStorage(this.storage).writeValues(values);
    this.unsavedBuckets.clear();
  }

  private putRecord(type: RecordType, record: AnyRecord): void {
    const bucketsById = this.getBucketsById(type);
    const bucket = bucketsById.get(record.id) ?? this.getBucketWithSpace(type);
    bucket.records.set(record.id, record);
    bucketsById.set(record.id, bucket);
    this.unsavedBuckets.add(bucket);
  }

  private deleteRecord({ recordType, recordId }: RecordKey): void {
    const bucketsById = this.getBucketsById(recordType);
    const bucket = bucketsById.get(recordId);
    if (bucket) {
      bucket.records.delete(recordId);
      bucketsById.delete(recordId);
      this.unsavedBuckets.add(bucket);
    }
  }

  private getBucketWithSpace(type: RecordType): Bucket {
    let bucket = this.newestBuckets.get(type);
    if (!bucket || isBucketFull(bucket)) {
      bucket = { storageKey: `${BUCKET_KEY_PREFIX}${type}/${generateId()}`, type, records: new Map() };
      this.newestBuckets.set(type, bucket);
    }
    return bucket;
  }

  private getBucketsById(type: RecordType): Map<string, Bucket> {
    const bucketsById = this.bucketsByRecord.get(type) ?? new Map<string, Bucket>();
    this.bucketsByRecord.set(type, bucketsById);
    return bucketsById;
  }
}

function isBucketFull(bucket: Bucket): boolean {
  return bucket.records.size >= (BUCKET_CAPACITIES[bucket.type] ?? DEFAULT_BUCKET_CAPACITY);
}
