import { MemoryStorage } from '../../../../dev/fakes/MemoryStorage';
import { JsonStorage } from '../JsonStorage';

const OVERSIZED_TEXT = '住'.repeat(1_000_000);

test.each([
  ['over the Android row limit', OVERSIZED_TEXT],
  ['with a surrogate pair at a chunk boundary', '🏠'.repeat(300_000)],
])('reads back a value %s', async (_name, text) => {
  const storage = new JsonStorage<string>(new MemoryStorage());

  await storage.writeValues([['key', text]]);

  expect((await storage.readValue('key')) === text).toBe(true);
});

test('ignores the chunks of a longer previous value', async () => {
  const storage = new JsonStorage<string>(new MemoryStorage());
  await storage.writeValues([['key', OVERSIZED_TEXT]]);

  await storage.writeValues([['key', 'short']]);

  expect(await storage.readValue('key')).toBe('short');
});

test('deletes every chunk of a value', async () => {
  const memoryStorage = new MemoryStorage();
  const storage = new JsonStorage<string>(memoryStorage);
  await storage.writeValues([['key', OVERSIZED_TEXT]]);

  await storage.deleteValues(['key']);

  expect(memoryStorage.rows.size).toBe(0);
});
