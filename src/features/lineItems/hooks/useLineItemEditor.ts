import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PriceListItem } from '../../../shared/domain/records';
import { generateId } from '../../../shared/lib/generateId';
import { useConfirm, useToast } from '../../../shared/ui';
import { copyPriceListItem, type LineItem, MAX_ITEM_COUNT } from '../domain/lineItems';
import { upsertLine } from '../domain/sections';

export interface LineItemSheetProps {
  /** A new item is not among `items`. */
  item: LineItem;
  items: readonly LineItem[];
  /** `index` is within the item's section. Without it, the item goes last. */
  onSave(item: LineItem, index?: number): void;
  onRemove(): void;
  onClose(): void;
}

export interface PriceListSheetProps {
  onAdd(priceListItems: PriceListItem[]): void;
  onClose(): void;
}

interface LineItemEditor {
  /** Each is null while its sheet is closed. */
  itemSheet: LineItemSheetProps | null;
  priceListSheet: PriceListSheetProps | null;
  addItem(section: string): void;
  openPriceList(section: string): void;
  /** Referentially stable, for memoized rows. */
  editItem(item: LineItem): void;
}

/** Adds, edits, moves and removes lines. */
export function useLineItemEditor(
  items: readonly LineItem[],
  onChange: (items: LineItem[]) => void,
): LineItemEditor {
  const { t } = useTranslation('lineItems');
  const confirm = useConfirm();
  const showToast = useToast();
  const [openItem, setOpenItem] = useState<LineItem | null>(null);
  const [priceListSection, setPriceListSection] = useState<string | null>(null);

  /** Returns whether `addedCount` more items fit, and shows an error if they do not. */
  function checkCapacity(addedCount: number): boolean {
    const hasCapacity = items.length + addedCount <= MAX_ITEM_COUNT;
    if (!hasCapacity) {
      showToast(t('item.tooMany', { limit: MAX_ITEM_COUNT }), 'error');
    }
    return hasCapacity;
  }

  function addItem(section: string): void {
    if (checkCapacity(1)) {
      const unit = t('units.each');
      setOpenItem({
        id: generateId(),
        section,
        kind: 'standard',
        description: '',
        qty: '1',
        unit,
        unitPrice: '',
      });
    }
  }

  function addPriceListItems(priceListItems: PriceListItem[]): void {
    if (checkCapacity(priceListItems.length)) {
      const newLines = priceListItems.map(item =>
        copyPriceListItem({ ...item, section: priceListSection || item.section }),
      );
      onChange(newLines.reduce((lines, line) => upsertLine(lines, line), [...items]));
      setPriceListSection(null);
    }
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
    itemSheet: openItem && {
      item: openItem,
      items,
      onSave: (item, index) => commitItems(upsertLine(items, item, index)),
      onRemove: () => removeItem(openItem),
      onClose: () => setOpenItem(null),
    },
    priceListSheet:
      priceListSection === null
        ? null
        : { onAdd: addPriceListItems, onClose: () => setPriceListSection(null) },
    addItem,
    openPriceList: setPriceListSection,
    editItem: setOpenItem,
  };
}
