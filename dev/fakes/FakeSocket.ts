import type { Socket, SocketHandlers } from '../../src/shared/ports';

/** Stays in the connecting state until a test calls one of its `handlers`. */
export class FakeSocket implements Socket {
  readonly sentMessages: unknown[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly handlers: SocketHandlers,
  ) {}

  send(text: string): void {
    this.sentMessages.push(JSON.parse(text));
  }

  close(): void {
    this.isClosed = true;
  }
}
