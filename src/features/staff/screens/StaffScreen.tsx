import ArrowRight from 'lucide-react-native/icons/arrow-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import { Button, DetailHeader, EmptyState, ListScreen, Notice, TabHeader } from '../../../shared/ui';
import { InviteRow } from '../components/InviteRow';
import { MemberRow } from '../components/MemberRow';
import { OfflineNotice } from '../components/OfflineNotice';
import { WelcomeCard } from '../components/WelcomeCard';
import { useStaffScreen } from '../hooks/useStaffScreen';

export function StaffScreen({ route }: ScreenProps<'Staff'>): ReactNode {
  const { t } = useTranslation('staff');
  const { sections, canManage, hasColleagues, inviteStaff, openTabs } = useStaffScreen();
  const isOnboarding = route.params?.isOnboarding ?? false;
  const adminFooter = (
    <>
      <OfflineNotice />
      <Button
        label={t('list.invite')}
        icon={UserPlus}
        variant={isOnboarding ? 'secondary' : 'primary'}
        onPress={inviteStaff}
      />
      {isOnboarding && <Button label={t('welcome.continue')} trailingIcon={ArrowRight} onPress={openTabs} />}
    </>
  );
  return (
    <ListScreen
      header={isOnboarding ? <TabHeader title={t('list.title')} /> : <DetailHeader title={t('list.title')} />}
      footer={canManage && adminFooter}
      sections={sections}
      renderItem={item => ('expiresAt' in item ? <InviteRow invite={item} /> : <MemberRow member={item} />)}
      trailingContent={
        !hasColleagues &&
        !isOnboarding && (
          <EmptyState icon={Users} title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
        )
      }
    >
      {canManage ? isOnboarding && <WelcomeCard /> : <Notice tone="neutral" message={t('list.readOnly')} />}
    </ListScreen>
  );
}
