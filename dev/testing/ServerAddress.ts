import type { AxiosAdapter } from 'axios';

/** How a test reaches an API server and the inbox that catches its e-mail. */
export interface ServerAddress {
  apiUrl: string;
  inboxUrl: string;
  /** Replaces HTTP. */
  adapter?: AxiosAdapter;
}
