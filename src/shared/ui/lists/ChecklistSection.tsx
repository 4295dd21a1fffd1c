import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countDoneItems } from '../../domain/checklists';
import type { ChecklistItem } from '../../domain/records';
import { formatRelativeDate } from '../../i18n/formatDates';
import { CheckboxRow } from './CheckboxRow';
import { ListGroup } from './ListGroup';
import { Section } from './Section';

interface ChecklistSectionProps {
  checklist: readonly ChecklistItem[];
  /** Without it, the checklist is read-only. */
  onChange?(itemId: string, isDone: boolean): void;
}

/** Renders nothing for an empty `checklist`. */
export function ChecklistSection({ checklist, onChange }: ChecklistSectionProps): ReactNode {
  const { t } = useTranslation();
  if (checklist.length === 0) {
    return null;
  }
  return (
    <Section title={t('checklistTitle', { doneCount: countDoneItems(checklist), total: checklist.length })}>
      <ListGroup>
        {checklist.map(item => (
          <CheckboxRow
            key={item.id}
            label={item.text}
            detail={item.doneAt ? formatRelativeDate(item.doneAt) : undefined}
            isChecked={item.done}
            onChange={onChange && (isDone => onChange(item.id, isDone))}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
