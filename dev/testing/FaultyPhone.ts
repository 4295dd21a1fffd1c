import type { AxiosAdapter } from 'axios';
import { SessionManager } from '../../src/shared/session';
import type { Workspace } from '../../src/shared/sync';
import type { MemoryApiServer } from '../fakes/api/MemoryApiServer';
import { FakePhone } from '../fakes/FakePhone';
import { MemoryFileStore } from '../fakes/MemoryFileStore';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { signIn } from './arrangeCompany';
import { openWorkspace } from './openWorkspace';

export const NETWORK_OUTCOMES = [
  'delivered',
  'droppedRequest',
  'lostResponse',
  'errorBeforeCommit',
  'errorAfterCommit',
] as const;

/** One member's data layer, on a network that fails and in a process that can be killed at any write. */
export class FaultyPhone {
  /** What happens to the next requests, in order. Later ones are delivered. */
  networkOutcomes: (typeof NETWORK_OUTCOMES)[number][] = [];
  /** How many more writes to storage, files or the keystore succeed before the process is killed. */
  remainingWriteCount = Infinity;
  /** `<url> <body>` for each time that a request changed the server's records. */
  readonly appliedRequests: string[] = [];
  private readonly phone: FakePhone;
  private app: { sessionManager: SessionManager; workspace: Workspace } | undefined;
  private isKilled = false;

  constructor(
    private readonly server: MemoryApiServer,
    private readonly email: string,
  ) {
    this.phone = new FakePhone({ apiUrl: server.apiUrl, server: this.sendRequest });
    const { services, storages } = this.phone;
    const { writeSecret } = services.tokenStore;
    services.tokenStore.writeSecret = async secret => {
      this.countWrite();
      await writeSecret(secret);
    };
    services.openStorage = name => {
      const storage = storages.get(name) ?? new MemoryStorage(this.countWrite);
      storages.set(name, storage);
      return storage;
    };
    // Reading a Blob takes a variable number of event loop turns, so a download would make a seed irreproducible.
    services.fileStore = new MemoryFileStore(
      () => Promise.reject(new Error('downloads are disabled')),
      this.countWrite,
    );
  }

  /** Returns the running app's workspace. After a kill or a sign-out, it launches the app and signs in first. */
  async ensureWorkspace(): Promise<Workspace> {
    if (!this.isKilled && this.app?.sessionManager.state.getValue().status === 'signedIn') {
      return this.app.workspace;
    }
    await this.killApp();
    this.isKilled = false;
    this.remainingWriteCount = Infinity;
    const sessionManager = new SessionManager(this.phone.services);
    await sessionManager.restoreSession();
    if (sessionManager.state.getValue().status === 'signedOut') {
      await sessionManager.startSession((await signIn(this.server, this.email)).session);
    }
    this.app = { sessionManager, workspace: await openWorkspace(this.phone, sessionManager) };
    return this.app.workspace;
  }

  /** The app's code runs to its end, but none of its writes or requests takes effect. */
  async killApp(): Promise<void> {
    this.isKilled = true;
    await this.app?.workspace.close();
  }

  setConnected(isConnected: boolean): void {
    this.phone.network.setConnected(isConnected);
  }

  clearFaults(): void {
    this.networkOutcomes = [];
    this.remainingWriteCount = Infinity;
    this.setConnected(true);
  }

  private readonly countWrite = (): void => {
    this.isKilled ||= this.remainingWriteCount === 0;
    if (this.isKilled) {
      throw new Error('the process was killed');
    }
    this.remainingWriteCount -= 1;
  };

  private readonly sendRequest: AxiosAdapter = async config => {
    const outcome = this.isKilled ? 'droppedRequest' : (this.networkOutcomes.shift() ?? 'delivered');
    if (outcome === 'delivered') {
      return this.deliverRequest(config);
    }
    if (outcome === 'lostResponse' || outcome === 'errorAfterCommit') {
      await this.deliverRequest(config);
    }
    if (outcome === 'droppedRequest' || outcome === 'lostResponse') {
      throw new Error(`the request has outcome=${outcome}`);
    }
    return { config, status: 502, statusText: '', headers: {}, data: 'Bad Gateway' };
  };

  private readonly deliverRequest: AxiosAdapter = config => {
    const { changeLog } = this.server.database;
    const changeCount = changeLog.length;
    // The server handles a request synchronously, so no other request's changes can be counted here.
    const response = this.server.adapter(config);
    if (config.method !== 'get' && changeLog.length > changeCount) {
      this.appliedRequests.push(`${config.url} ${config.data}`);
    }
    return response;
  };
}
