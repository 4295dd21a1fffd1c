import { useTranslation } from 'react-i18next';
import { isZero, type MoneyFormatter } from '../../../shared/domain/money';
import { useMoneyFormatter } from '../../../shared/sync';

const ZERO_CENTS_PATTERN = /[.,]00(?=\D*$)/;

/** Formats an upgrade price as "Included", "+$850" or "+$850.50". */
export function useUpgradeFormatter(): MoneyFormatter {
  const { t } = useTranslation('catalogue');
  const formatMoney = useMoneyFormatter();
  return price => (isZero(price) ? t('included') : `+${formatMoney(price).replace(ZERO_CENTS_PATTERN, '')}`);
}
