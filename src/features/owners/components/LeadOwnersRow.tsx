import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMemberName } from '../../../shared/sync';
import { Avatar, IconTile, ListRow } from '../../../shared/ui';

export function LeadOwnersRow({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation('owners');
  const { navigate } = useAppNavigation();
  const name = useMemberName(lead.jointOwnerId);
  return (
    <ListRow
      title={name ?? t('addLink')}
      subtitle={t(name ? 'jointOwner' : 'addHint')}
      leading={name ? <Avatar name={name} tone="info" /> : <IconTile icon={UserPlus} />}
      onPress={() => navigate('Owners', { leadId: lead.id, isAdding: !lead.jointOwnerId })}
    />
  );
}
