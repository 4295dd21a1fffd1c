import clsx from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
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
import { Button, IconButton, Text, useIsCompactWindow } from '../../../shared/ui';
import { calculateTypedLineTotal } from '../domain/lineAmounts';
import { formatQuantity, formatSignedMoney } from '../domain/lineLabels';
import { createLineItemSchema, type LineItemFormValues } from '../domain/lineSchemas';
import type { LineItemSheetProps } from '../hooks/useLineItemEditor';
import { KindField, SectionField, UnitChips } from './LineFields';

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

interface FormProps {
  form: AppForm<LineItemFormValues>;
}

function LineTotal({ form }: FormProps): ReactNode {
  const { t } = useTranslation('lineItems');
  const formatMoney = useMoneyFormatter();
  const [qty, unitPrice, kind] = useWatch({ control: form.control, name: ['qty', 'unitPrice', 'kind'] });
  const lineTotal = calculateTypedLineTotal({ qty, unitPrice, kind });
  return (
    <FieldFrame label={t('item.lineTotal')}>
      <View className="min-h-[50px] justify-center rounded-xl bg-muted px-3">
        <Text variant="bodyStrong" isAmount numberOfLines={1} adjustsFontSizeToFit className="text-right">
          {lineTotal ? formatSignedMoney(lineTotal, formatMoney) : t('item.noLineTotal')}
        </Text>
      </View>
    </FieldFrame>
  );
}

function PositionField({ form, itemCount }: FormProps & { itemCount: number }): ReactNode {
  const { t } = useTranslation('lineItems');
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

export function LineItemSheet({ item, items, onSave, onRemove, onClose }: LineItemSheetProps): ReactNode {
  const { t } = useTranslation('lineItems');
  const isCompact = useIsCompactWindow();
  const { id, ...fields } = item;
  const sectionItems = items.filter(({ section }) => section === item.section);
  const index = sectionItems.findIndex(other => other.id === id);
  const isNew = index < 0;
  const itemCount = isNew ? sectionItems.length + 1 : sectionItems.length;
  const form = useAppForm({
    schema: createLineItemSchema(itemCount),
    defaultValues: {
      ...fields,
      qty: formatQuantity(item.qty),
      position: String(isNew ? itemCount : index + 1),
    },
    onSubmit: ({ position, ...editedFields }) =>
      onSave({ ...item, ...editedFields }, editedFields.section === item.section ? position - 1 : undefined),
  });
  const isInSameSection = useWatch({ control: form.control, name: 'section' }) === item.section;
  const hasPositionError = 'position' in useFormState({ control: form.control }).errors;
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
      <UnitChips form={form} name="unit" />
      <View className={clsx('gap-3', !isCompact && 'flex-row')}>
        <View className={clsx(!isCompact && 'flex-1')}>
          <MoneyField
            form={form}
            name="unitPrice"
            label={t('item.unitPrice')}
            onSubmitEditing={form.submit}
          />
        </View>
        <View className={clsx(!isCompact && 'flex-1')}>
          <LineTotal form={form} />
        </View>
      </View>
      <KindField form={form} name="kind" />
      <SectionField form={form} name="section" existingItems={items} />
      {itemCount > 1 && (isInSameSection || hasPositionError) && (
        <PositionField form={form} itemCount={itemCount} />
      )}
      {!isNew && <Button label={t('item.remove')} icon={Trash} variant="link" onPress={onRemove} />}
    </FormSheet>
  );
}
