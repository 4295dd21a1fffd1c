import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { createResponseError, NetworkError } from './errors';
import type { ApiRequest } from './requests';

const TIMEOUT_MS = 20_000;

/** The server sets it on every response, which tells its answers from a captive portal's. */
export const REQUEST_ID_HEADER = 'x-ridgecap-request-id';

export interface SendOptions extends Pick<AxiosRequestConfig, 'timeout' | 'onUploadProgress' | 'signal'> {
  headers?: Record<string, string>;
}

/** Sends requests without credentials. Every failure is an ApiError or a NetworkError. */
export class HttpClient {
  private readonly axios: AxiosInstance;

  constructor(
    readonly baseUrl: string,
    adapter: AxiosAdapter,
  ) {
    this.axios = axios.create({ baseURL: baseUrl, adapter, timeout: TIMEOUT_MS, validateStatus: null });
  }

  async fetchResponse<Body>(
    request: ApiRequest<Body>,
    options: SendOptions = {},
  ): Promise<AxiosResponse<Body>> {
    const { method, url, query, body } = request;
    const response = await this.axios
      .request<Body>({ method, url, params: query, data: body, ...options })
      .catch((error: Error) => {
        throw new NetworkError(`${method} ${url} received no response: ${error.message}`);
      });
    if (response.status >= 400) {
      throw createResponseError(response.status, response.data, response.headers['retry-after']);
    }
    if (!response.headers[REQUEST_ID_HEADER]) {
      throw new NetworkError(`the response to ${method} ${url} has no ${REQUEST_ID_HEADER} header`);
    }
    return response;
  }

  async sendRequest<Body>(request: ApiRequest<Body>): Promise<Body> {
    return (await this.fetchResponse(request)).data;
  }
}
