import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseTemplate } from '../../../shared/domain/records';
import { ListGroup, ListRow, Section } from '../../../shared/ui';
import { useTemplateSummaries } from '../hooks/useTemplateSummaries';
import { TemplateRow } from './TemplateRow';

const MAX_SHORTCUT_COUNT = 3;

interface TemplateShortcutsProps {
  onSelect(template: HouseTemplate): void;
  onShowAll(): void;
}

/** The first few templates, for a quote that has no items yet. */
export function TemplateShortcuts({ onSelect, onShowAll }: TemplateShortcutsProps): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const templates = useTemplateSummaries();
  if (templates.length === 0) {
    return null;
  }
  return (
    <Section title={t('picker.title')}>
      <ListGroup>
        {templates.slice(0, MAX_SHORTCUT_COUNT).map(template => (
          <TemplateRow key={template.id} template={template} onPress={() => onSelect(template)} />
        ))}
        {templates.length > MAX_SHORTCUT_COUNT && (
          <ListRow
            title={t('picker.showAll', { count: templates.length })}
            titleColor="link"
            onPress={onShowAll}
          />
        )}
      </ListGroup>
    </Section>
  );
}
