import { t } from 'i18next';
import { memo, type ReactNode } from 'react';
import type { Lead } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { Avatar, ListRow } from '../../../shared/ui';
import { LeadStatusPill } from './LeadStatusPill';

interface LeadRowProps {
  lead: Lead;
  isDue: boolean;
  today: string;
}

export const LeadRow = memo(function LeadRow({ lead, isDue, today }: LeadRowProps): ReactNode {
  const navigation = useAppNavigation();
  const street = lead.siteAddress ? splitAddress(lead.siteAddress).street : t('leads:noAddress');
  const isOverdue = isDue && lead.followUpOn !== today;
  const dueTone = isOverdue ? 'danger' : 'info';
  return (
    <ListRow
      title={lead.name}
      subtitle={joinDetails(isOverdue && t('leads:followUp.overdue'), street)}
      leading={<Avatar name={lead.name} tone={isDue ? dueTone : 'neutral'} />}
      summary={<LeadStatusPill lead={lead} />}
      onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
    />
  );
});
