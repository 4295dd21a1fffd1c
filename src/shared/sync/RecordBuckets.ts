import type { RecordOf, RecordType } from '../domain/records';

export type AnyRecord = RecordOf<RecordType>;

/** A read by one of these fields parses only the buckets that hold its value. */
const KEY_FIELDS: readonly PropertyKey[] = ['id', 'jobId', 'leadId', 'stageId'];
const TARGET_WEIGHT = 100;
// A bucket may exceed the target to keep the records of one job together.
const MAX_WEIGHT = 200;
const LINE_ITEM_WEIGHT = 0.25;
const BUCKETS_PER_SLICE = 10;

/** Stored beside a bucket's records, and about a tenth of their size. */
export interface BucketIndex {
  weight: number;
  keys: string[];
}

export interface StoredBucket {
  indexJson: string;
  recordsJson: string;
}

interface Bucket {
  number: number;
  weight: number;
  /** JSON until the first read of one of its records. */
  records: string | Map<string, AnyRecord>;
}

export function isKeyField(field: PropertyKey): boolean {
  return KEY_FIELDS.includes(field);
}

function listKeys(record: object): string[] {
  return KEY_FIELDS.map(field => Reflect.get(record, field)).filter(Boolean);
}

function calculateWeight(record: AnyRecord | undefined): number {
  if (!record) {
    return 0;
  }
  return 1 + LINE_ITEM_WEIGHT * ('items' in record ? (record.items?.length ?? 0) : 0);
}

/** The records of one type, in buckets that are parsed when first read and stored again when changed. */
export class RecordBuckets {
  private readonly buckets: Bucket[];
  private readonly unparsedBuckets: Set<Bucket>;
  private readonly unsavedBuckets = new Set<Bucket>();
  private readonly bucketsByKey = new Map<string, readonly Bucket[]>();
  private unparsedIndexes: { bucket: Bucket; indexJson: string }[];

  /** The position of a bucket in `storedBuckets` is its number. */
  constructor(
    storedBuckets: readonly StoredBucket[],
    private readonly onParse: (records: AnyRecord[]) => void,
  ) {
    this.unparsedIndexes = storedBuckets.map(({ indexJson, recordsJson }, number) => ({
      bucket: {
        number,
        weight: 0,
        records: recordsJson,
      },
      indexJson,
    }));
    this.buckets = this.unparsedIndexes.map(({ bucket }) => bucket);
    this.unparsedBuckets = new Set(this.buckets);
  }

  /** Parses the buckets that hold `key`, or all of them if it is null. */
  parseBuckets(key: string | null): void {
    if (this.unparsedBuckets.size > 0) {
      for (const bucket of key === null ? this.buckets : this.findBuckets(key)) {
        this.parseBucket(bucket);
      }
    }
  }

  /** Parses every bucket, leaving the JavaScript thread free for input between slices. */
  async parseInSlices(): Promise<void> {
    while (this.unparsedBuckets.size > 0) {
      await new Promise<void>(resolve => setTimeout(resolve));
      [...this.unparsedBuckets].slice(0, BUCKETS_PER_SLICE).forEach(bucket => this.parseBucket(bucket));
    }
  }

  getRecord(id: string): AnyRecord | undefined {
    const bucket = this.findRecordBucket(id);
    return bucket && this.parseBucket(bucket).get(id);
  }

  /** The records that have `key` in a key field, or all of them if it is null. */
  listRecords(key: string | null): AnyRecord[] {
    const buckets = key === null ? this.buckets : this.findBuckets(key);
    const records = buckets.flatMap(bucket => [...this.parseBucket(bucket).values()]);
    return key === null ? records : records.filter(record => listKeys(record).includes(key));
  }

  putRecord(record: AnyRecord): void {
    const bucket = this.findRecordBucket(record.id) ?? this.selectBucket(record);
    const records = this.parseBucket(bucket);
    bucket.weight += calculateWeight(record) - calculateWeight(records.get(record.id));
    records.set(record.id, record);
    this.addKeys(bucket, listKeys(record));
    this.unsavedBuckets.add(bucket);
  }

  deleteRecord(id: string): void {
    const bucket = this.findRecordBucket(id);
    if (bucket) {
      const records = this.parseBucket(bucket);
      bucket.weight -= calculateWeight(records.get(id));
      records.delete(id);
      this.unsavedBuckets.add(bucket);
    }
  }

  countBuckets(): number {
    return this.buckets.length;
  }

  hasUnsavedBuckets(): boolean {
    return this.unsavedBuckets.size > 0;
  }

  listUnsavedBuckets(): { number: number; index: BucketIndex; records: AnyRecord[] }[] {
    return [...this.unsavedBuckets].map(bucket => {
      const records = [...this.parseBucket(bucket).values()];
      const keys = [...new Set(records.flatMap(listKeys))];
      return { number: bucket.number, index: { weight: bucket.weight, keys }, records };
    });
  }

  markSaved(): void {
    this.unsavedBuckets.clear();
  }

  private parseBucket(bucket: Bucket): Map<string, AnyRecord> {
    if (typeof bucket.records === 'string') {
      const records: AnyRecord[] = JSON.parse(bucket.records);
      bucket.records = new Map(records.map(record => [record.id, record]));
      this.unparsedBuckets.delete(bucket);
      this.onParse(records);
    }
    return bucket.records;
  }

  /** May include a bucket that no longer holds `key`. */
  private findBuckets(key: string): readonly Bucket[] {
    if (this.unparsedIndexes.length > 0) {
      this.parseIndexes();
    }
    return this.bucketsByKey.get(key) ?? [];
  }

  private findRecordBucket(id: string): Bucket | undefined {
    return this.findBuckets(id).find(bucket => this.parseBucket(bucket).has(id));
  }

  private parseIndexes(): void {
    for (const { bucket, indexJson } of this.unparsedIndexes) {
      const { weight, keys }: BucketIndex = JSON.parse(indexJson);
      bucket.weight = weight;
      this.addKeys(bucket, keys);
    }
    this.unparsedIndexes = [];
  }

  private addKeys(bucket: Bucket, keys: readonly string[]): void {
    // Most keys are in one bucket, and share this array.
    const onlyBucket = [bucket];
    for (const key of keys) {
      const buckets = this.bucketsByKey.get(key);
      if (!buckets) {
        this.bucketsByKey.set(key, onlyBucket);
      } else if (!buckets.includes(bucket)) {
        this.bucketsByKey.set(key, [...buckets, bucket]);
      }
    }
  }

  private selectBucket(record: AnyRecord): Bucket {
    const jobBuckets = 'jobId' in record && record.jobId ? this.findBuckets(record.jobId) : [];
    return (
      jobBuckets.find(bucket => bucket.weight < MAX_WEIGHT) ??
      this.buckets.filter(bucket => bucket.weight < TARGET_WEIGHT).at(-1) ??
      this.addBucket()
    );
  }

  private addBucket(): Bucket {
    const bucket = { number: this.buckets.length, weight: 0, records: new Map() };
    this.buckets.push(bucket);
    return bucket;
  }
}
