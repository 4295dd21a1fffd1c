import { type ApiClient, buildRequest, type Schemas } from '../api';
import type { RecordKey, RecordSet } from '../domain/records';
import type { Checkpoint, RecordStore } from './RecordStore';

type SyncPage = Schemas['SyncPage'];

/** Applying `records` with these deletions replaces the whole replica, with no empty state in between. */
function listKeysMissingFrom(records: RecordSet, store: RecordStore): RecordKey[] {
  const presentIds = new Set(Object.values(records).flatMap(list => list.map(record => record.id)));
  return store.listKeys().filter(key => !presentIds.has(key.recordId));
}

function toCheckpoint({ epoch, role, cursor, latestCursor }: SyncPage): Checkpoint {
  return { kind: 'staff', epoch, role, cursor, latestCursor };
}

function fetchSyncPage(api: ApiClient, cursor: number): Promise<SyncPage> {
  return api.sendRequest(buildRequest('get', '/sync', { query: { cursor } }));
}

async function pullNextPage(api: ApiClient, store: RecordStore): Promise<SyncPage> {
  const checkpoint = store.checkpoint.getValue();
  if (checkpoint?.kind === 'staff') {
    const page = await fetchSyncPage(api, checkpoint.cursor);
    const isCursorValid = page.epoch === checkpoint.epoch && page.latestCursor >= checkpoint.cursor;
    if (isCursorValid && page.role === checkpoint.role) {
      await store.applyChanges(page.records, page.deleted, toCheckpoint(page));
      return page;
    }
  }
  const firstPage = await fetchSyncPage(api, 0);
  await store.applyChanges(
    firstPage.records,
    listKeysMissingFrom(firstPage.records, store),
    toCheckpoint(firstPage),
  );
  return firstPage;
}

/** Calls `onProgress` after each page but the last. */
export async function pullStaffRecords(
  api: ApiClient,
  store: RecordStore,
  onProgress: () => void,
): Promise<void> {
  let page = await pullNextPage(api, store);
  while (page.cursor < page.latestCursor) {
    onProgress();
    page = await pullNextPage(api, store);
  }
}

export async function pullPortalRecords(api: ApiClient, store: RecordStore): Promise<void> {
  const checkpoint = store.checkpoint.getValue();
  const isEtagCurrent = checkpoint?.kind === 'portal' && !store.hasUnsavedChanges();
  const headers = isEtagCurrent ? { 'If-None-Match': checkpoint.etag } : undefined;
  const response = await api.fetchResponse(buildRequest('get', '/portal', {}), { headers });
  if (response.status !== 304) {
    const etag = String(response.headers.etag);
    await store.applyChanges(response.data, listKeysMissingFrom(response.data, store), {
      kind: 'portal',
      etag,
    });
  }
}
