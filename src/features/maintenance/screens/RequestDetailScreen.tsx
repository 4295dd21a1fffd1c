import HardHat from 'lucide-react-native/icons/hard-hat';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecord } from '../../../shared/sync';
import { Button, DetailHeader, Notice, ScreenFrame, Section } from '../../../shared/ui';
import { useSyncRefreshControl } from '../../../shared/ui/layout/useSyncRefreshControl';
import { CommentComposer } from '../components/CommentComposer';
import { HistoryRow } from '../components/HistoryRow';
import { RequestSummary } from '../components/RequestSummary';
import { useRequestHistory } from '../hooks/useRequestHistory';
import { useScrollToNewEntry } from '../hooks/useScrollToNewEntry';
import { MissingRequestScreen } from './MissingRequestScreen';

interface RequestDetailProps {
  request: MaintenanceRequest;
  rejectionId: string | undefined;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 20, paddingTop: 16 } });

function RequestDetail({ request, rejectionId }: RequestDetailProps): ReactNode {
  const { t } = useTranslation(['maintenance', 'common']);
  const navigation = useAppNavigation();
  const isStaff = usePermission('actAsStaff');
  const { bottom: bottomInset } = useSafeAreaInsets();
  const refreshControl = useSyncRefreshControl();
  const { entries, isIncomplete, refetchEvents } = useRequestHistory(request);
  const { listRef, expectNewEntry, onContentSizeChange } = useScrollToNewEntry();
  const renderScrollView = useCallback(
    (props: ScrollViewProps): ReactElement<ScrollViewProps> => (
      <KeyboardChatScrollView {...props} offset={bottomInset} />
    ),
    [bottomInset],
  );
  const { id: requestId, jobId } = request;
  const staffActions = [
    {
      label: t('form.editTitle'),
      icon: Pencil,
      onPress: () => navigation.navigate('RequestForm', { jobId, requestId }),
    },
    { label: t('detail.openJob'), icon: HardHat, onPress: () => navigation.navigate('JobDetail', { jobId }) },
  ];
  return (
    <ScreenFrame
      header={<DetailHeader title={t('detail.title')} menuActions={isStaff ? staffActions : []} />}
      footer={<CommentComposer requestId={requestId} rejectionId={rejectionId} onSend={expectNewEntry} />}
    >
      <FlatList
        ref={listRef}
        data={entries}
        renderItem={({ item, index }) => <HistoryRow entry={item} isLast={index === entries.length - 1} />}
        ListHeaderComponent={
          <View className="gap-3 pb-1">
            <RequestSummary request={request} rejectionId={rejectionId} />
            {isIncomplete && (
              <Notice tone="neutral" message={t('history.incomplete')}>
                <Button
                  label={t('common:actions.retry')}
                  variant="link"
                  className="self-start"
                  onPress={refetchEvents}
                />
              </Notice>
            )}
            <Section title={t('history.title')} />
          </View>
        }
        renderScrollComponent={renderScrollView}
        onContentSizeChange={onContentSizeChange}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      />
    </ScreenFrame>
  );
}

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactNode {
  const { requestId, rejectionId } = route.params;
  const request = useRecord('maintenanceRequest', requestId);
  if (!request) {
    return <MissingRequestScreen requestId={requestId} />;
  }
  // A notification can change the params of this screen, and a typed comment must not move with them.
  return <RequestDetail key={requestId} request={request} rejectionId={rejectionId} />;
}
