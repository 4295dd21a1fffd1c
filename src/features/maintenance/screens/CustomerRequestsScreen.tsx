import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { useAppNavigation } from '../../../shared/navigation';
import { useCompany } from '../../../shared/sync';
import { Button, EmptyState, IconButton, ListScreen, Screen, TabHeader } from '../../../shared/ui';
import { JobSwitcher, useCustomerJob } from '../../customerJob';
import { CoverCard } from '../components/CoverCard';
import { CoverEndedSheet } from '../components/CoverEndedSheet';
import { RequestRow } from '../components/RequestRow';
import { useJobRequests } from '../hooks/useJobRequests';

function CustomerRequests({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('maintenance');
  const { name: builder } = useCompany();
  const navigation = useAppNavigation();
  const { cover, sections, coverEndedSheet, raiseRequest } = useJobRequests(job.id);
  const emptyState = cover ? (
    <EmptyState
      housePhase="complete"
      title={t('customer.emptyTitle')}
      message={cover.hasEnded ? t('cover.noRequestsRaised') : t('customer.emptyMessage', { builder })}
    >
      {!cover.hasEnded && <Button label={t('customer.raiseFirst')} icon={Plus} onPress={raiseRequest} />}
    </EmptyState>
  ) : (
    <EmptyState
      housePhase="lockUp"
      title={t('customer.notStartedTitle')}
      message={t('customer.notStartedMessage', { builder })}
    >
      <Button
        label={t('customer.sendMessage')}
        variant="secondary"
        onPress={() => navigation.navigate('JobMessages', { jobId: job.id })}
      />
    </EmptyState>
  );
  return (
    <ListScreen
      header={
        <TabHeader
          title={t('customer.title')}
          subtitle={splitAddress(job.address).street}
          action={
            cover && <IconButton icon={Plus} variant="primary" label={t('raise')} onPress={raiseRequest} />
          }
        />
      }
      sections={sections}
      renderItem={request => <RequestRow request={request} />}
      emptyState={emptyState}
    >
      <JobSwitcher />
      {cover && <CoverCard cover={cover} />}
      {cover && coverEndedSheet.isOpen && <CoverEndedSheet cover={cover} onClose={coverEndedSheet.close} />}
    </ListScreen>
  );
}

export function CustomerRequestsScreen(): ReactNode {
  const { t } = useTranslation('maintenance');
  const { name: builder } = useCompany();
  const { job } = useCustomerJob();
  if (job) {
    return <CustomerRequests job={job} />;
  }
  return (
    <Screen header={<TabHeader title={t('customer.title')} subtitle={builder} />} isRefreshable>
      <EmptyState
        housePhase="complete"
        title={t('customer.noJobTitle')}
        message={t('customer.noJobMessage', { builder })}
      />
    </Screen>
  );
}
