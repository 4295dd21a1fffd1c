import type { ApiRequest } from '../api';
import type { EventRecord } from '../domain/records';

/** Delivers the events that are addressed to one member. */
export interface PushGateway {
  /** `token` identifies this installation of the app. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns a function that removes the handler. */
  onMessage(handler: (event: EventRecord) => void): () => void;
}

/** That member's connection to the server. */
export interface PushTransport {
  sendRequest(request: ApiRequest): Promise<unknown>;
  onEvent(listener: (event: EventRecord) => void): () => void;
}
