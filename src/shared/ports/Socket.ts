export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called if the connection could not be opened. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(text: string): void;
  /** No handler is called afterwards. */
  close(): void;
}
