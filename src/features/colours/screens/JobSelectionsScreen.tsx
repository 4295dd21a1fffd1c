import MessageCircle from 'lucide-react-native/icons/message-circle';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import {
  Button,
  DetailHeader,
  EmptyState,
  InfoTile,
  InfoTileRow,
  JobDetailGate,
  ListScreen,
  MissingRecordScreen,
  RecordHeading,
  StatusPill,
  Text,
} from '../../../shared/ui';
import { PaperworkLink } from '../../documents';
import { HousePreview } from '../components/HousePreview';
import { SelectionRow } from '../components/SelectionRow';
import { SelectionStatusPill } from '../components/SelectionStatusPill';
import { UnlockSheet } from '../components/UnlockSheet';
import type { SelectionDetail } from '../domain/selectionDetails';
import { useSubmittedByText } from '../hooks/attributionHooks';
import { useJobSelections } from '../hooks/useJobSelections';

function JobSelections({ job }: { job: Job }): ReactNode {
  const { t } = useTranslation('colours');
  const navigation = useAppNavigation();
  const { selections, summary, customerName, totalText, canUnlock, unlockTarget, setUnlockTarget } =
    useJobSelections(job);
  const { chosenCount, totalCount, dueDate, isOverdue } = summary;
  const submittedByText = useSubmittedByText(selections);

  function renderSelection(selection: SelectionDetail): ReactNode {
    return (
      <>
        <SelectionRow
          selection={selection}
          statusPill={<SelectionStatusPill selection={selection} isJobOverdue={isOverdue} />}
          onPress={selection.status === 'locked' ? () => setUnlockTarget(selection) : undefined}
        />
        {selection.unlockReason ? (
          <Text variant="secondary" className="px-4 pb-3">
            {t('staff.unlockReason', { reason: selection.unlockReason })}
          </Text>
        ) : null}
      </>
    );
  }

  return (
    <ListScreen
      header={<DetailHeader title={t('staff.title')} />}
      footer={
        summary.isOpen && (
          <Button
            label={t('staff.sendMessage')}
            icon={MessageCircle}
            variant="secondary"
            onPress={() => navigation.navigate('JobMessages', { jobId: job.id })}
          />
        )
      }
      sections={[{ key: 'selections', data: selections }]}
      renderItem={renderSelection}
      emptyState={
        <JobDetailGate jobId={job.id}>
          <EmptyState
            icon={Palette}
            title={t('staff.emptyTitle')}
            message={t(job.isBackfilled ? 'staff.chosenEarlier' : 'staff.emptyMessage')}
          >
            <Button
              label={t('staff.openCatalogue')}
              variant="secondary"
              onPress={() => navigation.navigate('ColourCatalogue')}
            />
          </EmptyState>
        </JobDetailGate>
      }
    >
      <RecordHeading
        title={splitAddress(job.address).street}
        subtitle={joinDetails(customerName, totalCount > 0 && t('progress', { chosenCount, totalCount }))}
        action={isOverdue && <StatusPill label={t('status.overdue')} tone="danger" />}
      />
      {selections.length > 0 && (
        <>
          <HousePreview jobId={job.id} />
          <InfoTileRow>
            <InfoTile label={t('upgradeTotal')} value={totalText} />
            <InfoTile label={t('staff.due')} value={formatShortDate(dueDate)} />
          </InfoTileRow>
        </>
      )}
      {submittedByText ? <Text variant="secondaryStrong">{submittedByText}</Text> : null}
      <PaperworkLink jobId={job.id} kind="colourSchedule" />
      {canUnlock && <Text variant="secondary">{t('staff.unlockHint')}</Text>}
      {unlockTarget && <UnlockSheet selection={unlockTarget} onClose={() => setUnlockTarget(null)} />}
    </ListScreen>
  );
}

export function JobSelectionsScreen({ route }: ScreenProps<'JobSelections'>): ReactNode {
  const { t } = useTranslation('colours');
  const job = useRecord('job', route.params.jobId);
  return job ? <JobSelections job={job} /> : <MissingRecordScreen title={t('staff.title')} />;
}
