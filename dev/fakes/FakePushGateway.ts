import type { EventRecord } from '../../src/shared/domain/records';
import type { PushGateway } from '../../src/shared/ports';

export class FakePushGateway implements PushGateway {
  /** The token of each registration attempt. */
  readonly registrations: string[] = [];
  isRegistered = false;
  /** While it is set, `register` rejects with it. */
  registrationError: Error | null = null;
  private readonly handlers = new Set<(event: EventRecord) => void>();

  async register(token: string): Promise<void> {
    this.registrations.push(token);
    if (this.registrationError) {
      throw this.registrationError;
    }
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onMessage(handler: (event: EventRecord) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitMessage(event: EventRecord): void {
    this.handlers.forEach(handler => handler(event));
  }
}
