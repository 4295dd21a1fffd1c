import { sumMoney } from '../../../shared/domain/money';
import type { Variation } from '../../../shared/domain/records';

export function isPending({ status }: Variation): boolean {
  return status === 'draft' || status === 'sent';
}

export function isApproved({ status }: Variation): boolean {
  return status === 'approved';
}

export function sumApproved(variations: readonly Variation[]): string {
  return sumMoney(variations.filter(isApproved).map(({ total }) => total));
}
