import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import type { Member } from '../../../shared/domain/records';
import { Avatar, Button, Card, IconButton, Text, useTheme } from '../../../shared/ui';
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
  const { isLargeText } = useTheme();
  const { access, canResendInvite, resendInvite } = usePortalAccess(leadId, member);
  return (
    <Card isFlush>
      <View className="flex-row items-center gap-3 py-3.5 pl-4 pr-2">
        {!isLargeText && <Avatar name={name} tone="info" />}
        <View className="flex-1">
          <Text variant="cardTitle">{name}</Text>
          {email !== '' && (
            <Text variant="secondary">{email ? formatWrappableEmail(email) : t('noEmail')}</Text>
          )}
        </View>
        {onRemove && (
          <View className="-ml-3">
            <IconButton
              icon={UserMinus}
              label={t('remove.label', { name })}
              variant="subtle"
              onPress={onRemove}
            />
          </View>
        )}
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
