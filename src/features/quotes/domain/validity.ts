import type { Quote } from '../../../shared/domain/records';

/** `validUntil` includes its last day. */
export function isValidOn({ validUntil }: Pick<Quote, 'validUntil'>, date: string): boolean {
  return validUntil === null || date <= validUntil;
}

export function hasExpired(quote: Pick<Quote, 'status' | 'validUntil'>, today: string): boolean {
  return quote.status === 'sent' && !isValidOn(quote, today);
}

export function isAwaitingAnswer(quote: Pick<Quote, 'status' | 'validUntil'>, today: string): boolean {
  return quote.status === 'sent' && isValidOn(quote, today);
}
