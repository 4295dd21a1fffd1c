import type { KeyValueStorage } from '../ports';
import { throwStorageError } from './StorageError';

// Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 400_000;
// Below SQLite's limit of 999 parameters, and small enough not to stall the JavaScript thread.
const MAX_KEYS_PER_READ = 200;

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const lastIndex = start + MAX_CHUNK_LENGTH - 1;
    // A surrogate pair that is split across two rows does not survive encoding as UTF-8.
    const end = (text.codePointAt(lastIndex) ?? 0) > 0xffff ? lastIndex : lastIndex + 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * JSON values of any size. The row `key` holds `<chunk count>:<first chunk>`, and the rows
 * `key#1`, `key#2`, ... hold the rest.
 */
export class JsonStorage<Value> {
  constructor(private readonly storage: KeyValueStorage) {}

  async readValues(): Promise<Map<string, Value>> {
    const keys = (await this.storage.getAllKeys()).filter(key => !key.includes('#'));
    return new Map([...(await this.readTexts(keys))].map(([key, json]) => [key, JSON.parse(json)]));
  }

  async readValue(key: string): Promise<Value | undefined> {
    const json = (await this.readTexts([key])).get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  /** Returns the unparsed JSON of each key that exists. */
  async readTexts(keys: readonly string[]): Promise<Map<string, string>> {
    const texts = new Map<string, string>();
    for (let start = 0; start < keys.length; start += MAX_KEYS_PER_READ) {
      const rows = await this.storage.getMany(keys.slice(start, start + MAX_KEYS_PER_READ));
      for (const [key, firstRow] of Object.entries(rows)) {
        if (firstRow !== null) {
          const chunkCount = parseInt(firstRow, 10);
          const laterChunks = chunkCount > 1 ? await this.readLaterChunks(key, chunkCount) : '';
          texts.set(key, firstRow.slice(firstRow.indexOf(':') + 1) + laterChunks);
        }
      }
    }
    return texts;
  }

  /** Writes every value or none. */
  async writeValues(values: Iterable<readonly [string, Value]>): Promise<void> {
    const rows: Record<string, string> = {};
    for (const [key, value] of values) {
      const chunks = splitIntoChunks(JSON.stringify(value));
      chunks.forEach((chunk, index) => {
        rows[index === 0 ? key : `${key}#${index}`] = index === 0 ? `${chunks.length}:${chunk}` : chunk;
      });
    }
    await this.storage.setMany(rows).catch(throwStorageError);
  }

  async deleteValues(keys: readonly string[]): Promise<void> {
    const keySet = new Set(keys);
    const rowKeys = await this.storage.getAllKeys();
    await this.storage
      .removeMany(rowKeys.filter(rowKey => keySet.has(rowKey.replace(/#\d+$/, ''))))
      .catch(throwStorageError);
  }

  private async readLaterChunks(key: string, chunkCount: number): Promise<string> {
    const rowKeys = Array.from({ length: chunkCount - 1 }, (_, index) => `${key}#${index + 1}`);
    const rows = await this.storage.getMany(rowKeys);
    return rowKeys.map(rowKey => rows[rowKey]).join('');
  }
}
