import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PortalJob } from '../../../shared/domain/records';
import { useCurrentMember, useMemberName } from '../../../shared/sync';
import { Icon, Text } from '../../../shared/ui';

/** Tells a customer who shares their home. It renders nothing for a sole owner. */
export function JointOwnerNote({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('owners');
  const isJointOwner = useCurrentMember().id === job.jointOwnerId;
  const name = useMemberName(isJointOwner ? job.customerMemberId : job.jointOwnerId);
  if (!job.jointOwnerId || !name) {
    return null;
  }
  return (
    <View accessible className="flex-row items-center gap-3 px-4">
      <View className="w-11 items-center">
        <Icon icon={Users} color="muted-foreground" size={18} />
      </View>
      <View className="flex-1">
        <Text variant="captionStrong" color="muted-foreground">
          {t('sharedWith', { name })}
        </Text>
        <Text variant="caption">{t('sharedHint')}</Text>
      </View>
    </View>
  );
}
