import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../../shared/domain/records';
import { DetailHeader, DetailRow, ListGroup, Notice, Screen, Text, TextSection } from '../../../shared/ui';
import { type CompanyFields, QUOTE_TEXT_NAMES } from '../domain/companyFields';
import { formatSettings } from '../domain/settingLabels';
import { listSettingNames, type SettingName, type SettingsSection } from '../domain/settingsSections';

const TEXT_MARKERS = { quoteInclusions: 'check', quoteExclusions: 'cross', quoteTerms: undefined } as const;

interface ReadOnlySettingsProps {
  title: string;
  company: Company;
  sections: readonly SettingsSection[];
}

export function ReadOnlySettings({ title, company, sections }: ReadOnlySettingsProps): ReactNode {
  const { t } = useTranslation('company');
  const values = formatSettings(company as CompanyFields);
  const names = listSettingNames(sections);
  // A quote text that is not set stays a row, which says so.
  const textNames = QUOTE_TEXT_NAMES.filter(name => names.includes(name) && company[name] !== '');
  const rowNames = names.filter(name => !textNames.some(textName => textName === name));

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
      <ListGroup>{rowNames.map(renderSetting)}</ListGroup>
      {textNames.map(name => (
        <TextSection
          key={name}
          title={t(`fields.${name}`)}
          text={company[name]}
          marker={TEXT_MARKERS[name]}
        />
      ))}
    </Screen>
  );
}
