import { EventEmitter, once } from 'node:events';
import axios, { type AxiosAdapter } from 'axios';
import { REQUEST_ID_HEADER } from '../../src/shared/api/HttpClient';
import type { Connectivity } from '../../src/shared/ports';

const REQUEST_WAIT_TIMEOUT_MS = 15_000;

export interface RecordedRequest {
  /** Method and path, as in "POST /leads". */
  route: string;
  query: URLSearchParams;
  headers: Record<string, unknown>;
  body: unknown;
}

export interface StubResponse {
  status?: number;
  body?: unknown;
  /** Replaces the headers that mark a response as the API's. */
  headers?: Record<string, string>;
}

type Stub = StubResponse | ((request: RecordedRequest) => StubResponse | Promise<StubResponse>);

export const API_RESPONSE_HEADERS = { [REQUEST_ID_HEADER]: 'fake' };

/** One phone's network. A request is answered by its route's stub, or else by `server`, or else not at all. */
export class FakeNetwork implements Connectivity {
  /** Every attempt, answered or not. */
  readonly requests: RecordedRequest[] = [];
  private readonly stubs = new Map<string, Stub>();
  private readonly events = new EventEmitter();
  private isConnected = true;

  constructor(private readonly server?: AxiosAdapter) {}

  readonly adapter: AxiosAdapter = async config => {
    const url = new URL(axios.getUri(config));
    const request: RecordedRequest = {
      route: `${config.method?.toUpperCase()} ${url.pathname}`,
      query: url.searchParams,
      headers: config.headers.toJSON(),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    this.requests.push(request);
    this.events.emit(request.route);

    const stub = this.stubs.get(request.route);
    if (this.isConnected && stub) {
      const {
        status = 200,
        body,
        headers = API_RESPONSE_HEADERS,
      } = typeof stub === 'function' ? await stub(request) : stub;
      return { config, status, statusText: '', headers, data: JSON.stringify(body) };
    }
    if (this.isConnected && this.server) {
      return this.server(config);
    }
    throw new Error(`${request.route} is unreachable`);
  };

  onChange(listener: (isConnected: boolean) => void): () => void {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.events.emit('change', isConnected);
  }

  stubResponse(route: string, stub: Stub): void {
    this.stubs.set(route, stub);
  }

  stubRefusal(route: string, status: number, code: string, fields?: Record<string, string>): void {
    this.stubResponse(route, {
      status,
      body: { code, message: `stubbed refusal with code=${code}`, fields },
    });
  }

  listRequests(route: string): RecordedRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  /** Resolves to the body of the route's latest request, once there is one. */
  async waitForRequestBody(route: string): Promise<unknown> {
    if (this.listRequests(route).length === 0) {
      await once(this.events, route, { signal: AbortSignal.timeout(REQUEST_WAIT_TIMEOUT_MS) });
    }
    return this.listRequests(route).at(-1)?.body;
  }
}
