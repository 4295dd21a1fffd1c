import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentMember, useWorkspace } from '../../../shared/sync';
import { Button, DetailHeader, Notice, Screen } from '../../../shared/ui';
import { CompanyList } from '../../company';
import { useMemberships } from '../hooks/useMemberships';

export function SwitchCompanyScreen(): ReactNode {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const currentCompanyId = useWorkspace().membership.companyId;
  const memberships = useMemberships();
  const { email } = useCurrentMember();
  return (
    <Screen
      header={<DetailHeader title={t('companies.title')} />}
      footer={
        <Button
          label={t('companies.join')}
          icon={KeyRound}
          variant="secondary"
          onPress={() => navigation.navigate('RedeemInvite', { email })}
        />
      }
    >
      <CompanyList memberships={memberships} currentCompanyId={currentCompanyId} />
      <Notice tone="neutral" message={t(memberships.length > 1 ? 'companies.hint' : 'companies.joinHint')} />
    </Screen>
  );
}
