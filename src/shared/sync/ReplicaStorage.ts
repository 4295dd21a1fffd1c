import type { Schemas } from '../api';
import type { RecordType, Role } from '../domain/records';
import type { KeyValueStorage } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';
import type { LeadPreview } from './leadPreview';
import type { RecordBuckets, StoredBucket } from './RecordBuckets';

/** Increase it when a record schema changes: phones then discard the replica and keep the queue. */
const STORAGE_VERSION = 2;
const STATE_KEY = `v${STORAGE_VERSION}/state`;
const LEAD_PREVIEW_KEY = `v${STORAGE_VERSION}/leadPreview`;

/** Where the next pull resumes. */
export type Checkpoint =
  | ({ kind: 'staff'; role: Role } & Pick<
      Schemas['SyncPage'],
      'epoch' | 'cursor' | 'latestCursor' | 'snapshot'
    >)
  | { kind: 'portal'; etag: string };

export interface ReplicaState {
  checkpoint: Checkpoint | null;
  /** The jobs and quotes whose detail was loaded on demand. */
  cachedDetailIds: string[];
  bucketCounts: Partial<Record<RecordType, number>>;
}

function buildKey(type: RecordType, bucketNumber: number, part: 'index' | 'records'): string {
  return `v${STORAGE_VERSION}/${type}/${bucketNumber}/${part}`;
}

/** The replica's rows: its state, the lead preview, and two for each bucket. */
export class ReplicaStorage {
  private readonly jsonStorage: JsonStorage<unknown>;

  constructor(private readonly storage: KeyValueStorage) {
    this.jsonStorage = new JsonStorage(storage);
  }

  /** Returns null, and empties the storage, unless it holds a replica of this version. */
  async readState(): Promise<ReplicaState | null> {
    const state = (await this.jsonStorage.readValue(STATE_KEY)) as ReplicaState | undefined;
    if (state?.checkpoint) {
      return state;
    }
    await this.storage.clear();
    return null;
  }

  async readLeadPreview(): Promise<LeadPreview | null> {
    return ((await this.jsonStorage.readValue(LEAD_PREVIEW_KEY)) as LeadPreview | undefined) ?? null;
  }

  async readBuckets(type: RecordType, bucketCount: number): Promise<StoredBucket[]> {
    const keyPairs = Array.from({ length: bucketCount }, (_, number) => ({
      indexKey: buildKey(type, number, 'index'),
      recordsKey: buildKey(type, number, 'records'),
    }));
    const texts = await this.jsonStorage.readTexts(keyPairs.flatMap(Object.values));
    return keyPairs.map(({ indexKey, recordsKey }) => {
      const indexJson = texts.get(indexKey);
      const recordsJson = texts.get(recordsKey);
      if (indexJson === undefined || recordsJson === undefined) {
        throw new Error(`the replica lacks key=${indexKey} or key=${recordsKey}`);
      }
      return { indexJson, recordsJson };
    });
  }

  /** One atomic write: newer records under an older ETag would survive a 304 if the change were undone. */
  async writeChanges(
    state: Omit<ReplicaState, 'bucketCounts'>,
    bucketsByType: ReadonlyMap<RecordType, RecordBuckets>,
    changedLeadPreview: LeadPreview | null,
  ): Promise<void> {
    const bucketCounts: ReplicaState['bucketCounts'] = {};
    const values = new Map<string, unknown>();
    for (const [type, buckets] of bucketsByType) {
      bucketCounts[type] = buckets.countBuckets();
      for (const { number, index, records } of buckets.listUnsavedBuckets()) {
        values.set(buildKey(type, number, 'index'), index);
        values.set(buildKey(type, number, 'records'), records);
      }
    }
    if (changedLeadPreview) {
      values.set(LEAD_PREVIEW_KEY, changedLeadPreview);
    }
    await this.jsonStorage.writeValues(values.set(STATE_KEY, { ...state, bucketCounts }));
    bucketsByType.forEach(buckets => buckets.markSaved());
  }
}
