import type { RecordKey, RecordType } from '../domain/records';
import { replacePreviewLeads } from './leadPreview';
import type { AnyRecord } from './RecordBuckets';
import { DeferredTypeError, type RecordStore } from './RecordStore';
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

  /** Applies the mutations at start-up, and reads only the deferred types that they need. */
  async buildInitialRecords(memberId: string): Promise<void> {
    for (let type = this.findMissingType(); type; type = this.findMissingType()) {
      await this.store.readDeferredTypes(type);
    }
    this.updateLeadPreview(memberId);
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

  /** Applies the mutations, and returns the deferred type that stopped them, if one did. */
  private findMissingType(): RecordType | null {
    try {
      this.rebuildRecords([]);
      return null;
    } catch (error) {
      if (error instanceof DeferredTypeError) {
        return error.recordType;
      }
      throw error;
    }
  }

  private updateLeadPreview(memberId: string): void {
    const preview = this.store.leadPreview.getValue();
    if (preview) {
      const leadKeys = this.writtenKeys.filter(key => key.recordType === 'lead');
      const ids = [...new Set(leadKeys.map(key => key.recordId))];
      const storedLeads = ids.flatMap(id => this.store.getRecord('lead', id) ?? []);
      const mutatedLeads = ids.flatMap(id => this.tables.getRecord('lead', id) ?? []);
      this.store.leadPreview.setValue(replacePreviewLeads(preview, storedLeads, mutatedLeads, memberId));
    }
  }
}
