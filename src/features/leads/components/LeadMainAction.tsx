import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { Button } from '../../../shared/ui';
import { LeadQuoteButton } from '../../quotes';

/** The next step for a lead: quote it, start its job, or open that job. */
export function LeadMainAction({ lead, jobId }: { lead: Lead; jobId: string | undefined }): ReactNode {
  const { t } = useTranslation('leads');
  const navigation = useAppNavigation();
  if (jobId) {
    return (
      <Button
        label={t('detail.openJob')}
        icon={HardHat}
        onPress={() => navigation.navigate('JobDetail', { jobId })}
      />
    );
  }
  if (lead.status === 'won') {
    return (
      <Button
        label={t('detail.startJob')}
        icon={HardHat}
        onPress={() => navigation.navigate('ConvertLead', { leadId: lead.id })}
      />
    );
  }
  return <LeadQuoteButton leadId={lead.id} />;
}
