import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailHeader, Screen } from '../../../shared/ui';
import { AccountSection } from '../../account';
import { BuilderSection } from '../components/BuilderSection';
import { DeviceSection } from '../components/DeviceSection';
import { NotificationsSection } from '../components/NotificationsSection';
import { ProfileCard } from '../components/ProfileCard';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation('more');
  return (
    <Screen isRefreshable header={<DetailHeader title={t('account.title')} />}>
      <ProfileCard />
      <BuilderSection />
      <NotificationsSection />
      <AccountSection />
      <DeviceSection />
    </Screen>
  );
}
