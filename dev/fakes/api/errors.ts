import { ApiError } from '../../../src/shared/api';

export function createError(status: number, code: string, message: string): ApiError {
  return new ApiError(status, { code, message });
}

/** Answers 422 with `code` unless `condition` holds. */
export function checkRule(condition: unknown, code: string, message: string): asserts condition {
  if (!condition) {
    throw createError(422, code, message);
  }
}
