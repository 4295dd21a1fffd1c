import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../../shared/domain/records';
import { DetailHeader, DetailRow, ListGroup, Notice, Screen } from '../../../shared/ui';
import type { CompanyFields } from '../domain/companyFields';
import { formatSettings } from '../domain/settingLabels';
import { listSettingNames, type SettingsSection } from '../domain/settingsSections';

interface ReadOnlySettingsProps {
  title: string;
  company: Company;
  sections: readonly SettingsSection[];
}

export function ReadOnlySettings({ title, company, sections }: ReadOnlySettingsProps): ReactNode {
  const { t } = useTranslation('company');
  const values = formatSettings(company as CompanyFields);
  return (
    <Screen isRefreshable header={<DetailHeader title={title} />}>
      <Notice tone="neutral" message={t('settings.readOnly')} />
      <ListGroup>
        {listSettingNames(sections).map(name => (
          <DetailRow key={name} label={t(`fields.${name}`)} value={values[name] || t('notSet')} />
        ))}
      </ListGroup>
    </Screen>
  );
}
