import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany, usePermission } from '../../../shared/sync';
import { ListGroup, Screen, TabHeader } from '../../../shared/ui';
import { AccountSection } from '../../account';
import { ReceivablesRow } from '../../claims';
import { OverviewRow } from '../../overview';
import { SetupChecklistCard } from '../../setupChecklist';
import { CompanySections } from '../components/CompanySections';
import { DeviceSection } from '../components/DeviceSection';
import { NotificationsSection } from '../components/NotificationsSection';
import { ProfileCard } from '../components/ProfileCard';
import { UpdatesRow } from '../components/UpdatesRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  const isAdmin = usePermission('manageCompany');
  return (
    <Screen isRefreshable header={<TabHeader title={t('tabs.More')} subtitle={company.name} />}>
      <SetupChecklistCard />
      <ProfileCard />
      <ListGroup>
        <UpdatesRow />
        {isAdmin && <OverviewRow />}
        <ReceivablesRow />
      </ListGroup>
      <CompanySections />
      <NotificationsSection />
      <AccountSection />
      <DeviceSection />
    </Screen>
  );
}
