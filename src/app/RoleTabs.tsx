import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { ColoursScreen } from '../features/colours';
import { HomeScreen } from '../features/home';
import { ProgressScreen } from '../features/jobs';
import { LeadsScreen } from '../features/leads';
import { CustomerRequestsScreen, MaintenanceScreen } from '../features/maintenance';
import { MoreScreen } from '../features/more';
import { CustomerQuotesScreen, QuotesScreen } from '../features/quotes';
import { renderScreenLayout, type TabParams } from '../shared/navigation';
import { usePermission } from '../shared/sync';
import { JobsTab } from './JobsTab';
import { TabBar } from './TabBar';

type TabDefinition = [name: keyof TabParams, screen: ComponentType];

const STAFF_TABS: TabDefinition[] = [
  ['Leads', LeadsScreen],
  ['Quotes', QuotesScreen],
  ['Jobs', JobsTab],
  ['Maintenance', MaintenanceScreen],
  ['More', MoreScreen],
];

const CUSTOMER_TABS: TabDefinition[] = [
  ['Home', HomeScreen],
  ['Quotes', CustomerQuotesScreen],
  ['Colours', ColoursScreen],
  ['Progress', ProgressScreen],
  ['Requests', CustomerRequestsScreen],
];

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs(): ReactNode {
  const tabs = usePermission('actAsStaff') ? STAFF_TABS : CUSTOMER_TABS;
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={props => <TabBar {...props} />}
    >
      {tabs.map(([name, screen]) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}
