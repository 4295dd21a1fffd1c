import { ApiClient, buildRequest, HttpClient, NetworkError, type Schemas } from '../api';
import { isUnauthorized } from '../api/errors';
import { Mutex } from '../lib/Mutex';
import { Observable } from '../lib/Observable';
import type { Services } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';
import { WorkspaceRegistry } from './WorkspaceRegistry';

export type Session = Schemas['Session'];
export type Membership = Schemas['Membership'];
export type SignOutReason = 'requested' | 'expired' | 'deactivated' | 'deleted';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | {
      status: 'signedIn';
      session: Session;
      isNewCompany?: boolean;
      /** The company that has just deactivated the member, if the account is still active in another. */
      revokedCompanyName?: string;
    };

const SIGN_OUT_REASONS: Record<string, SignOutReason> = {
  member_deactivated: 'deactivated',
  account_deleted: 'deleted',
};

/** Owns the tokens: their storage, their refresh and their end. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  /** For the routes that need no token. */
  readonly http: HttpClient;
  readonly workspaces: WorkspaceRegistry;
  private readonly refreshMutex = new Mutex();
  private readonly storageMutex = new Mutex();

  constructor(private readonly services: Services) {
    this.http = new HttpClient(services.apiUrl, services.httpAdapter);
    this.workspaces = new WorkspaceRegistry(services, () => this.createApiClient());
  }

  async restoreSession(): Promise<void> {
    await Promise.all([this.deleteSecretOnFirstLaunch(), this.workspaces.loadEntries()]);
    const secret = await this.services.tokenStore.readSecret();
    this.state.setValue(
      secret ? { status: 'signedIn', session: JSON.parse(secret) } : { status: 'signedOut' },
    );
  }

  startSession(session: Session, { isNewCompany = false } = {}): Promise<void> {
    return this.storageMutex.runExclusive(() => this.storeSession(session, isNewCompany));
  }

  /** For a new login session. An invite can be accepted while signed in, so any previous one is ended. */
  async signIn(session: Session, options: { isNewCompany?: boolean }): Promise<void> {
    const previousSession = this.getSession();
    await this.startSession(session, options);
    this.revokeTokens(previousSession);
  }

  async signOut(): Promise<void> {
    const session = this.getSession();
    await this.storageMutex.runExclusive(() => this.endSession('requested'));
    this.revokeTokens(session);
  }

  async deleteAccount(currentPassword: string): Promise<void> {
    const request = buildRequest('post', '/auth/delete-account', { body: { currentPassword } });
    await this.createApiClient().sendRequest(request);
    await this.storageMutex.runExclusive(() => this.endSession('deleted'));
  }

  /** The client is bound to the current account and membership, and never sends as another. */
  createApiClient(): ApiClient {
    const owner = this.getSession();
    const getOwnSession = (): Session => {
      const session = this.getSession();
      const isSameAccount = session?.account.id === owner?.account.id;
      if (!session || !isSameAccount || session.membership?.memberId !== owner?.membership?.memberId) {
        throw new NetworkError('the session that created this client has ended');
      }
      return session;
    };
    return new ApiClient(this.http, {
      getAccessToken: () => getOwnSession().accessToken,
      refreshAccessToken: rejectedToken =>
        this.refreshMutex.runExclusive(async () => {
          // Concurrent 401s share one refresh: the later ones find that the token has changed.
          const session = getOwnSession();
          if (session.accessToken === rejectedToken) {
            await this.refreshSession(session);
          }
        }),
    });
  }

  private getSession(): Session | undefined {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  /** Signing out works offline. The tokens are gone from the phone, and expire if this request fails. */
  private revokeTokens(session: Session | undefined): void {
    if (session) {
      const body = { refreshToken: session.refreshToken };
      this.http.sendRequest(buildRequest('post', '/auth/logout', { body })).catch(() => {});
    }
  }

  private async refreshSession(session: Session): Promise<void> {
    const request = buildRequest('post', '/auth/refresh', { body: { refreshToken: session.refreshToken } });
    try {
      const refreshedSession = await this.http.sendRequest(request);
      await this.runIfCurrent(session, () => this.storeSession(refreshedSession));
    } catch (error) {
      if (!isUnauthorized(error)) {
        // Whatever the cause, it is not a refusal of the request that needed the new token.
        throw new NetworkError(`the token refresh failed: ${String(error)}`);
      }
      const reason = SIGN_OUT_REASONS[error.code] ?? 'expired';
      await this.runIfCurrent(session, () => this.endSession(reason));
      throw error;
    }
  }

  /** A refresh can finish after a sign-out or a company switch, and must not undo it. */
  private runIfCurrent(session: Session, operation: () => Promise<void>): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (this.getSession() === session) {
        await operation();
      }
    });
  }

  private async storeSession(session: Session, isNewCompany = false): Promise<void> {
    await this.services.tokenStore.writeSecret(JSON.stringify(session));
    const activeMemberIds = session.memberships.map(membership => membership.memberId);
    await this.workspaces.markForDeletion(
      entry => entry.accountId === session.account.id && !activeMemberIds.includes(entry.membership.memberId),
    );
    const revokedCompanyName = session.membership ? undefined : this.getSession()?.membership?.companyName;
    this.state.setValue({ status: 'signedIn', session, isNewCompany, revokedCompanyName });
  }

  private async endSession(reason: SignOutReason): Promise<void> {
    const accountId = this.getSession()?.account.id;
    // An expired session keeps its queues, which are sent when the member signs in again.
    if (reason !== 'expired') {
      await this.workspaces.markForDeletion(entry => reason === 'requested' || entry.accountId === accountId);
    }
    await this.services.tokenStore.deleteSecret();
    this.state.setValue({ status: 'signedOut', reason });
  }

  /** The iOS keychain survives an uninstall, and AsyncStorage does not. */
  private async deleteSecretOnFirstLaunch(): Promise<void> {
    const storage = new JsonStorage<boolean>(this.services.openStorage('installation'));
    if (!(await storage.readValue('hasLaunched'))) {
      await this.services.tokenStore.deleteSecret();
      await storage.writeValues([['hasLaunched', true]]);
    }
  }
}
