const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Exponential and capped. The jitter stops phones from retrying together after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
