import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { generateId } from '../../../shared/lib/generateId';
import { useConfirm, useToast } from '../../../shared/ui';
import { type LineItem, MAX_ITEM_COUNT, upsertItem } from '../domain/lineItems';

export interface LineItemSheetProps {
  item: LineItem;
  isNew: boolean;
  index: number;
  /** Includes a new item. */
  itemCount: number;
  onSave(item: LineItem, index: number): void;
  onRemove(): void;
  onClose(): void;
}

interface LineItemEditor {
  /** Null while the sheet is closed. */
  sheetProps: LineItemSheetProps | null;
  addItem(): void;
  /** Referentially stable, for memoized rows. */
  editItem(item: LineItem): void;
}

/** Adds, edits, moves and removes priced items through `LineItemSheet`. It knows nothing of quotes. */
export function useLineItemEditor(
  items: readonly LineItem[],
  onChange: (items: LineItem[]) => void,
): LineItemEditor {
  const { t } = useTranslation('quotes');
  const confirm = useConfirm();
  const showToast = useToast();
  const [openItem, setOpenItem] = useState<LineItem | null>(null);
  const openIndex = items.findIndex(({ id }) => id === openItem?.id);
  const isNew = openIndex < 0;

  function addItem(): void {
    if (items.length >= MAX_ITEM_COUNT) {
      showToast(t('item.tooMany', { limit: MAX_ITEM_COUNT }), 'error');
      return;
    }
    setOpenItem({ id: generateId(), description: '', qty: '1', unit: t('units.each'), unitPrice: '' });
  }

  function commitItems(newItems: LineItem[]): void {
    onChange(newItems);
    setOpenItem(null);
  }

  async function removeItem(item: LineItem): Promise<void> {
    const warning = {
      title: t('item.removeTitle'),
      message: item.description,
      confirmLabel: t('item.removeConfirm'),
      isDestructive: true,
    };
    if (await confirm(warning)) {
      commitItems(items.filter(({ id }) => id !== item.id));
    }
  }

  return {
    sheetProps: openItem && {
      item: openItem,
      isNew,
      index: isNew ? items.length : openIndex,
      itemCount: isNew ? items.length + 1 : items.length,
      onSave: (item, index) => commitItems(upsertItem(items, item, index)),
      onRemove: () => removeItem(openItem),
      onClose: () => setOpenItem(null),
    },
    addItem,
    editItem: setOpenItem,
  };
}
