import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import type { Lead } from '../../../shared/domain/records';
import { useLastKnownRecord } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import {
  ActionTiles,
  Button,
  DetailHeader,
  DetailRow,
  ListGroup,
  MissingRecordScreen,
  Notice,
  OptionSheet,
  RecordHeading,
  Screen,
  Section,
  useHasOpenOverlay,
} from '../../../shared/ui';
import { LeadOwnersRow } from '../../owners';
import { LeadQuotesSection } from '../../quotes';
import { DuplicateNotice } from '../components/DuplicateNotice';
import { FollowUpCard } from '../components/FollowUpCard';
import { HistorySection } from '../components/HistorySection';
import { LeadMainAction } from '../components/LeadMainAction';
import { LeadStatusPill } from '../components/LeadStatusPill';
import { LogCallSheet } from '../components/LogCallSheet';
import { LostReasonSheet } from '../components/LostReasonSheet';
import { NotesCard } from '../components/NotesCard';
import { useLeadDetail } from '../hooks/useLeadDetail';

function LeadDetail({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation(['leads', 'common']);
  const {
    jobId,
    canEdit,
    contactActions,
    menuActions,
    hasSentQuote,
    statusSheet,
    lostSheet,
    callSheet,
    statusOptions,
    changeStatus,
    markLost,
    saveCall,
    editLead,
  } = useLeadDetail(lead);
  return (
    <Screen
      isRefreshable
      header={<DetailHeader title={t('detail.title')} menuActions={menuActions} />}
      footer={(canEdit || jobId) && <LeadMainAction lead={lead} jobId={jobId} />}
    >
      <RecordHeading
        title={lead.name}
        subtitle={lead.siteAddress || t('noAddress')}
        action={<LeadStatusPill lead={lead} />}
      />
      <ActionTiles actions={contactActions} />
      {lead.lostReason ? (
        <Notice tone="neutral" title={t('lost.reasonTitle')} message={lead.lostReason} />
      ) : null}
      <DuplicateNotice leadId={lead.id} phone={lead.phone} email={lead.email} />
      <FollowUpCard lead={lead} canEdit={canEdit} />
      {lead.notes ? <NotesCard notes={lead.notes} /> : null}
      <LeadQuotesSection leadId={lead.id} />
      <HistorySection lead={lead} onLogCall={canEdit ? callSheet.open : undefined} />
      <Section
        title={t('detail.details')}
        action={canEdit && <Button label={t('common:actions.edit')} variant="link" onPress={editLead} />}
      >
        <ListGroup>
          {lead.phone && <DetailRow label={t('fields.phone')} value={formatPhone(lead.phone)} />}
          {lead.email && <DetailRow label={t('fields.email')} value={lead.email} />}
          <DetailRow label={t('fields.source')} value={t(`source.${lead.source}`)} />
          {(canEdit || lead.jointOwnerId) && <LeadOwnersRow lead={lead} />}
        </ListGroup>
      </Section>
      {statusSheet.isOpen && (
        <OptionSheet
          title={t('detail.changeStatus')}
          options={statusOptions}
          onSelect={changeStatus}
          onClose={statusSheet.close}
        />
      )}
      {lostSheet.isOpen && (
        <LostReasonSheet
          name={lead.name}
          hasSentQuote={hasSentQuote}
          onSave={markLost}
          onClose={lostSheet.close}
        />
      )}
      {callSheet.isOpen && <LogCallSheet lead={lead} onSave={saveCall} onClose={callSheet.close} />}
    </Screen>
  );
}

export function LeadDetailScreen({ route }: ScreenProps<'LeadDetail'>): ReactNode {
  const { t } = useTranslation('leads');
  const currentLead = useRecord('lead', route.params.leadId);
  const lastKnownLead = useLastKnownRecord('lead', route.params.leadId);
  // An open sheet outlives a deletion elsewhere, so that saving it keeps its text under "Not sent".
  const lead = useHasOpenOverlay() ? lastKnownLead : currentLead;
  return lead ? <LeadDetail lead={lead} /> : <MissingRecordScreen title={t('detail.title')} />;
}
