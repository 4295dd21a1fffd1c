import type { ApiClient } from '../api';
import { Mutex } from '../lib/Mutex';
import { reportUnexpectedError } from '../lib/reportUnexpectedError';
import type { Services } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';
import { Workspace } from '../sync/Workspace';
import type { Membership, Session } from './SessionManager';

interface RegistryEntry {
  accountId: string;
  /** Identifies the account in a refused sign-in, whose response has no account id. */
  accountEmail: string;
  membership: Membership;
  isMarkedForDeletion: boolean;
}

export interface WorkspaceSummary {
  membership: Membership;
  unsentCount: number;
}

/** Tracks which members have data on this phone, so that it can be deleted after their workspace closes. */
export class WorkspaceRegistry {
  private entries = new Map<string, RegistryEntry>();
  private openMemberId: string | undefined;
  private readonly storage: JsonStorage<RegistryEntry>;
  // A workspace must finish closing before its storage is deleted or opened again.
  private readonly mutex = new Mutex();

  constructor(
    private readonly services: Services,
    private readonly createApiClient: () => ApiClient,
  ) {
    this.storage = new JsonStorage(services.openStorage('workspaces'));
  }

  /** Also resumes a deletion that was interrupted by the app being killed. */
  async loadEntries(): Promise<void> {
    this.entries = await this.storage.readValues();
    this.runInBackground(() => this.deleteMarkedWorkspaces());
  }

  openWorkspace(workspace: Workspace, account: Session['account']): Promise<void> {
    const { membership } = workspace;
    return this.mutex.runExclusive(async () => {
      await this.deleteMarkedWorkspaces();
      if (!this.entries.has(membership.memberId)) {
        const entry = {
          accountId: account.id,
          accountEmail: account.email,
          membership,
          isMarkedForDeletion: false,
        };
        await this.storage.writeValues([[membership.memberId, entry]]);
        this.entries.set(membership.memberId, entry);
      }
      this.openMemberId = membership.memberId;
      await workspace.open();
    });
  }

  closeWorkspace(workspace: Workspace): void {
    this.runInBackground(async () => {
      await workspace.close();
      this.openMemberId = undefined;
      if (this.entries.get(workspace.membership.memberId)?.isMarkedForDeletion) {
        await this.deleteWorkspace(workspace);
      }
    });
  }

  /** Resolves once the marks are stored. The open workspace is deleted when it closes, and the others now. */
  async markForDeletion(shouldDelete: (entry: RegistryEntry) => boolean): Promise<void> {
    const markedEntries = [...this.entries].filter(([, entry]) => shouldDelete(entry));
    if (markedEntries.length === 0) {
      return;
    }
    for (const [, entry] of markedEntries) {
      entry.isMarkedForDeletion = true;
    }
    // A full disk must not prevent a sign-out, and the marks in memory still apply.
    await this.storage.writeValues(markedEntries).catch(() => {});
    this.runInBackground(() => this.deleteMarkedWorkspaces());
  }

  summarizeWorkspaces(): Promise<WorkspaceSummary[]> {
    const keptEntries = [...this.entries.values()].filter(entry => !entry.isMarkedForDeletion);
    return Promise.all(
      keptEntries.map(async ({ membership }) => {
        const { queue } = this.createUnopenedWorkspace(membership);
        await queue.loadEntries();
        const unsentEntries = queue.entries.getValue().filter(entry => entry.status !== 'sent');
        return { membership, unsentCount: unsentEntries.length };
      }),
    );
  }

  private async deleteMarkedWorkspaces(): Promise<void> {
    for (const { membership, isMarkedForDeletion } of this.entries.values()) {
      if (isMarkedForDeletion && membership.memberId !== this.openMemberId) {
        await this.deleteWorkspace(this.createUnopenedWorkspace(membership));
      }
    }
  }

  private async deleteWorkspace(workspace: Workspace): Promise<void> {
    const { memberId } = workspace.membership;
    await workspace.deleteLocalData();
    // Delete the entry last: a crash then repeats the deletion instead of leaving data behind.
    await this.storage.deleteValues([memberId]);
    this.entries.delete(memberId);
  }

  private createUnopenedWorkspace(membership: Membership): Workspace {
    return new Workspace(this.services, this.createApiClient(), membership, []);
  }

  private runInBackground(operation: () => Promise<void>): void {
    this.mutex
      .runExclusive(operation)
      .catch(error => reportUnexpectedError(this.services.crashReporter, error));
  }
}
