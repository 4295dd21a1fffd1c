import { t } from 'i18next';
import type { ScreenMap } from '../../shared/navigation';
import { withCompleteReplica } from '../../shared/ui';
import type { Period } from './domain/months';
import type { SalesFigure } from './domain/sales';
import { OverviewJobsScreen } from './screens/OverviewJobsScreen';
import { OverviewLeadsScreen } from './screens/OverviewLeadsScreen';
import { OverviewScreen } from './screens/OverviewScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Overview: undefined;
      OverviewJobs: { groupKey: string; title: string };
      OverviewLeads: { figure: SalesFigure; period: Period; title: string };
    }
  }
}

export const overviewScreens: ScreenMap = {
  Overview: withCompleteReplica(OverviewScreen, () => t('overview:title')),
  OverviewJobs: OverviewJobsScreen,
  OverviewLeads: OverviewLeadsScreen,
};
