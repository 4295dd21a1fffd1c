import type { components, paths } from './schema';

export type Schemas = components['schemas'];
export type SyncQuery = paths['/sync']['get']['parameters']['query'];

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
type Json<Content> = { content: { 'application/json': Content } };

type PathsWith<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type PathOption<Operation> = Operation extends { parameters: { path: infer Values } }
  ? { path: Values }
  : unknown;
type QueryOption<Operation> = Operation extends { parameters: { query?: infer Values } }
  ? { query?: Values }
  : unknown;
type BodyOption<Operation> = Operation extends { requestBody: Json<infer Body> }
  ? { body: Body }
  : { body?: Operation extends { requestBody?: Json<infer Body> } ? Body : never };

type RequestOptions<Operation> = PathOption<Operation> & QueryOption<Operation> & BodyOption<Operation>;
type ResponseBody<Operation> = Operation extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

/** Plain data, so that the mutation queue can store it. */
export interface ApiRequest<Response = unknown> {
  method: HttpMethod;
  url: string;
  query?: unknown;
  body?: unknown;
  /** Never set. It carries the response type to the method that sends the request. */
  responseType?: Response;
}

/** Builds a request whose route, parameters and body are checked against the OpenAPI file. */
export function buildRequest<Method extends HttpMethod, Path extends PathsWith<Method>>(
  method: Method,
  route: Path,
  options: RequestOptions<paths[Path][Method]>,
): ApiRequest<ResponseBody<paths[Path][Method]>> {
  const { path, query, body } = options as { path?: Record<string, string>; query?: unknown; body?: unknown };
  const url = route.replace(/\{(\w+)\}/g, (_match, name: string) => encodeURIComponent(path?.[name] ?? ''));
  return { method, url, query, body };
}
