import type { RecordKey, RecordOf, RecordType } from '../domain/records';
import { isKeyField } from './RecordBuckets';
import { RecordTable } from './RecordTable';

/** Lists have no defined order. */
export type RecordReader = Pick<RecordTables, 'getRecord' | 'listRecords' | 'listRecordsBy'>;
export type RecordEditor = RecordReader &
  Pick<RecordTables, 'insertRecord' | 'updateRecord' | 'deleteRecord'>;

/** In-memory records of every type. */
export class RecordTables {
  private readonly tables = new Map<RecordType, unknown>();

  /** `beforeRead` may call `loadRecords`. Its `key` is null if the read needs every record of `type`. */
  constructor(
    private readonly onWrite: (key: RecordKey) => void,
    private readonly beforeRead: (type: RecordType, key: string | null) => void = () => {},
  ) {}

  getRecord<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    this.beforeRead(type, id);
    return this.getTable(type).getRecord(id);
  }

  listRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
    this.beforeRead(type, null);
    return this.getTable(type).listRecords();
  }

  listRecordsBy<Type extends RecordType, Field extends keyof RecordOf<Type>>(
    type: Type,
    field: Field,
    value: RecordOf<Type>[Field] | undefined,
  ): readonly RecordOf<Type>[] {
    // No record has an undefined field.
    if (value !== undefined) {
      this.beforeRead(type, isKeyField(field) && typeof value === 'string' ? value : null);
    }
    return this.getTable(type).listRecordsBy(field, value);
  }

  /** Keeps an existing record: it is the server's copy of a create whose response was lost. */
  insertRecord<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    if (!this.getRecord(type, record.id)) {
      this.setRecord(type, record.id, record);
    }
  }

  /** Skips a missing record, which someone else has deleted. An unchanged one keeps its reference. */
  updateRecord<Type extends RecordType>(type: Type, id: string, changes: Partial<RecordOf<Type>>): void {
    const record = this.getRecord(type, id);
    const fields = Object.keys(changes) as (keyof RecordOf<Type>)[];
    if (record && fields.some(field => changes[field] !== record[field])) {
      this.setRecord(type, id, { ...record, ...changes });
    }
  }

  deleteRecord(type: RecordType, id: string): void {
    this.beforeRead(type, id);
    this.setRecord(type, id, undefined);
  }

  /** Adds records without reporting them as writes. */
  loadRecords<Type extends RecordType>(type: Type, records: readonly RecordOf<Type>[]): void {
    const table = this.getTable(type);
    records.forEach(record => table.setRecord(record.id, record));
  }

  setRecord<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    this.getTable(type).setRecord(id, record);
    this.onWrite({ recordType: type, recordId: id });
  }

  private getTable<Type extends RecordType>(type: Type): RecordTable<RecordOf<Type>> {
    const table = this.tables.get(type) ?? new RecordTable();
    this.tables.set(type, table);
    return table as RecordTable<RecordOf<Type>>;
  }
}
