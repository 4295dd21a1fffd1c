import Big from 'big.js';
import { roundMoney, sumMoney } from '../../../shared/domain/money';

interface PricedItem {
  qty: string;
  unitPrice: string;
}

export interface QuoteTotals {
  subtotal: string;
  total: string;
}

function calculateExactAmount({ qty, unitPrice }: PricedItem): Big {
  return new Big(qty).times(unitPrice);
}

export function calculateLineTotal(item: PricedItem): string {
  return roundMoney(calculateExactAmount(item));
}

/** Sums the exact products and rounds once, so that line rounding does not accumulate. */
export function calculateQuoteTotals(items: readonly PricedItem[], discount: string): QuoteTotals {
  const subtotal = sumMoney(items.map(calculateExactAmount));
  const difference = new Big(subtotal).minus(discount);
  return { subtotal, total: roundMoney(difference.gt(0) ? difference : 0) };
}
