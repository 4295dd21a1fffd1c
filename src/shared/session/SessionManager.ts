import { ApiClient, buildRequest, HttpClient, NetworkError, type Schemas } from '../api';
import { isUnauthorized } from '../api/errors';
import { Mutex } from '../lib/Mutex';
import { Observable } from '../lib/Observable';
import type { Services } from '../ports';
import { JsonStorage } from '../storage/JsonStorage';

export type Session = Schemas['Session'];
export type Membership = Schemas['Membership'];
export type SignOutReason = 'requested' | 'expired' | 'deactivated';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; session: Session; isNewCompany?: boolean };

type SessionServices = Pick<Services, 'apiUrl' | 'httpAdapter' | 'openStorage' | 'tokenStore'>;

/** Owns the tokens: their storage, their refresh and their end. */
export class SessionManager {
  readonly state = new Observable<SessionState>({ status: 'loading' });
  /** For the routes that need no token. */
  readonly http: HttpClient;
  private readonly refreshMutex = new Mutex();
  private readonly storageMutex = new Mutex();

  constructor(private readonly services: SessionServices) {
    this.http = new HttpClient(services.apiUrl, services.httpAdapter);
  }

  async restoreSession(): Promise<void> {
    await this.deleteSecretOnFirstLaunch();
    const secret = await this.services.tokenStore.readSecret();
    this.state.setValue(
      secret ? { status: 'signedIn', session: JSON.parse(secret) } : { status: 'signedOut' },
    );
  }

  startSession(session: Session, { isNewCompany = false } = {}): Promise<void> {
    return this.storageMutex.runExclusive(() => this.storeSession(session, isNewCompany));
  }

  async signOut(): Promise<void> {
    const refreshToken = this.getSession()?.refreshToken;
    await this.storageMutex.runExclusive(() => this.endSession('requested'));
    if (refreshToken) {
      // Signing out works offline. The token is gone from the phone, and expires if this request fails.
      this.http.sendRequest(buildRequest('post', '/auth/logout', { body: { refreshToken } })).catch(() => {});
    }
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
      const reason = error.code === 'member_deactivated' ? 'deactivated' : 'expired';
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
    this.state.setValue({ status: 'signedIn', session, isNewCompany });
  }

  private async endSession(reason: SignOutReason): Promise<void> {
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
