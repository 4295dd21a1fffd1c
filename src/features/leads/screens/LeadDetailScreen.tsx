import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import type { Lead } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import type { ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import {
  ActionTiles,
  Button,
  DetailHeader,
  DetailRow,
  ListGroup,
  MissingRecordScreen,
  OptionSheet,
  RecordHeading,
  Screen,
  Section,
} from '../../../shared/ui';
import { LeadQuotesSection } from '../../quotes';
import { LeadMainAction } from '../components/LeadMainAction';
import { LeadStatusPill } from '../components/LeadStatusPill';
import { useLeadDetail } from '../hooks/useLeadDetail';

function LeadDetail({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation(['leads', 'common']);
  const {
    authorName,
    jobId,
    canEdit,
    contactActions,
    menuActions,
    statusSheet,
    statusOptions,
    changeStatus,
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
      <LeadQuotesSection leadId={lead.id} />
      <Section
        title={t('detail.details')}
        action={canEdit && <Button label={t('common:actions.edit')} variant="link" onPress={editLead} />}
      >
        <ListGroup>
          {lead.phone && <DetailRow label={t('fields.phone')} value={formatPhone(lead.phone)} />}
          {lead.email && <DetailRow label={t('fields.email')} value={lead.email} />}
          {lead.notes && <DetailRow label={t('fields.notes')} value={lead.notes} />}
          <DetailRow label={t('fields.source')} value={t(`source.${lead.source}`)} />
          <DetailRow
            label={t('detail.added')}
            value={joinDetails(formatFullDate(lead.createdAt), authorName)}
          />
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
    </Screen>
  );
}

export function LeadDetailScreen({ route }: ScreenProps<'LeadDetail'>): ReactNode {
  const { t } = useTranslation('leads');
  const lead = useRecord('lead', route.params.leadId);
  return lead ? <LeadDetail lead={lead} /> : <MissingRecordScreen title={t('detail.title')} />;
}
