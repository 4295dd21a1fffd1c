import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { isZero } from '../../../shared/domain/money';
import { useMoneyFormatter } from '../../../shared/sync';
import { Icon, Text } from '../../../shared/ui';
import { formatSignedMoney } from '../../lineItems';

interface SubtotalRowsProps {
  subtotal: string;
  discount: string;
  onEditDiscount?(): void;
}

export function AmountRow({ label, amount }: { label: string; amount: string }): ReactNode {
  return (
    <View accessible className="min-h-6 flex-row items-center justify-between gap-3">
      <Text variant="secondary">{label}</Text>
      <Text variant="label" isAmount>
        {amount}
      </Text>
    </View>
  );
}

export function SubtotalRows({ subtotal, discount, onEditDiscount }: SubtotalRowsProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const subtotalRow = (
    <AmountRow label={t('totals.subtotal')} amount={formatSignedMoney(subtotal, formatMoney)} />
  );
  const deduction = isZero(discount) ? undefined : t('totals.deduction', { amount: formatMoney(discount) });

  if (!onEditDiscount) {
    return (
      <View className="gap-1">
        {subtotalRow}
        {deduction ? <AmountRow label={t('totals.discount')} amount={deduction} /> : null}
      </View>
    );
  }
  return (
    <View className="-mb-2.5">
      {subtotalRow}
      <Pressable
        role="button"
        aria-label={t(deduction ? 'discount.edit' : 'discount.add')}
        accessibilityHint={deduction}
        onPress={() => onEditDiscount()}
        className="-mt-1.5 min-h-11 flex-row items-center gap-1.5 active:opacity-60"
      >
        <Text variant="secondary" className="flex-1">
          {t('totals.discount')}
        </Text>
        {deduction ? <Icon icon={Pencil} color="link" size={14} /> : null}
        <Text variant="label" color="link" isAmount>
          {deduction ?? t('discount.add')}
        </Text>
      </Pressable>
    </View>
  );
}
