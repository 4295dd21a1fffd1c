import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSessionManager, useSessionState } from '../../../shared/session';
import { Button, Text, useAction } from '../../../shared/ui';

/** Signs out without confirmation: a session with no membership has no local data to lose. */
export function SignedInAccount(): ReactNode {
  const { t } = useTranslation(['company', 'syncStatus']);
  const sessionManager = useSessionManager();
  const state = useSessionState();
  const signOut = useAction(() => sessionManager.signOut());
  if (state.status !== 'signedIn') {
    return null;
  }
  return (
    <View className="flex-row items-center gap-3 rounded-xl bg-muted px-3.5 py-1">
      <View className="flex-1">
        <Text variant="caption">{t('signedInAs')}</Text>
        <Text variant="label" numberOfLines={1}>
          {state.session.account.email}
        </Text>
      </View>
      <Button label={t('syncStatus:signOut.action')} variant="link" onPress={signOut.run} />
    </View>
  );
}
