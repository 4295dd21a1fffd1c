import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { ActionTiles, IconTile, ListGroup, ListRow, Section, useContactActions } from '../../../shared/ui';

export function CustomerSection({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const customer = useRecord('member', job.customerMemberId);
  const lead = useRecord('lead', job.leadId);
  const contactActions = useContactActions({
    phone: lead?.phone ?? customer?.phone,
    email: customer?.email,
    address: job.address,
  });
  return (
    <Section title={t('detail.customer', { name: customer?.name ?? '' })}>
      <ActionTiles actions={contactActions} />
      <ListGroup>
        <ListRow
          title={t('detail.openJob')}
          subtitle={job.address}
          leading={<IconTile icon={HardHat} />}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      </ListGroup>
    </Section>
  );
}
