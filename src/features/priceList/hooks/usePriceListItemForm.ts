import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceListItem } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRecords, useRejectedPayload } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm } from '../../../shared/ui';
import {
  createPriceListItem,
  deletePriceListItem,
  updatePriceListItem,
} from '../application/priceListMutations';
import {
  createPriceListItemSchema,
  type PriceListFields,
  type PriceListFormValues,
} from '../domain/priceListFields';

interface PriceListItemViewModel {
  form: AppForm<PriceListFormValues>;
  existingItems: readonly PriceListItem[];
  menuActions: MenuAction[];
}

function toFormValues({
  code,
  description = '',
  unit = '',
  unitPrice = '',
  section = '',
  kind = 'standard',
}: Partial<PriceListFields>): PriceListFormValues {
  return { code: code ?? '', description, unit, unitPrice, section, kind };
}

export function usePriceListItemForm({
  itemId,
  rejectionId,
}: RouteParams['PriceListItem']): PriceListItemViewModel {
  const { t } = useTranslation(['priceList', 'lineItems', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const existingItems = useRecords('priceListItem');
  const item = useRecord('priceListItem', itemId);
  // Conflicts are judged against the values that the form opened with.
  const [originalItem] = useState(item);
  const rejectedCreate = useRejectedPayload(createPriceListItem, rejectionId);
  const rejectedChanges = useRejectedPayload(updatePriceListItem, rejectionId)?.patch.changes;
  // The entries queued behind a refused one refer to its id.
  const [targetId] = useState(() => itemId ?? rejectedCreate?.id ?? generateId());

  async function saveItem(fields: PriceListFields): Promise<void> {
    const patch = originalItem && buildPatch(originalItem, fields);
    // An item that was deleted elsewhere is created again, so that the typed values are not lost.
    if (!item) {
      await mutate(createPriceListItem, { id: targetId, fields }, { rejectionId });
    } else if (patch) {
      await mutate(updatePriceListItem, { id: item.id, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createPriceListItemSchema(existingItems, itemId),
    defaultValues: toFormValues({
      unit: t('lineItems:units.each'),
      ...originalItem,
      ...rejectedCreate?.fields,
      ...rejectedChanges,
    }),
    onSubmit: saveItem,
  });
  useUnsavedChangesGuard(form, itemId || rejectionId ? undefined : 'newPriceListItem');

  const deletion = useAction(async (id: string) => {
    const warning = { title: t('form.deleteTitle'), message: t('form.deleteMessage'), isDestructive: true };
    if (await confirm({ ...warning, confirmLabel: t('common:actions.delete') })) {
      form.reset();
      await mutate(deletePriceListItem, { id });
      navigation.goBack();
    }
  });

  return {
    form,
    existingItems,
    menuActions: item
      ? [{ label: t('form.delete'), icon: Trash, onPress: () => deletion.run(item.id), isDestructive: true }]
      : [],
  };
}
