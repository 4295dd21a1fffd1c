import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { isZero } from '../../../shared/domain/money';
import { allowBlank, createMoneySchema, FormSheet, MoneyField, useAppForm } from '../../../shared/forms';
import { useMoneyFormatter } from '../../../shared/sync';
import { NO_DISCOUNT } from '../domain/quoteFields';

interface DiscountSheetProps {
  subtotal: string;
  discount: string;
  onSave(discount: string): void;
  onClose(): void;
}

export function DiscountSheet({ subtotal, discount, onSave, onClose }: DiscountSheetProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const form = useAppForm({
    schema: z.object({ discount: allowBlank(createMoneySchema()) }),
    defaultValues: { discount: isZero(discount) ? '' : discount },
    onSubmit: values => {
      onSave(values.discount ?? NO_DISCOUNT);
      onClose();
    },
  });
  return (
    <FormSheet
      title={t(isZero(discount) ? 'discount.add' : 'discount.edit')}
      form={form}
      submitLabel={t('discount.apply')}
      onClose={onClose}
    >
      <MoneyField
        form={form}
        name="discount"
        label={t('totals.discount')}
        hint={t('discount.hint', { subtotal: formatMoney(subtotal) })}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
