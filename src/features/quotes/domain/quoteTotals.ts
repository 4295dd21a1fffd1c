import Big from 'big.js';
import { roundMoney } from '../../../shared/domain/money';
import { calculateSubtotal, type LineItem } from '../../lineItems';

export interface QuoteTotals {
  subtotal: string;
  total: string;
}

export function calculateQuoteTotals(items: readonly LineItem[], discount: string): QuoteTotals {
  const subtotal = calculateSubtotal(items);
  const difference = new Big(subtotal).minus(discount);
  return { subtotal, total: roundMoney(difference.gt(0) ? difference : 0) };
}
