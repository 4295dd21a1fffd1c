import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { useCompany, usePermission, useRecord } from '../../../shared/sync';
import { MissingRecordScreen } from '../../../shared/ui';
import { CompanySettingsForm } from '../components/CompanySettingsForm';
import { CompanySettingsSummary } from '../components/CompanySettingsSummary';

export function CompanySettingsScreen({ route }: ScreenProps<'CompanySettings'>): ReactNode {
  const { t } = useTranslation('company');
  const company = useRecord('company', useCompany().id);
  const canEdit = usePermission('manageCompany');
  if (!company) {
    return <MissingRecordScreen title={t('settings.title')} />;
  }
  return canEdit ? (
    <CompanySettingsForm company={company} rejectionId={route.params?.rejectionId} />
  ) : (
    <CompanySettingsSummary company={company} />
  );
}
