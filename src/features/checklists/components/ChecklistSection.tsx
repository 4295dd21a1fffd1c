import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ChecklistItemUpdate,
  countDoneItems,
  MAX_CHECKLIST_ITEM_COUNT,
} from '../../../shared/domain/checklists';
import type { ChecklistItem } from '../../../shared/domain/records';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { AddPill, Card, ListGroup, Section, Text, useErrorToast } from '../../../shared/ui';
import type { ChecklistParent } from '../domain/checklistParent';
import { AddItemSheet } from './AddItemSheet';
import { ChecklistRow } from './ChecklistRow';
import { ItemOptionsSheet } from './ItemOptionsSheet';
import { NotApplicableSheet } from './NotApplicableSheet';

interface ChecklistSectionProps {
  parent: ChecklistParent;
  checklist: readonly ChecklistItem[];
  isEditable: boolean;
  onUpdateItem(update: ChecklistItemUpdate): Promise<void>;
}

/** Renders nothing for an empty `checklist` that is not editable. */
export function ChecklistSection({
  parent,
  checklist,
  isEditable,
  onUpdateItem,
}: ChecklistSectionProps): ReactNode {
  const { t } = useTranslation('checklists');
  const showError = useErrorToast();
  const addSheet = useDisclosure();
  const [optionsItem, setOptionsItem] = useState<ChecklistItem | null>(null);
  const [reasonItem, setReasonItem] = useState<ChecklistItem | null>(null);
  const total = checklist.length;
  if (total === 0 && !isEditable && !addSheet.isOpen) {
    return null;
  }

  function setItemDone(item: ChecklistItem, isDone: boolean): void {
    onUpdateItem({ itemId: item.id, isDone }).catch(showError);
  }

  const canAdd = isEditable && total < MAX_CHECKLIST_ITEM_COUNT;
  return (
    <>
      <Section
        title={total > 0 ? t('title', { doneCount: countDoneItems(checklist), total }) : t('emptyTitle')}
        action={canAdd && <AddPill label={t('add.title')} onPress={addSheet.open} />}
      >
        {total > 0 ? (
          <ListGroup>
            {checklist.map(item => (
              <ChecklistRow
                key={item.id}
                item={item}
                isEditable={isEditable}
                onChange={isDone => setItemDone(item, isDone)}
                onOpenOptions={() => setOptionsItem(item)}
              />
            ))}
          </ListGroup>
        ) : (
          <Card>
            <Text variant="secondary">{t('empty')}</Text>
          </Card>
        )}
      </Section>
      {addSheet.isOpen && <AddItemSheet parent={parent} onClose={addSheet.close} />}
      {optionsItem && (
        <ItemOptionsSheet
          parent={parent}
          item={optionsItem}
          onEditReason={() => setReasonItem(optionsItem)}
          onRestore={() => setItemDone(optionsItem, false)}
          onClose={() => setOptionsItem(null)}
        />
      )}
      {reasonItem && (
        <NotApplicableSheet
          parent={parent}
          item={reasonItem}
          onSubmit={onUpdateItem}
          onClose={() => setReasonItem(null)}
        />
      )}
    </>
  );
}
