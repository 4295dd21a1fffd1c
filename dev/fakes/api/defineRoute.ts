import type { paths } from '../../../src/shared/api/schema';
import { createError } from './errors';
import type { RequestContext } from './RequestContext';

type HttpMethod = 'get' | 'post' | 'put' | 'patch';
type JsonBody<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : unknown;
type RequestOf<Operation> = Operation extends { parameters: infer Values; requestBody?: infer Message }
  ? Values & { body: JsonBody<Message> }
  : never;
type ResponseOf<Operation> = Operation extends { responses: { 200: infer Message } | { 201: infer Message } }
  ? JsonBody<Message>
  : void;

export interface Route {
  method: HttpMethod;
  pathPattern: RegExp;
  handleRequest(context: RequestContext, request: unknown): unknown;
}

/** Defines a route whose path, parameters, body and response are checked against the OpenAPI file. */
export function defineRoute<Method extends HttpMethod, Path extends keyof paths>(
  method: Method,
  path: Path,
  handleRequest: (
    context: RequestContext,
    request: RequestOf<paths[Path][Method]>,
  ) => ResponseOf<paths[Path][Method]>,
): Route {
  const pathPattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return { method, pathPattern, handleRequest };
}

export function matchRoute(
  routes: Route[],
  method: string,
  pathname: string,
): { route: Route; path?: Record<string, string> } {
  const route = routes.find(candidate => candidate.method === method && candidate.pathPattern.test(pathname));
  if (!route) {
    throw createError(404, 'route_not_implemented', `MemoryApiServer has no route ${method} ${pathname}`);
  }
  return { route, path: route.pathPattern.exec(pathname)?.groups };
}
