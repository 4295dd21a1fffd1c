import Big from 'big.js';
import { MAX_AMOUNT, isZero, parseDecimal, sumMoney } from '../../../shared/domain/money';
import type { LineItem } from './lineItems';

type PricedLine = Pick<LineItem, 'qty' | 'unitPrice' | 'kind'>;

function calculateExactAmount({ qty, unitPrice, kind }: PricedLine): Big {
  const amount = new Big(qty).times(unitPrice);
  return kind === 'credit' ? amount.neg() : amount;
}

/** Sums the exact amounts and rounds once. The result is negative if credits exceed the other lines. */
export function calculateSubtotal(lines: readonly PricedLine[]): string {
  const subtotal = sumMoney(lines.map(calculateExactAmount));
  // Rounding -0.004 gives a negative zero.
  return isZero(subtotal) ? '0.00' : subtotal;
}

export function calculateLineTotal(line: PricedLine): string {
  return calculateSubtotal([line]);
}

/** `typedLine` holds a form's text. Returns null while its quantity or price is not a number. */
export function calculateTypedLineTotal(typedLine: PricedLine): string | null {
  const qty = parseDecimal(typedLine.qty)?.toFixed();
  const unitPrice = parseDecimal(typedLine.unitPrice)?.toFixed();
  return qty && unitPrice ? calculateLineTotal({ ...typedLine, qty, unitPrice }) : null;
}

/** Credits count as positive, which also bounds every line amount and section subtotal. */
export function exceedsMaxAmount(lines: readonly PricedLine[]): boolean {
  return new Big(sumMoney(lines.map(line => calculateExactAmount(line).abs()))).gt(MAX_AMOUNT);
}
