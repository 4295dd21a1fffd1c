import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyField, SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, Screen } from '../../../shared/ui';
import { KindField, SectionField, UnitChips } from '../../lineItems';
import { usePriceListItemForm } from '../hooks/usePriceListItemForm';

export function PriceListItemScreen({ route }: ScreenProps<'PriceListItem'>): ReactNode {
  const { t } = useTranslation(['priceList', 'lineItems', 'common']);
  const { form, existingItems, menuActions } = usePriceListItemForm(route.params);
  return (
    <Screen
      header={
        <DetailHeader
          title={t(route.params.itemId ? 'form.editTitle' : 'form.newTitle')}
          menuActions={menuActions}
        />
      }
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="description"
        nextName="unitPrice"
        label={t('lineItems:item.description')}
        placeholder={t('lineItems:item.descriptionPlaceholder')}
        autoFocus={!route.params.itemId}
        multiline
        className="min-h-[72px]"
      />
      <MoneyField
        form={form}
        name="unitPrice"
        nextName="unit"
        label={t('lineItems:item.unitPrice')}
        hint={t('form.priceHint')}
      />
      <TextField
        form={form}
        name="unit"
        label={t('lineItems:item.unit')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <UnitChips form={form} name="unit" />
      <KindField form={form} name="kind" />
      <SectionField form={form} name="section" existingItems={existingItems} />
      <TextField
        form={form}
        name="code"
        label={t('form.code')}
        placeholder={t('form.codePlaceholder')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
    </Screen>
  );
}
