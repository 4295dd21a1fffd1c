import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Job } from '../../../shared/domain/records';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { useMemberName, useMoneyFormatter, usePermission, useRecord, useToday } from '../../../shared/sync';
import {
  type Action,
  Button,
  DetailRow,
  Icon,
  ListGroup,
  Section,
  Text,
  useContactActions,
} from '../../../shared/ui';
import { useOwnerNames } from '../../owners';
import { getJobStatus } from '../domain/jobStatus';

function LinkedDetailRow({ label, value, icon, onPress }: Action & { value: string }): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption">{label}</Text>
        <Text>{value}</Text>
      </View>
      <Icon icon={icon} color="muted-foreground" />
    </Pressable>
  );
}

export function JobFacts({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const { navigate } = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const canEdit = usePermission('manageSite');
  const lead = useRecord('lead', job.leadId);
  const quote = useRecord('quote', job.quoteId);
  const ownerNames = useOwnerNames(job);
  const supervisorName = useMemberName(job.supervisorId);
  const [mapAction] = useContactActions({ address: job.address });
  const isClosed = getJobStatus(job, useToday()) === 'closed';
  return (
    <Section
      title={t('detail.details')}
      action={
        canEdit && (
          <Button
            label={t('common:actions.edit')}
            variant="link"
            onPress={() => navigate('EditJob', { jobId: job.id })}
          />
        )
      }
    >
      <ListGroup>
        {mapAction && <LinkedDetailRow {...mapAction} label={t('fields.address')} value={job.address} />}
        {lead && (
          <LinkedDetailRow
            label={t('common:roles.customer')}
            value={lead.name}
            icon={ChevronRight}
            onPress={() => navigate('LeadDetail', { leadId: lead.id })}
          />
        )}
        {job.jointOwnerId && ownerNames ? (
          <LinkedDetailRow
            label={t('detail.owners')}
            value={ownerNames}
            icon={ChevronRight}
            onPress={() => navigate('Owners', { leadId: job.leadId })}
          />
        ) : null}
        <DetailRow label={t('fields.supervisorId')} value={supervisorName ?? t('unassigned')} />
        <DetailRow label={t('fields.contractDate')} value={formatFullDate(job.contractDate)} />
        {quote && (
          <LinkedDetailRow
            label={t('detail.contractPrice')}
            value={formatMoney(quote.total)}
            icon={ChevronRight}
            onPress={() => navigate('Quote', { quoteId: quote.id })}
          />
        )}
        {job.handoverDate && (
          <DetailRow label={t('detail.handedOver')} value={formatFullDate(job.handoverDate)} />
        )}
        {job.maintenanceEndsOn && (
          <DetailRow
            label={t(isClosed ? 'detail.maintenanceEnded' : 'detail.maintenanceEnds')}
            value={formatFullDate(job.maintenanceEndsOn)}
          />
        )}
      </ListGroup>
    </Section>
  );
}
