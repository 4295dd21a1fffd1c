import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../../shared/domain/records';
import { DetailHeader, DetailRow, ListGroup, Notice, Screen, Text } from '../../../shared/ui';
import type { CompanyFields } from '../domain/companyFields';
import { formatSettings } from '../domain/settingLabels';
import { listSettingNames, type SettingName, type SettingsSection } from '../domain/settingsSections';

interface ReadOnlySettingsProps {
  title: string;
  company: Company;
  sections: readonly SettingsSection[];
}

export function ReadOnlySettings({ title, company, sections }: ReadOnlySettingsProps): ReactNode {
  const { t } = useTranslation('company');
  const values = formatSettings(company as CompanyFields);

  function renderSetting(name: SettingName): ReactNode {
    if (name === 'handoverChecklist' && company.handoverChecklist.length > 0) {
      return company.handoverChecklist.map((text, index) => (
        <Text key={index} className="px-4 py-3">
          {text}
        </Text>
      ));
    }
    return <DetailRow key={name} label={t(`fields.${name}`)} value={values[name] || t('notSet')} />;
  }

  return (
    <Screen isRefreshable header={<DetailHeader title={title} />}>
      <Notice tone="neutral" message={t('settings.readOnly')} />
      <ListGroup>{listSettingNames(sections).map(renderSetting)}</ListGroup>
    </Screen>
  );
}
