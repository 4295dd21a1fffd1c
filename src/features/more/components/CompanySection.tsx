import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Download from 'lucide-react-native/icons/download';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import Settings from 'lucide-react-native/icons/settings';
import Tags from 'lucide-react-native/icons/tags';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission } from '../../../shared/sync';
import { IconTile, ListGroup, ListRow, Section } from '../../../shared/ui';

const LINKS = [
  { routeName: 'Staff', icon: Users },
  { routeName: 'HouseTemplates', icon: House },
  { routeName: 'PriceList', icon: Tags },
  { routeName: 'StageTemplates', icon: ListChecks },
  { routeName: 'NonWorkingDays', icon: CalendarOff },
  { routeName: 'ColourCatalogue', icon: Palette },
  { routeName: 'BillingSettings', icon: Landmark },
  { routeName: 'CompanySettings', icon: Settings },
] as const;
const ADMIN_LINKS = [...LINKS, { routeName: 'DataExport', icon: Download }] as const;

export function CompanySection(): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  const links = usePermission('manageCompany') ? ADMIN_LINKS : LINKS;
  return (
    <Section title={t('company')}>
      <ListGroup>
        {links.map(({ routeName, icon }) => (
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
