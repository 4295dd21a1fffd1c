import { Mutex } from '../lib/Mutex';
import type { KeyValueStorage } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';

interface Draft {
  values: unknown;
  /** Set while the form is being submitted. */
  submittedAt?: string;
}

/** The values of forms that are being typed, kept so that they survive the app being killed. */
export class DraftStore {
  private drafts = new Map<string, Draft>();
  private readonly storage: JsonStorage<Draft>;
  private readonly mutex = new Mutex();

  constructor(storage: KeyValueStorage) {
    this.storage = new JsonStorage(storage);
  }

  async loadDrafts(): Promise<void> {
    this.drafts = await this.storage.readValues();
  }

  getDraft(key: string): unknown {
    return this.drafts.get(key)?.values;
  }

  listDrafts(): unknown[] {
    return [...this.drafts.values()].map(draft => draft.values);
  }

  saveDraft(key: string, values: unknown): void {
    this.storeDraft(key, { values });
  }

  /** Records when a submission starts, for `deleteQueuedDrafts`. */
  setSubmitting(key: string, isSubmitting: boolean): void {
    const draft = this.drafts.get(key);
    if (draft && isSubmitting !== Boolean(draft.submittedAt)) {
      this.storeDraft(key, { ...draft, submittedAt: isSubmitting ? new Date().toISOString() : undefined });
    }
  }

  /**
   * Queueing a mutation and deleting its draft are separate writes, and the app can be killed between them.
   * Call this at launch: an entry that was created after a submission started holds that draft's values.
   */
  deleteQueuedDrafts(queueEntries: readonly { createdAt: string }[]): void {
    for (const [key, { submittedAt }] of this.drafts) {
      if (submittedAt && queueEntries.some(entry => entry.createdAt >= submittedAt)) {
        this.deleteDraft(key);
      } else {
        this.setSubmitting(key, false);
      }
    }
  }

  deleteDraft(key: string): void {
    if (this.drafts.delete(key)) {
      this.persistInBackground(() => this.storage.deleteValues([key]));
    }
  }

  private storeDraft(key: string, draft: Draft): void {
    this.drafts.set(key, draft);
    this.persistInBackground(async () => {
      // A newer keystroke has queued its own write.
      if (this.drafts.get(key) === draft) {
        await this.storage.writeValues([[key, draft]]);
      }
    });
  }

  private persistInBackground(write: () => Promise<void>): void {
    // The form still holds the values, and saving it reports a full disk.
    this.mutex.runExclusive(write).catch(() => {});
  }
}
