import type { KeyValueStorage } from '../../src/shared/ports';

const ANDROID_ROW_LIMIT_BYTES = 2 * 1024 * 1024;

export class MemoryStorage implements KeyValueStorage {
  readonly rows = new Map<string, string>();

  /** `beforeWrite` can throw, to simulate a full disk or a killed process. */
  constructor(private readonly beforeWrite: () => void = () => {}) {}

  async getAllKeys(): Promise<string[]> {
    return [...this.rows.keys()];
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.readRow(key)]));
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.beforeWrite();
    // The native stores hold UTF-8, which cannot represent half of a surrogate pair.
    Object.entries(entries).forEach(([key, value]) => this.rows.set(key, value.toWellFormed()));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.beforeWrite();
    keys.forEach(key => this.rows.delete(key));
  }

  async clear(): Promise<void> {
    this.beforeWrite();
    this.rows.clear();
  }

  private readRow(key: string): string | null {
    const value = this.rows.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > ANDROID_ROW_LIMIT_BYTES) {
      throw new Error(`row ${key} exceeds ${ANDROID_ROW_LIMIT_BYTES} bytes`);
    }
    return value;
  }
}
