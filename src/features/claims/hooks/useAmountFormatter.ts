import type { MoneyFormatter } from '../../../shared/domain/money';
import { useMoneyFormatter } from '../../../shared/sync';
import { formatSignedMoney } from '../../lineItems';

export function useAmountFormatter(): MoneyFormatter {
  const formatMoney = useMoneyFormatter();
  return amount => formatSignedMoney(amount, formatMoney);
}
