/** Records by id. `listRecords` returns the same array until the group changes. */
class RecordGroup<Row> {
  private readonly recordsById = new Map<string, Row>();
  private cachedList: readonly Row[] | null = null;

  getRecord(id: string): Row | undefined {
    return this.recordsById.get(id);
  }

  listRecords(): readonly Row[] {
    this.cachedList ??= [...this.recordsById.values()];
    return this.cachedList;
  }

  setRecord(id: string, record: Row | undefined): void {
    if (record) {
      this.recordsById.set(id, record);
    } else {
      this.recordsById.delete(id);
    }
    this.cachedList = null;
  }
}

type Index<Row> = Map<unknown, RecordGroup<Row>>;

function getOrCreateGroup<Row>(index: Index<Row>, value: unknown): RecordGroup<Row> {
  const group = index.get(value) ?? new RecordGroup();
  index.set(value, group);
  return group;
}

/** The records of one type. A field's index is built on first use and then kept up to date. */
export class RecordTable<Row extends { id: string }> {
  private readonly allRecords = new RecordGroup<Row>();
  private readonly indexes = new Map<keyof Row, Index<Row>>();

  getRecord(id: string): Row | undefined {
    return this.allRecords.getRecord(id);
  }

  listRecords(): readonly Row[] {
    return this.allRecords.listRecords();
  }

  listRecordsBy(field: keyof Row, value: unknown): readonly Row[] {
    let index = this.indexes.get(field);
    if (!index) {
      index = new Map();
      for (const record of this.listRecords()) {
        getOrCreateGroup(index, record[field]).setRecord(record.id, record);
      }
      this.indexes.set(field, index);
    }
    return getOrCreateGroup(index, value).listRecords();
  }

  /** An undefined `record` deletes `id`. */
  setRecord(id: string, record: Row | undefined): void {
    const previousRecord = this.getRecord(id);
    this.allRecords.setRecord(id, record);
    for (const [field, index] of this.indexes) {
      if (previousRecord && previousRecord[field] !== record?.[field]) {
        getOrCreateGroup(index, previousRecord[field]).setRecord(id, undefined);
      }
      if (record) {
        getOrCreateGroup(index, record[field]).setRecord(id, record);
      }
    }
  }
}
