import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { Avatar, ListRow } from '../../../shared/ui';
import { LeadStatusPill } from './LeadStatusPill';

export const LeadRow = memo(function LeadRow({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation('leads');
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={lead.name}
      subtitle={lead.siteAddress ? splitAddress(lead.siteAddress).street : t('noAddress')}
      maxLineCount={1}
      leading={<Avatar name={lead.name} tone={lead.status === 'new' ? 'info' : 'neutral'} />}
      trailing={<LeadStatusPill lead={lead} />}
      onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
    />
  );
});
