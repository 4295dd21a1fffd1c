import { isPositive, type MoneyFormatter } from '../../../shared/domain/money';
import { formatSignedMoney } from '../../lineItems';

/** "+$640.00", "−$400.00" or "$0.00". */
export function formatPriceChange(amount: string, formatMoney: MoneyFormatter): string {
  return `${isPositive(amount) ? '+' : ''}${formatSignedMoney(amount, formatMoney)}`;
}
