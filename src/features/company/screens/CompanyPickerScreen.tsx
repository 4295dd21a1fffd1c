import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { useSessionState } from '../../../shared/session';
import { Button, Notice, Screen, TabHeader } from '../../../shared/ui';
import { CompanyList } from '../components/CompanyList';
import { SignedInAccount } from '../components/SignedInAccount';

export function CompanyPickerScreen(): ReactNode {
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  const state = useSessionState();
  if (state.status !== 'signedIn') {
    return null;
  }
  return (
    <Screen header={<TabHeader title={t('picker.title')} subtitle={t('picker.subtitle')} />}>
      {state.revokedCompanyName ? (
        <Notice tone="warning" message={t('picker.revoked', { companyName: state.revokedCompanyName })} />
      ) : null}
      <CompanyList memberships={state.session.memberships} />
      <Button
        label={t('picker.openSetup')}
        icon={Plus}
        variant="link"
        onPress={() => navigation.navigate('CompanySetup', { isFromPicker: true })}
      />
      <View className="grow justify-end">
        <SignedInAccount />
      </View>
    </Screen>
  );
}
