import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Member } from '../../../shared/domain/records';
import { Avatar, Button, Card, IconButton, Text } from '../../../shared/ui';
import { usePortalAccess } from '../../quotes';
import { AccessLine } from './AccessLine';

interface OwnerCardProps {
  leadId: string;
  name: string;
  email: string | null;
  /** Undefined until a quote has been sent. */
  member: Member | undefined;
  onRemove?(): void;
}

export function OwnerCard({ leadId, name, email, member, onRemove }: OwnerCardProps): ReactNode {
  const { t } = useTranslation(['owners', 'quotes']);
  const { access, canResendInvite, resendInvite } = usePortalAccess(leadId, member);
  return (
    <Card isFlush>
      <View className="gap-2 py-3.5 pl-4 pr-2">
        <View className="flex-row items-center gap-3">
          <Avatar name={name} tone="info" />
          <Text variant="cardTitle" className="flex-1">
            {name}
          </Text>
          {onRemove && (
            <IconButton
              icon={UserMinus}
              label={t('remove.label', { name })}
              variant="subtle"
              onPress={onRemove}
            />
          )}
        </View>
        {email !== '' && <Text variant="secondary">{email ?? t('noEmail')}</Text>}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 border-t border-border px-4">
        <AccessLine access={access} />
        {canResendInvite && (
          <Button
            label={t('quotes:recipient.resendInvite')}
            variant="link"
            isBusy={resendInvite.isRunning}
            onPress={resendInvite.run}
          />
        )}
      </View>
    </Card>
  );
}
