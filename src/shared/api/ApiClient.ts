import type { AxiosResponse } from 'axios';
import type { FileStore, ProgressListener, TransferResult } from '../ports';
import { createResponseError, isUnauthorized, NetworkError } from './errors';
import type { HttpClient, SendOptions } from './HttpClient';
import type { ApiRequest } from './requests';

export interface Credentials {
  getAccessToken(): string;
  /** Resolves once `getAccessToken` returns a successor of `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<void>;
}

function parseJsonOrNull(text = ''): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Sends requests with an access token, and refreshes the token once on a 401. */
export class ApiClient {
  private readonly abortController = new AbortController();

  constructor(
    private readonly http: HttpClient,
    private readonly credentials: Credentials,
  ) {}

  fetchResponse<Body>(request: ApiRequest<Body>, options: SendOptions = {}): Promise<AxiosResponse<Body>> {
    return this.runAuthorized(headers =>
      this.http.fetchResponse(request, {
        ...options,
        headers: { ...options.headers, ...headers },
        signal: this.abortController.signal,
      }),
    );
  }

  async sendRequest<Body>(request: ApiRequest<Body>, idempotencyKey?: string): Promise<Body> {
    const headers = idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : undefined;
    return (await this.fetchResponse(request, { headers })).data;
  }

  downloadFile(
    url: string,
    fileStore: FileStore,
    name: string,
    onProgress?: ProgressListener,
  ): Promise<void> {
    return this.runTransfer(url, 200, headers =>
      fileStore.downloadFile(this.http.baseUrl + url, headers, name, onProgress),
    );
  }

  uploadFile(url: string, fileStore: FileStore, name: string, onProgress: ProgressListener): Promise<void> {
    return this.runTransfer(url, 201, headers =>
      fileStore.uploadFile(this.http.baseUrl + url, headers, name, onProgress),
    );
  }

  /** Throws once the session has ended. */
  getAccessToken(): string {
    return this.credentials.getAccessToken();
  }

  /** Fails the requests in flight and every later one. */
  abortRequests(): void {
    this.abortController.abort();
  }

  private runTransfer(
    url: string,
    expectedStatus: number,
    transfer: (headers: Record<string, string>) => Promise<TransferResult>,
  ): Promise<void> {
    return this.runAuthorized(async headers => {
      const { status, errorBody } = await transfer(headers).catch((error: Error) => {
        throw new NetworkError(`the transfer of ${url} failed: ${error.message}`);
      });
      if (status !== expectedStatus) {
        throw createResponseError(status, parseJsonOrNull(errorBody));
      }
    });
  }

  private async runAuthorized<Result>(
    send: (headers: Record<string, string>) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = this.credentials.getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${accessToken}` });
    } catch (error) {
      if (!isUnauthorized(error)) {
        throw error;
      }
      await this.credentials.refreshAccessToken(accessToken);
      return send({ Authorization: `Bearer ${this.credentials.getAccessToken()}` });
    }
  }
}
