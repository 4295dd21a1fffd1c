import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField, SignatureSection, SubmitButton } from '../../../shared/forms';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  DetailHeader,
  MissingRecordScreen,
  Notice,
  Screen,
  Text,
  useIsCompactWindow,
} from '../../../shared/ui';
import { useAnnouncement } from '../../../shared/ui/hooks/useAnnouncement';
import { ChecklistSection } from '../../checklists';
import { UnpaidBalanceNotice } from '../../claims';
import { HousePreview } from '../../colours';
import { PaperworkLink } from '../../documents';
import { DefectsSection } from '../components/DefectsSection';
import { HandoverHeading } from '../components/HandoverHeading';
import { RemainingStagesCard } from '../components/RemainingStagesCard';
import { SignedSummary } from '../components/SignedSummary';
import { type HandoverViewModel, useHandover } from '../hooks/useHandover';
import { useIsSigningShown } from '../hooks/useIsSigningShown';
import { useSigningForm } from '../hooks/useSigningForm';

function HandoverChecklist({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { handover, canEdit, updateItem } = viewModel;
  return (
    <ChecklistSection
      parent={{ type: 'handover', id: handover.id }}
      checklist={handover.checklist}
      isEditable={canEdit}
      onUpdateItem={updateItem}
    />
  );
}

function HandoverSigning({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { t } = useTranslation('handover');
  const { handover, maintenanceEndsOn, ownerNames, isCustomer, canEdit } = viewModel;
  const { form, svgRef, checklistMessage, missingSummary } = useSigningForm(viewModel);
  useAnnouncement(missingSummary ?? undefined);
  // In a compact window, the pinned footer would leave too little room for the signature pad.
  const isCompact = useIsCompactWindow();
  const coverText = (
    <Text variant="secondary" className="text-center">
      {t('coverRunsTo', { date: formatFullDate(maintenanceEndsOn) })}
    </Text>
  );
  const footer = (
    <>
      {missingSummary ? (
        <Text role="alert" variant="secondaryStrong" color="error" className="text-center">
          {missingSummary}
        </Text>
      ) : (
        !isCompact && coverText
      )}
      <SubmitButton form={form} label={t('confirm')} icon={KeyRound} />
    </>
  );
  return (
    <Screen header={<DetailHeader title={t('title')} />} footer={footer} isRefreshable>
      <HandoverHeading viewModel={viewModel} />
      {isCustomer && !isCompact && <HousePreview jobId={handover.jobId} />}
      {isCustomer && <Text>{t('customerIntro')}</Text>}
      <UnpaidBalanceNotice jobId={handover.jobId} />
      <HandoverChecklist viewModel={viewModel} />
      {checklistMessage ? <Notice tone={canEdit ? 'danger' : 'warning'} message={checklistMessage} /> : null}
      <DefectsSection viewModel={viewModel} />
      {ownerNames.length > 1 && (
        <ChipsField
          form={form}
          name="signerName"
          label={t('signerChoice')}
          options={ownerNames.map(name => ({ value: name, label: name }))}
        />
      )}
      <SignatureSection form={form} svgRef={svgRef} />
      {isCompact && coverText}
    </Screen>
  );
}

/** Before the stages are complete, after signing, and for a member who may not sign. */
function HandoverOverview({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { t } = useTranslation('handover');
  const { jobStatus, handover, isCustomer, canEdit, openRequests } = viewModel;
  const isSigned = handover.signedAt !== null;

  return (
    <Screen
      header={<DetailHeader title={t('title')} />}
      footer={
        isSigned && (
          <Button label={t('signed.openRequests')} icon={Wrench} variant="secondary" onPress={openRequests} />
        )
      }
      isRefreshable
    >
      <HandoverHeading viewModel={viewModel} />
      <SignedSummary viewModel={viewModel} />
      <PaperworkLink jobId={handover.jobId} kind="handoverCertificate" />
      {jobStatus === 'handover' && <UnpaidBalanceNotice jobId={handover.jobId} />}
      {!isSigned && jobStatus !== 'handover' && <RemainingStagesCard viewModel={viewModel} />}
      {!isSigned && !canEdit && !isCustomer && <Notice tone="neutral" message={t('readOnly')} />}
      <DefectsSection viewModel={viewModel} />
      <HandoverChecklist viewModel={viewModel} />
    </Screen>
  );
}

export function HandoverScreen({ route }: ScreenProps<'Handover'>): ReactNode {
  const { t } = useTranslation('handover');
  const viewModel = useHandover(route.params.jobId);
  const isSigningShown = useIsSigningShown(viewModel?.canSign ?? false);
  if (!viewModel) {
    return <MissingRecordScreen title={t('title')} jobId={route.params.jobId} />;
  }
  // A notification can change the params of this screen, and a drawing must not move to another job.
  return isSigningShown ? (
    <HandoverSigning key={viewModel.job.id} viewModel={viewModel} />
  ) : (
    <HandoverOverview viewModel={viewModel} />
  );
}
