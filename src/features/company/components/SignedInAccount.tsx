import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { useSessionState } from '../../../shared/session';
import { Button, Text } from '../../../shared/ui';
import { useSignOut } from '../../syncStatus';

export function SignedInAccount(): ReactNode {
  const { t } = useTranslation(['company', 'account', 'syncStatus']);
  const navigation = useAppNavigation();
  const state = useSessionState();
  const signOut = useSignOut();
  if (state.status !== 'signedIn') {
    return null;
  }
  return (
    <View className="rounded-xl border border-border bg-card px-3.5 pt-3">
      <Text variant="caption">{t('signedInAs')}</Text>
      <Text variant="label" numberOfLines={1}>
        {state.session.account.email}
      </Text>
      <View className="flex-row flex-wrap gap-x-6">
        <Button label={t('syncStatus:signOut.action')} variant="link" onPress={signOut.run} />
        <Button
          label={t('account:deletion.title')}
          variant="link"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </View>
  );
}
