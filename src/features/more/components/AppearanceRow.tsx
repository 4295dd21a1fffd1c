import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import {
  IconTile,
  ListRow,
  OptionSheet,
  type ThemePreference,
  useAction,
  useTheme,
} from '../../../shared/ui';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('more');
  const { preference, savePreference } = useTheme();
  const preferenceChange = useAction(savePreference);
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={t('appearance.title')}
        subtitle={t(`appearance.${preference}`)}
        leading={<IconTile icon={SunMoon} tone="neutral" />}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('appearance.title')}
          options={THEME_PREFERENCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
          value={preference}
          onSelect={preferenceChange.run}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
