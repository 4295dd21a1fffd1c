import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type AppForm,
  FieldFrame,
  FormSheet,
  MoneyField,
  TextField,
  useAppForm,
} from '../../../shared/forms';
import { useMoneyFormatter } from '../../../shared/sync';
import { Button, FilterChips, IconButton, Text } from '../../../shared/ui';
import {
  calculateTypedLineTotal,
  createLineItemSchema,
  formatQuantity,
  type LineItemFormValues,
} from '../domain/lineItems';
import type { LineItemSheetProps } from '../hooks/useLineItemEditor';

const COMMON_UNITS = ['each', 'metre', 'squareMetre', 'cubicMetre', 'hour', 'set'] as const;
const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface FormProps {
  form: AppForm<LineItemFormValues>;
}

function UnitChips({ form }: FormProps): ReactNode {
  const { t } = useTranslation('quotes');
  const unit = useWatch({ control: form.control, name: 'unit' });
  return (
    <FilterChips<string>
      label={t('item.commonUnits')}
      options={COMMON_UNITS.map(key => ({ value: t(`units.${key}`), label: t(`units.${key}`) }))}
      value={unit}
      onChange={value => form.setValue('unit', value, USER_EDIT)}
    />
  );
}

function LineTotal({ form }: FormProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const [qty, unitPrice] = useWatch({ control: form.control, name: ['qty', 'unitPrice'] });
  const lineTotal = calculateTypedLineTotal(qty, unitPrice);
  return (
    <FieldFrame label={t('item.lineTotal')}>
      <View className="min-h-[50px] justify-center rounded-xl bg-muted px-3">
        <Text variant="bodyStrong" isAmount numberOfLines={1} adjustsFontSizeToFit className="text-right">
          {lineTotal ? formatMoney(lineTotal) : t('item.noLineTotal')}
        </Text>
      </View>
    </FieldFrame>
  );
}

function PositionField({ form, itemCount }: FormProps & { itemCount: number }): ReactNode {
  const { t } = useTranslation('quotes');
  const position = Number(useWatch({ control: form.control, name: 'position' })) || 1;

  function moveItem(offset: number): void {
    form.setValue('position', String(position + offset), USER_EDIT);
  }

  return (
    <TextField
      form={form}
      name="position"
      label={t('item.position')}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <View className="flex-row items-center">
          <Text variant="secondary" className="pr-2">
            {t('item.positionLimit', { itemCount })}
          </Text>
          <IconButton
            icon={ArrowUp}
            label={t('item.moveUp')}
            isDisabled={position <= 1}
            onPress={() => moveItem(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('item.moveDown')}
            isDisabled={position >= itemCount}
            onPress={() => moveItem(1)}
          />
        </View>
      }
    />
  );
}

export function LineItemSheet({
  item,
  isNew,
  index,
  itemCount,
  onSave,
  onRemove,
  onClose,
}: LineItemSheetProps): ReactNode {
  const { t } = useTranslation('quotes');
  const { id, ...fields } = item;
  const form = useAppForm({
    schema: createLineItemSchema(itemCount),
    defaultValues: { ...fields, qty: formatQuantity(item.qty), position: String(index + 1) },
    onSubmit: ({ position, ...editedFields }) => onSave({ id, ...editedFields }, position - 1),
  });
  return (
    <FormSheet
      title={t(isNew ? 'item.newTitle' : 'item.editTitle')}
      form={form}
      submitLabel={t('item.save')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="description"
        nextName="qty"
        label={t('item.description')}
        placeholder={t('item.descriptionPlaceholder')}
        autoFocus={isNew}
        multiline
        className="max-h-40 min-h-[72px]"
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <TextField
            form={form}
            name="qty"
            nextName="unitPrice"
            label={t('item.qty')}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <View className="flex-1">
          <TextField
            form={form}
            name="unit"
            nextName="unitPrice"
            label={t('item.unit')}
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
          />
        </View>
      </View>
      <UnitChips form={form} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <MoneyField
            form={form}
            name="unitPrice"
            label={t('item.unitPrice')}
            onSubmitEditing={form.submit}
          />
        </View>
        <View className="flex-1">
          <LineTotal form={form} />
        </View>
      </View>
      {itemCount > 1 && <PositionField form={form} itemCount={itemCount} />}
      {!isNew && <Button label={t('item.remove')} icon={Trash} variant="link" onPress={onRemove} />}
    </FormSheet>
  );
}
