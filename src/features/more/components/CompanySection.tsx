import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { IconTile, ListGroup, ListRow, Section } from '../../../shared/ui';

const LINKS = [
  { routeName: 'Staff', icon: Users },
  { routeName: 'StageTemplates', icon: ListChecks },
  { routeName: 'ColourCatalogue', icon: Palette },
  { routeName: 'CompanySettings', icon: Settings },
] as const;

export function CompanySection(): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  return (
    <Section title={t('company')}>
      <ListGroup>
        {LINKS.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            title={t(`links.${routeName}.title`)}
            subtitle={t(`links.${routeName}.subtitle`)}
            leading={<IconTile icon={icon} />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
