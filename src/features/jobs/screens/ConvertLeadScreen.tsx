import HardHat from 'lucide-react-native/icons/hard-hat';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lead } from '../../../shared/domain/records';
import { SubmitButton } from '../../../shared/forms';
import { type ScreenProps, useAppNavigation } from '../../../shared/navigation';
import { useRecord, useRecordsBy } from '../../../shared/sync';
import {
  DetailHeader,
  IconTile,
  ListGroup,
  ListRow,
  MissingRecordScreen,
  RecordHeading,
  Screen,
  Section,
} from '../../../shared/ui';
import { JobFormFields } from '../components/JobFormFields';
import { NoStagesState } from '../components/NoStagesState';
import { useConvertLeadForm } from '../hooks/useConvertLeadForm';

function ConvertLeadForm({ lead }: { lead: Lead }): ReactNode {
  const { t } = useTranslation('jobs');
  const { form, subtitle, stageNames } = useConvertLeadForm(lead);
  const header = <DetailHeader title={t('convert.title')} />;

  if (stageNames.length === 0) {
    return (
      <Screen header={header}>
        <NoStagesState />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SubmitButton form={form} label={t('convert.submit')} icon={HardHat} />}>
      <RecordHeading title={lead.name} subtitle={subtitle} />
      <JobFormFields form={form} />
      <Section title={t('convert.outcome')}>
        <ListGroup>
          <ListRow
            leading={<IconTile icon={ListChecks} />}
            title={t('convert.stageCount', { count: stageNames.length })}
            subtitle={stageNames.join(', ')}
            maxLineCount={0}
          />
          <ListRow
            leading={<IconTile icon={Palette} />}
            title={t('convert.coloursTitle')}
            subtitle={t('convert.coloursMessage')}
            maxLineCount={0}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}

function JobRedirect({ jobId }: { jobId: string }): null {
  const navigation = useAppNavigation();
  useEffect(() => navigation.replace('JobDetail', { jobId }), [navigation, jobId]);
  return null;
}

export function ConvertLeadScreen({ route }: ScreenProps<'ConvertLead'>): ReactNode {
  const { t } = useTranslation('jobs');
  const lead = useRecord('lead', route.params.leadId);
  // Following the replica, not the response, also covers a lost response and a colleague's conversion.
  const [job] = useRecordsBy('job', 'leadId', route.params.leadId);
  if (job) {
    return <JobRedirect jobId={job.id} />;
  }
  return lead ? <ConvertLeadForm lead={lead} /> : <MissingRecordScreen title={t('convert.title')} />;
}
