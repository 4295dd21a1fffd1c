import type { ApiRequest } from '../../../shared/api';
import type { EventRecord } from '../../../shared/domain/records';
import { reportUnexpectedError } from '../../../shared/lib/reportUnexpectedError';
import type { PushGateway, Services } from '../../../shared/ports';
import type { SessionManager } from '../../../shared/session';
import type { Workspace } from '../../../shared/sync';
import { buildNotification } from '../domain/buildNotification';
import { getInstallationId } from './getInstallationId';

/** Registers this installation for one member and shows their events, until their session ends. */
export class PushSubscription {
  private readonly gateway: PushGateway;
  private subscriptions: (() => void)[] = [];
  private lastAccessToken: string | undefined;
  private isStopped = false;

  constructor(
    private readonly services: Services,
    private readonly sessionManager: SessionManager,
    private readonly workspace: Workspace,
  ) {
    this.gateway = services.createPushGateway({
      sendRequest: request => this.sendRequest(request),
      onEvent: listener => workspace.liveConnection.onEvent(listener),
    });
  }

  /** Every launch registers, which is also the retry of a registration that failed. */
  start(): void {
    this.subscriptions = [
      this.gateway.onMessage(event => this.runInBackground(this.showEvent(event))),
      this.sessionManager.state.subscribe(() => this.handleSessionChange()),
    ];
    this.handleSessionChange();
    this.runInBackground(getInstallationId(this.services).then(id => this.gateway.register(id)));
  }

  stop(): void {
    this.isStopped = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
  }

  private handleSessionChange(): void {
    const state = this.sessionManager.state.getValue();
    const session = state.status === 'signedIn' ? state.session : undefined;
    if (session?.membership?.memberId === this.workspace.membership.memberId) {
      this.lastAccessToken = session.accessToken;
      return;
    }
    this.stop();
    this.runInBackground(this.gateway.unregister());
    this.runInBackground(this.services.notifier.clearNotifications());
  }

  private async showEvent(event: EventRecord): Promise<void> {
    const { engine, membership, records } = this.workspace;
    // The notification describes and opens a record that may not be in the replica yet.
    await engine.requestCycle();
    if (!this.isStopped) {
      await this.services.notifier.showNotification(buildNotification(event, records, membership));
    }
  }

  private sendRequest(request: ApiRequest): Promise<unknown> {
    if (!this.isStopped) {
      return this.workspace.api.sendRequest(request);
    }
    // Sign-out never waits for the network, so unregistering follows it, with the session's last token.
    const headers = { Authorization: `Bearer ${this.lastAccessToken}` };
    return this.sessionManager.http.fetchResponse(request, { headers });
  }

  /** The app works without push, so no failure is shown. */
  private runInBackground(operation: Promise<void>): void {
    operation.catch(error => reportUnexpectedError(this.services.crashReporter, error));
  }
}
