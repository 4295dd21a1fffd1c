import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import type { Lead, Member } from '../../../shared/domain/records';
import { useRecord } from '../../../shared/sync';
import { Button, IconTile, ListRow } from '../../../shared/ui';
import { usePortalAccess } from '../hooks/usePortalAccess';
import { useRecipient } from '../hooks/useRecipient';

interface AccessRowProps {
  leadId: string;
  email: string | null;
  member: Member | undefined;
}

function AccessRow({ leadId, email, member }: AccessRowProps): ReactNode {
  const { t } = useTranslation('quotes');
  const { access, canResendInvite, resendInvite } = usePortalAccess(leadId, member);
  return (
    <View>
      <ListRow
        title={t(`recipient.access.${access}`)}
        subtitle={email && formatWrappableEmail(email)}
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

export function RecipientRow({ lead }: { lead: Lead }): ReactNode {
  const recipient = useRecipient(lead);
  const jointOwner = useRecord('member', lead.jointOwnerId);
  return (
    <>
      <AccessRow leadId={lead.id} {...recipient} />
      {jointOwner && (
        <AccessRow leadId={lead.id} email={jointOwner.email} member={recipient.member && jointOwner} />
      )}
    </>
  );
}
