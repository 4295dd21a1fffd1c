import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../../shared/sync';
import { ListGroup, Screen, TabHeader } from '../../../shared/ui';
import { AccountSection } from '../../account';
import { ReceivablesRow } from '../../claims';
import { SetupChecklistCard } from '../../setupChecklist';
import { CompanySection } from '../components/CompanySection';
import { DeviceSection } from '../components/DeviceSection';
import { NotificationsSection } from '../components/NotificationsSection';
import { ProfileCard } from '../components/ProfileCard';
import { UpdatesRow } from '../components/UpdatesRow';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const company = useCompany();
  return (
    <Screen isRefreshable header={<TabHeader title={t('tabs.More')} subtitle={company.name} />}>
      <SetupChecklistCard />
      <ProfileCard />
      <ListGroup>
        <UpdatesRow />
        <ReceivablesRow />
      </ListGroup>
      <CompanySection />
      <NotificationsSection />
      <AccountSection />
      <DeviceSection />
    </Screen>
  );
}
