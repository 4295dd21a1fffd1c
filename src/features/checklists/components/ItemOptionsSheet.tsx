import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChecklistItem } from '../../../shared/domain/records';
import { useMutate } from '../../../shared/sync';
import { ActionSheet, type MenuAction, useAction, useConfirm } from '../../../shared/ui';
import { deleteChecklistItem } from '../application/checklistMutations';
import type { ChecklistParent } from '../domain/checklistParent';

interface ItemOptionsSheetProps {
  parent: ChecklistParent;
  item: ChecklistItem;
  onEditReason(): void;
  onRestore(): void;
  onClose(): void;
}

export function ItemOptionsSheet({
  parent,
  item,
  onEditReason,
  onRestore,
  onClose,
}: ItemOptionsSheetProps): ReactNode {
  const { t } = useTranslation('checklists');
  const mutate = useMutate();
  const confirm = useConfirm();

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('item.removeTitle'),
      message: t('item.removeMessage', { text: item.text }),
      confirmLabel: t('item.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteChecklistItem, { parent, id: item.id });
    }
  });

  const stateActions: MenuAction[] = item.notApplicableReason
    ? [
        { label: t('item.changeReason'), icon: Pencil, onPress: onEditReason },
        { label: t('item.restore'), icon: RotateCcw, onPress: onRestore },
      ]
    : [{ label: t('item.notApplicable'), icon: CircleMinus, onPress: onEditReason }];
  const deleteAction = { label: t('item.remove'), icon: Trash, onPress: deletion.run, isDestructive: true };
  return (
    <ActionSheet
      title={item.text}
      actions={item.addedBy ? [...stateActions, deleteAction] : stateActions}
      onClose={onClose}
    />
  );
}
