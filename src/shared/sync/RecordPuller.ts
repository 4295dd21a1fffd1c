import { type ApiClient, buildRequest, type Schemas, type SyncQuery } from '../api';
import type { RecordSet } from '../domain/records';
import { Mutex } from '../lib/Mutex';
import type { RecordStore } from './RecordStore';
import type { Checkpoint } from './ReplicaStorage';
import { applyWorkingSetRules, hasMissingItems } from './workingSet';

type SyncPage = Schemas['SyncPage'];
type StaffCheckpoint = Extract<Checkpoint, { kind: 'staff' }>;

function toCheckpoint({ epoch, role, cursor, latestCursor, snapshot }: SyncPage): Checkpoint {
  return { kind: 'staff', epoch, role, cursor, latestCursor, snapshot };
}

/** Fetches records from the server into the replica. */
export class RecordPuller {
  // Responses are stored in the order that the server built them, so that none overwrites a newer one.
  private readonly mutex = new Mutex();

  constructor(
    private readonly api: ApiClient,
    private readonly store: RecordStore,
  ) {}

  /** Calls `onProgress` after each page but the last. */
  async pullStaffRecords(onProgress: () => void): Promise<void> {
    let page = await this.pullStaffPage();
    while (page.snapshot || page.cursor < page.latestCursor) {
      onProgress();
      page = await this.pullStaffPage();
    }
  }

  pullStaffPage(): Promise<SyncPage> {
    return this.mutex.runExclusive(() => this.pullNextPage());
  }

  async pullPortalRecords(): Promise<void> {
    const checkpoint = this.store.checkpoint.getValue();
    const isEtagCurrent = checkpoint?.kind === 'portal' && !this.store.hasUnsavedChanges();
    const headers = isEtagCurrent ? { 'If-None-Match': checkpoint.etag } : undefined;
    const response = await this.api.fetchResponse(buildRequest('get', '/portal', {}), { headers });
    if (response.status !== 304) {
      await this.replaceRecords(response.data, { kind: 'portal', etag: String(response.headers.etag) });
    }
  }

  /** Caches the detail of the job or quote `id`, which later pulls then keep up to date. */
  pullDetail(id: string, fetchRecords: (api: ApiClient) => Promise<RecordSet>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const records = await fetchRecords(this.api);
      // A job's detail includes the items of its quote.
      const quoteIds = records.quote?.map(quote => quote.id) ?? [];
      const cachedDetailIds = [...new Set([...this.store.cachedDetailIds.getValue(), id, ...quoteIds])];
      await this.store.applyChanges({ records, cachedDetailIds });
    });
  }

  private async pullNextPage(): Promise<SyncPage> {
    const checkpoint = this.store.checkpoint.getValue();
    if (checkpoint?.kind === 'staff') {
      const page = await this.fetchNextPage(checkpoint);
      const isCursorValid = page.epoch === checkpoint.epoch && page.latestCursor >= checkpoint.cursor;
      if (isCursorValid && page.role === checkpoint.role) {
        const changes = { records: page.records, deleted: page.deleted, checkpoint: toCheckpoint(page) };
        await this.store.applyChanges(applyWorkingSetRules(this.store, changes));
        return page;
      }
    }
    const firstPage = await this.fetchPage({ cursor: 0, snapshot: 'start' });
    await this.replaceRecords(firstPage.records, toCheckpoint(firstPage));
    return firstPage;
  }

  private async fetchNextPage({ cursor, latestCursor, snapshot }: StaffCheckpoint): Promise<SyncPage> {
    // Between pages, the cursor can be past a change to a quote's items that was never delivered.
    if (snapshot || cursor < latestCursor) {
      return this.fetchPage({ cursor, snapshot: snapshot?.position });
    }
    const page = await this.fetchPage({ cursor, omitUnchangedItems: true });
    return hasMissingItems(this.store, page.records) ? this.fetchPage({ cursor }) : page;
  }

  private fetchPage(query: SyncQuery): Promise<SyncPage> {
    return this.api.sendRequest(
      buildRequest('get', '/sync', { query: { ...query, includeClosedJobs: true } }),
    );
  }

  /** One change, so that there is no empty state in between. */
  private replaceRecords(records: RecordSet, checkpoint: Checkpoint): Promise<void> {
    // Records of two types can share an id, as a job and its claim schedule do.
    const presentKeys = new Set(
      Object.entries(records).flatMap(([type, list]) => list.map(record => `${type}/${record.id}`)),
    );
    const deleted = this.store
      .listKeys()
      .filter(key => !presentKeys.has(`${key.recordType}/${key.recordId}`));
    return this.store.applyChanges({ records, deleted, checkpoint, cachedDetailIds: [] });
  }
}
