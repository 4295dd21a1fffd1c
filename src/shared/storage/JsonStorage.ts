import type { KeyValueStorage } from '../ports';
import { throwStorageError } from './StorageError';

// Android cannot read a row over 2 MB, and one UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 400_000;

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

  async readValues(keyPrefix = ''): Promise<Map<string, Value>> {
    const rowKeys = (await this.storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));
    const rows = await this.storage.getMany(rowKeys);
    const values = new Map<string, Value>();
    for (const [key, firstRow] of Object.entries(rows)) {
      if (firstRow === null || key.includes('#')) {
        continue;
      }
      const chunkCount = parseInt(firstRow, 10);
      let json = firstRow.slice(firstRow.indexOf(':') + 1);
      for (let index = 1; index < chunkCount; index++) {
        json += rows[`${key}#${index}`];
      }
      values.set(key, JSON.parse(json));
    }
    return values;
  }

  async readValue(key: string): Promise<Value | undefined> {
    return (await this.readValues(key)).get(key);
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
}
