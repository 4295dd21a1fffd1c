import HardHat from 'lucide-react-native/icons/hard-hat';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useCompany, useJob, usePermission, useRecord } from '../../../shared/sync';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  IconButton,
  MissingRecordScreen,
  ScreenFrame,
  Skeleton,
} from '../../../shared/ui';
import { EmailHoldNotice, useIsEmailHeld } from '../../emailHold';
import { MessageComposer } from '../components/MessageComposer';
import { ThreadList } from '../components/ThreadList';
import { buildThreadRows } from '../domain/threadRows';
import { useMarkThreadRead } from '../hooks/useMarkThreadRead';
import { type EarlierMessages, useThreadMessages } from '../hooks/useThreadMessages';
import { useThreadScroll } from '../hooks/useThreadScroll';

function ThreadHeader({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('messages');
  const navigation = useAppNavigation();
  const company = useCompany();
  const staffJob = useRecord('job', job.id);
  const lead = useRecord('lead', staffJob?.leadId);
  const openJob = (): void => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true });
  return (
    <DetailHeader
      title={staffJob ? (lead?.name ?? t('title')) : company.name}
      subtitle={splitAddress(job.address).street}
      action={staffJob && <IconButton icon={HardHat} label={t('thread.openJob')} onPress={openJob} />}
    />
  );
}

function EmptyThread({ isLoading, failure, load }: EarlierMessages): ReactNode {
  const { t } = useTranslation('messages');
  const isStaff = usePermission('actAsStaff');
  if (isLoading) {
    return (
      <View className="p-5">
        <Skeleton />
      </View>
    );
  }
  const emptyMessage = t(isStaff ? 'thread.staffEmptyMessage' : 'thread.customerEmptyMessage');
  return (
    <ScrollView contentContainerClassName="grow">
      {failure ? (
        <ErrorState message={failure} onRetry={load} />
      ) : (
        <EmptyState icon={MessageCircle} title={t('thread.emptyTitle')} message={emptyMessage} />
      )}
    </ScrollView>
  );
}

function JobMessages({ job }: { job: PortalJob }): ReactNode {
  const { messages, earlier } = useThreadMessages(job.id);
  const firstUnreadId = useMarkThreadRead(job.id, messages);
  const rows = useMemo(() => buildThreadRows(messages, firstUnreadId), [messages, firstUnreadId]);
  const isEmailHeld = useIsEmailHeld(job.id);
  const scroll = useThreadScroll(rows);
  return (
    <ScreenFrame
      header={<ThreadHeader job={job} />}
      footer={<MessageComposer jobId={job.id} onSend={scroll.scrollToNewest} />}
    >
      {isEmailHeld && (
        <View className="px-5 pt-3">
          <EmailHoldNotice jobId={job.id} subject="message" />
        </View>
      )}
      {rows.length > 0 ? (
        <ThreadList rows={rows} earlier={earlier} scroll={scroll} />
      ) : (
        <EmptyThread {...earlier} />
      )}
    </ScreenFrame>
  );
}

export function JobMessagesScreen({ route }: ScreenProps<'JobMessages'>): ReactNode {
  const { t } = useTranslation('messages');
  const job = useJob(route.params.jobId);
  // A notification can change the params of this screen, and a draft must not move with them.
  return job ? <JobMessages key={job.id} job={job} /> : <MissingRecordScreen title={t('title')} />;
}
