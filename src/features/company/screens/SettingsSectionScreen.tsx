import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { useCompany, usePermission, useRecord } from '../../../shared/sync';
import { MissingRecordScreen } from '../../../shared/ui';
import { ReadOnlySettings } from '../components/ReadOnlySettings';
import { SettingsForm } from '../components/SettingsForm';

export function SettingsSectionScreen({
  route: { params },
}: ScreenProps<'CompanySettingsSection'>): ReactNode {
  const { t } = useTranslation('company');
  const company = useRecord('company', useCompany().id);
  const canEdit = usePermission('manageCompany');
  const [section, ...otherSections] = params.sections;
  const title = t(section && otherSections.length === 0 ? `sections.${section}` : 'settings.title');
  if (!company) {
    return <MissingRecordScreen title={title} />;
  }
  return canEdit ? (
    <SettingsForm title={title} company={company} params={params} />
  ) : (
    <ReadOnlySettings title={title} company={company} sections={params.sections} />
  );
}
