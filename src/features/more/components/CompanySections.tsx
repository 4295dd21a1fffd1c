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

const SALES_LINKS = [
  { routeName: 'HouseTemplates', icon: House },
  { routeName: 'PriceList', icon: Tags },
] as const;
const BUILDING_LINKS = [
  { routeName: 'StageTemplates', icon: ListChecks },
  { routeName: 'NonWorkingDays', icon: CalendarOff },
  { routeName: 'ColourCatalogue', icon: Palette },
] as const;
const COMPANY_LINKS = [
  { routeName: 'Staff', icon: Users },
  { routeName: 'BillingSettings', icon: Landmark },
  { routeName: 'CompanySettings', icon: Settings },
] as const;
const ADMIN_COMPANY_LINKS = [...COMPANY_LINKS, { routeName: 'DataExport', icon: Download }] as const;

export function CompanySections(): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  const isAdmin = usePermission('manageCompany');
  const sections = [
    { title: t('sales'), links: SALES_LINKS },
    { title: t('building'), links: BUILDING_LINKS },
    { title: t('company'), links: isAdmin ? ADMIN_COMPANY_LINKS : COMPANY_LINKS },
  ];
  return sections.map(({ title, links }) => (
    <Section key={title} title={title}>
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
  ));
}
