import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateIncludedTax, isZero } from '../../../shared/domain/money';
import { useCompany, useMoneyFormatter, useRecord } from '../../../shared/sync';
import { Text, useIsCompactWindow } from '../../../shared/ui';
import { formatSignedMoney } from '../domain/lineLabels';
import { getTaxKind } from '../domain/taxKind';

interface TotalBannerProps {
  total: string;
  /** The tax details at the time of sending. Without it, the company's current rate applies. */
  snapshot?: { taxRate: string } | null;
}

export function TotalBanner({ total, snapshot }: TotalBannerProps): ReactNode {
  const { t } = useTranslation('lineItems');
  const formatMoney = useMoneyFormatter();
  const isCompact = useIsCompactWindow();
  const { id: companyId, country } = useCompany();
  const company = useRecord('company', companyId);
  const taxRate = (snapshot ?? company)?.taxRate ?? '0';
  const includedTax = !isZero(taxRate) && (
    <Text variant="caption" color="on-primary" maxFontSizeMultiplier={1.3}>
      {t(`totals.includes.${getTaxKind(country)}`, {
        amount: formatSignedMoney(calculateIncludedTax(total, taxRate), formatMoney),
      })}
    </Text>
  );
  return (
    <View accessible role="summary" className="min-h-[60px] justify-center rounded-2xl bg-inverse px-4 py-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="bodyStrong" color="on-primary" maxFontSizeMultiplier={1.3}>
            {t('totals.total')}
          </Text>
          {!isCompact && includedTax}
        </View>
        <Text variant="heading" color="on-primary" isAmount maxFontSizeMultiplier={1.2}>
          {formatSignedMoney(total, formatMoney)}
        </Text>
      </View>
      {isCompact && <View className="items-end">{includedTax}</View>}
    </View>
  );
}
