import { randomUUID } from 'node:crypto';
import axios, { type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { ApiError } from '../../../src/shared/api';
import { REQUEST_ID_HEADER } from '../../../src/shared/api/HttpClient';
import { accountRoutes } from './accounts';
import { colourRoutes } from './colours';
import { companyRoutes } from './companies';
import { Database } from './Database';
import { matchRoute, type Route } from './defineRoute';
import { fileRoutes } from './files';
import { handoverRoutes } from './handover';
import { runIdempotently } from './idempotency';
import { jobRoutes } from './jobs';
import { leadRoutes } from './leads';
import { maintenanceRoutes } from './maintenance';
import { memberRoutes } from './members';
import { noteRoutes } from './notes';
import { pullRoutes } from './pulls';
import { quoteRoutes } from './quotes';
import { RequestContext } from './RequestContext';
import { stageRoutes } from './stages';

const ROUTES: Route[] = [
  ...accountRoutes,
  ...colourRoutes,
  ...companyRoutes,
  ...fileRoutes,
  ...handoverRoutes,
  ...jobRoutes,
  ...leadRoutes,
  ...maintenanceRoutes,
  ...memberRoutes,
  ...noteRoutes,
  ...pullRoutes,
  ...quoteRoutes,
  ...stageRoutes,
];

/**
 * A stand-in for the API and its mail catcher, with the routes that the app's tests use.
 * It holds one company, trusts request bodies to match their types, and answers every success with 200.
 * It has no events, and a token is valid until a test deletes it from `database`.
 */
export class MemoryApiServer {
  readonly apiUrl = 'http://api.invalid';
  readonly inboxUrl = 'http://inbox.invalid';
  readonly database = new Database();

  readonly adapter: AxiosAdapter = async config => {
    const { status, body } = this.handleRequest(config);
    return {
      config,
      status,
      statusText: '',
      headers: { [REQUEST_ID_HEADER]: randomUUID() },
      data: body instanceof Blob ? await body.arrayBuffer() : JSON.stringify(body),
    };
  };

  private handleRequest(config: InternalAxiosRequestConfig): { status: number; body: unknown } {
    try {
      return { status: 200, body: this.dispatchRequest(config) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      return { status: error.status, body: { code: error.code, message: error.message } };
    }
  }

  private dispatchRequest(config: InternalAxiosRequestConfig): unknown {
    const url = new URL(axios.getUri(config));
    const query = Object.fromEntries(url.searchParams);
    if (url.origin === this.inboxUrl) {
      return this.database.emails.filter(email => email.to === query.to).reverse();
    }
    const { route, path } = matchRoute(ROUTES, String(config.method), url.pathname);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const context = new RequestContext(this.database, config.headers);
    const fingerprint = JSON.stringify([config.method, url.pathname, body]);
    return runIdempotently(context, fingerprint, () => route.handleRequest(context, { path, query, body }));
  }
}
