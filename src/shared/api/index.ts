export { ApiClient } from './ApiClient';
export { ApiError, isRefusal, NetworkError } from './errors';
export { HttpClient } from './HttpClient';
export { type ApiRequest, buildRequest, type Schemas, type SyncQuery } from './requests';
