import type { RecordKey, RecordType } from '../domain/records';
import type { AnyRecord } from './RecordBuckets';
import type { RecordStore } from './RecordStore';
import { type RecordEditor, type RecordReader, RecordTables } from './RecordTables';

/** What screens read: the replica with the queued mutations applied on top. */
export class LocalView {
  private writtenKeys: RecordKey[] = [];
  private readonly tables = new RecordTables(
    key => this.writtenKeys.push(key),
    (type, key) => this.store.parseRecords(type, key),
  );
  readonly records: RecordReader = this.tables;

  constructor(
    private readonly store: RecordStore,
    private readonly applyMutations: (records: RecordEditor) => void,
  ) {}

  /** A mutation reads a record before it writes it, so none of these has been mutated. */
  addParsedRecords(type: RecordType, records: readonly AnyRecord[]): void {
    this.tables.loadRecords(type, records);
  }

  /**
   * Copies `changedKeys` and every mutated record from the replica, then applies the mutations again.
   * Returns the types whose records may have changed.
   */
  rebuildRecords(changedKeys: readonly RecordKey[]): Set<RecordType> {
    const staleKeys = [...this.writtenKeys, ...changedKeys];
    for (const { recordType, recordId } of staleKeys) {
      this.tables.setRecord(recordType, recordId, this.store.getRecord(recordType, recordId));
    }
    this.writtenKeys = [];
    this.applyMutations(this.tables);
    return new Set([...staleKeys, ...this.writtenKeys].map(key => key.recordType));
  }
}
