import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HouseTemplate } from '../../../shared/domain/records';
import { OptionSheet } from '../../../shared/ui';
import { useTemplateSummaries } from '../hooks/useTemplateSummaries';

interface TemplatePickerSheetProps {
  onSelect(template: HouseTemplate): void;
  onClose(): void;
}

export function TemplatePickerSheet({ onSelect, onClose }: TemplatePickerSheetProps): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const templates = useTemplateSummaries();
  const options = templates.map(({ id, name, description }) => ({ value: id, label: name, description }));

  function selectTemplate(templateId: string): void {
    const template = templates.find(({ id }) => id === templateId);
    if (template) {
      onSelect(template);
    }
  }

  return (
    <OptionSheet title={t('picker.title')} options={options} onSelect={selectTemplate} onClose={onClose} />
  );
}
