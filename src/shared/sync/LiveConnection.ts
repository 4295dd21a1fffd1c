import type { ApiClient } from '../api';
import type { EventRecord } from '../domain/records';
import { calculateBackoffMs } from '../lib/calculateBackoffMs';
import type { Services, Socket } from '../ports';

const UNAUTHORIZED_CLOSE_CODE = 4401;

type LiveMessage = { type: 'records_changed' } | { type: 'event'; event: EventRecord };

/** Keeps one socket open. The server signals on every connect, so a reconnect also catches up. */
export class LiveConnection {
  private readonly eventListeners = new Set<(event: EventRecord) => void>();
  private socket: Socket | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly services: Pick<Services, 'apiUrl' | 'openSocket'>,
    private readonly api: ApiClient,
    private readonly requestPull: () => void,
  ) {}

  /** Replaces the current socket, which may be dead after a suspension or a change of network. */
  readonly connect = (): void => {
    this.disconnect();
    this.socket = this.services.openSocket(`${this.services.apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => this.sendToken(),
      onMessage: text => this.handleMessage(JSON.parse(text)),
      onClose: code => this.handleClose(code),
    });
  };

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket?.close();
  }

  /** Receives the events addressed to the member. Returns a function that removes the listener. */
  onEvent(listener: (event: EventRecord) => void): () => void {
    this.eventListeners.add(listener);
    return () => this.eventListeners.delete(listener);
  }

  private sendToken(): void {
    try {
      this.socket?.send(JSON.stringify({ token: this.api.getAccessToken() }));
    } catch {
      // The session ended while the socket was opening.
      this.disconnect();
    }
  }

  private handleMessage(message: LiveMessage): void {
    this.failureCount = 0;
    if (message.type === 'event') {
      this.eventListeners.forEach(listener => listener(message.event));
    } else {
      this.requestPull();
    }
  }

  private handleClose(code: number | undefined): void {
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      // The pull gets a 401, which refreshes the token or ends the session.
      this.requestPull();
    }
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(this.connect, calculateBackoffMs(this.failureCount));
  }
}
