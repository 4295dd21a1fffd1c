import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { usePermission, useRecord } from '../../../shared/sync';
import { MissingRecordScreen } from '../../../shared/ui';
import { ReadOnlyTemplate } from '../components/ReadOnlyTemplate';
import { TemplateEditor } from '../components/TemplateEditor';

export function HouseTemplateScreen({ route }: ScreenProps<'HouseTemplate'>): ReactNode {
  const { t } = useTranslation('houseTemplates');
  const canEdit = usePermission('manageSales');
  const template = useRecord('houseTemplate', route.params.templateId);
  if (canEdit) {
    return <TemplateEditor params={route.params} />;
  }
  return template ? (
    <ReadOnlyTemplate template={template} />
  ) : (
    <MissingRecordScreen title={t('editor.title')} />
  );
}
