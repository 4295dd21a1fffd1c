import { Mutex } from '../lib/Mutex';
import type { KeyValueStorage } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';

/** The values of forms that are being typed, kept so that they survive the app being killed. */
export class DraftStore {
  private drafts = new Map<string, unknown>();
  private readonly storage: JsonStorage<unknown>;
  private readonly mutex = new Mutex();

  constructor(storage: KeyValueStorage) {
    this.storage = new JsonStorage(storage);
  }

  async loadDrafts(): Promise<void> {
    this.drafts = await this.storage.readValues();
  }

  getDraft(key: string): unknown {
    return this.drafts.get(key);
  }

  listDrafts(): unknown[] {
    return [...this.drafts.values()];
  }

  saveDraft(key: string, values: unknown): void {
    this.drafts.set(key, values);
    this.persistInBackground(async () => {
      // A newer keystroke has queued its own write.
      if (this.drafts.get(key) === values) {
        await this.storage.writeValues([[key, values]]);
      }
    });
  }

  deleteDraft(key: string): void {
    if (this.drafts.delete(key)) {
      this.persistInBackground(() => this.storage.deleteValues([key]));
    }
  }

  private persistInBackground(write: () => Promise<void>): void {
    // The form still holds the values, and saving it reports a full disk.
    this.mutex.runExclusive(write).catch(() => {});
  }
}
