import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReorderSheet } from '../../../shared/forms';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { type ActionSheet, type MenuAction, useConfirm } from '../../../shared/ui';
import type { LineItem } from '../domain/lineItems';
import { formatSectionName } from '../domain/lineLabels';
import { listSectionNames, orderSections, removeSection, renameSection } from '../domain/sections';

export interface SectionNameSheetProps {
  /** Omitted for a new section. */
  name?: string;
  onSave(name: string): void;
  onClose(): void;
}

interface SectionEditor {
  /** Each is null while its sheet is closed. */
  menuSheet: ComponentProps<typeof ActionSheet> | null;
  renameSheet: SectionNameSheetProps | null;
  reorderSheet: ComponentProps<typeof ReorderSheet> | null;
  openMenu(name: string): void;
}

/** Renames, reorders and removes whole sections. */
export function useSectionEditor(
  items: readonly LineItem[],
  onChange: (items: LineItem[]) => void,
): SectionEditor {
  const { t } = useTranslation('lineItems');
  const confirm = useConfirm();
  const reordering = useDisclosure();
  const [menuName, setMenuName] = useState<string | null>(null);
  const [renamedName, setRenamedName] = useState<string | null>(null);
  const sectionNames = listSectionNames(items);

  async function confirmRemoval(name: string): Promise<void> {
    const remainingItems = removeSection(items, name);
    const isConfirmed = await confirm({
      title: t('section.removeTitle'),
      message: t('section.removeMessage', {
        name: formatSectionName(name),
        count: items.length - remainingItems.length,
      }),
      confirmLabel: t('item.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onChange(remainingItems);
    }
  }

  function listMenuActions(name: string): MenuAction[] {
    const reorderAction = { label: t('section.reorder'), icon: ArrowUpDown, onPress: reordering.open };
    return [
      { label: t('section.rename'), icon: Pencil, onPress: () => setRenamedName(name) },
      ...(sectionNames.length > 1 ? [reorderAction] : []),
      { label: t('section.remove'), icon: Trash, onPress: () => confirmRemoval(name), isDestructive: true },
    ];
  }

  return {
    menuSheet:
      menuName === null
        ? null
        : {
            title: formatSectionName(menuName),
            actions: listMenuActions(menuName),
            onClose: () => setMenuName(null),
          },
    renameSheet:
      renamedName === null
        ? null
        : {
            name: renamedName,
            onSave: newName => onChange(renameSection(items, renamedName, newName)),
            onClose: () => setRenamedName(null),
          },
    reorderSheet: reordering.isOpen
      ? {
          title: t('section.reorder'),
          items: sectionNames.map(name => ({ id: name, name: formatSectionName(name) })),
          onSave: async orderedNames => onChange(orderSections(items, orderedNames)),
          onClose: reordering.close,
        }
      : null,
    openMenu: setMenuName,
  };
}
