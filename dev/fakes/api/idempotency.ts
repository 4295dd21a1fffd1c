import { checkRule } from './errors';
import type { RequestContext } from './RequestContext';

/** Returns the stored response if the request's Idempotency-Key has been used before. */
export function runIdempotently(
  context: RequestContext,
  fingerprint: string,
  handleRequest: () => unknown,
): unknown {
  const key = context.getHeader('Idempotency-Key');
  if (!key) {
    return handleRequest();
  }
  const responses = context.database.responsesByIdempotencyKey;
  const response = responses.get(key) ?? { fingerprint, body: handleRequest() };
  checkRule(
    response.fingerprint === fingerprint,
    'idempotency_key_reused',
    `Idempotency-Key ${key} was first used with another route or body`,
  );
  responses.set(key, response);
  return response.body;
}
