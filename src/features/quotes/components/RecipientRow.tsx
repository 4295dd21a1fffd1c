import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lead } from '../../../shared/domain/records';
import { Button, IconTile, ListRow } from '../../../shared/ui';
import { useRecipientRow } from '../hooks/useRecipientRow';

export function RecipientRow({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation('quotes');
  const { email, access, canResendInvite, resendInvite } = useRecipientRow(lead);
  return (
    <View>
      <ListRow
        title={t(`recipient.access.${access}`)}
        subtitle={email}
        maxLineCount={0}
        leading={<IconTile icon={Mail} tone={access === 'joined' ? 'success' : 'warning'} />}
      />
      {canResendInvite && (
        <Button
          label={t('recipient.resendInvite')}
          variant="link"
          isBusy={resendInvite.isRunning}
          onPress={resendInvite.run}
          className="-mt-4 ml-[72px] self-start"
        />
      )}
    </View>
  );
}
