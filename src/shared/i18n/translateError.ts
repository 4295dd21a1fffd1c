import i18next, { t } from 'i18next';
import { ApiError, NetworkError } from '../api';
import { StorageError } from '../storage/StorageError';

/** Looks a server error code up under `errors` in every feature's strings. */
export function translateErrorCode(code: string, fallback: string): string {
  const namespaces = [i18next.options.ns ?? []].flat();
  const messages = namespaces.map(namespace =>
    i18next.getResource(i18next.language, namespace, `errors.${code}`),
  );
  return messages.find(Boolean) ?? fallback;
}

export function translateError(error: unknown): string {
  if (error instanceof ApiError && error.code === 'too_many_attempts' && error.retryAfterSeconds) {
    return t('failures.tooManyAttempts', { count: Math.ceil(error.retryAfterSeconds / 60) });
  }
  if (error instanceof ApiError) {
    return translateErrorCode(error.code, error.message);
  }
  if (error instanceof StorageError) {
    return t('failures.storage');
  }
  return t(error instanceof NetworkError ? 'failures.network' : 'failures.unexpected');
}
