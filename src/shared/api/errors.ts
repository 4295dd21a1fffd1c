import type { Schemas } from './requests';

type ErrorBody = Schemas['ErrorResponse'];

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** No response from this API arrived: no signal, a timeout, or a captive portal's page. */
export class NetworkError extends Error {}

export class ApiError extends Error {
  readonly code: string;
  /** Error code by field path. */
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    body: ErrorBody,
    readonly retryAfterSeconds?: number,
  ) {
    super(body.message);
    this.code = body.code;
    this.fields = body.fields ?? {};
  }
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function createResponseError(
  status: number,
  body: unknown,
  retryAfterHeader?: unknown,
): ApiError | NetworkError {
  // A proxy may answer 413 or 5xx with its own body.
  if (status === 413) {
    return new ApiError(status, { code: 'too_large', message: 'the request body exceeds the size limit' });
  }
  if (status >= 500) {
    return new ApiError(status, { code: 'server_error', message: `the server answered status=${status}` });
  }
  return isErrorBody(body)
    ? new ApiError(status, body, Number(retryAfterHeader) || undefined)
    : new NetworkError(`the response with status=${status} is not from the API`);
}

/** Whether sending the same request again would be refused again. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

export function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}
