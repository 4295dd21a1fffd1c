import Building from 'lucide-react-native/icons/building';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import KeyRound from 'lucide-react-native/icons/key-round';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany, useRecord } from '../../../shared/sync';
import { DetailHeader, IconTile, ListGroup, ListRow, MissingRecordScreen, Screen } from '../../../shared/ui';
import { LetterheadCard } from '../components/LetterheadCard';
import type { CompanyFields } from '../domain/companyFields';
import { summarizeSections } from '../domain/settingLabels';
import { SETTINGS_SECTIONS } from '../domain/settingsSections';

const SECTION_ICONS = {
  details: Building,
  regional: Percent,
  quotes: FileText,
  jobs: HardHat,
  handover: KeyRound,
};

export function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  const company = useRecord('company', useCompany().id);
  if (!company) {
    return <MissingRecordScreen title={t('settings.title')} />;
  }
  const summaries = summarizeSections(company as CompanyFields);
  return (
    <Screen isRefreshable header={<DetailHeader title={t('settings.title')} />}>
      <LetterheadCard company={company} />
      <ListGroup>
        {SETTINGS_SECTIONS.map(section => (
          <ListRow
            key={section}
            title={t(`sections.${section}`)}
            subtitle={summaries[section]}
            leading={<IconTile icon={SECTION_ICONS[section]} />}
            onPress={() => navigation.navigate('CompanySettingsSection', { sections: [section] })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
