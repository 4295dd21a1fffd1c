import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { buildNote, buildQuote, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import { RecordStore } from '../RecordStore';

async function openStore(storage: MemoryStorage) {
  const store = new RecordStore(storage, CURRENT_MEMBER_ID, { onParse() {}, onChange() {} });
  await store.readInitialTypes();
  return store;
}

test('a write does not drop the types that have not been read', async () => {
  const storage = new MemoryStorage();
  const notes = Array.from({ length: 700 }, () => buildNote());
  const checkpoint = { kind: 'portal' as const, etag: '1' };
  await (await openStore(storage)).applyChanges({ records: { note: notes }, checkpoint });
  const partlyReadStore = await openStore(storage);

  await partlyReadStore.applyChanges({ records: { quote: [buildQuote()] } }).catch(() => {});

  const store = await openStore(storage);
  await store.readDeferredTypes();
  expect(store.listKeys(['note'])).toHaveLength(700);
});
