import HardHat from 'lucide-react-native/icons/hard-hat';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { BillingSettings } from '../../../shared/domain/records';
import {
  DateField,
  EmailField,
  MoneyField,
  PhoneField,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
} from '../../../shared/forms';
import { useCompany, useRecord } from '../../../shared/sync';
import { DetailHeader, ListGroup, Notice, Screen, Section, Text } from '../../../shared/ui';
import { OpeningPreviewCard, type ScheduleRow, useCompanySchedule } from '../../claims';
import { NoStagesState, useSupervisorOptions } from '../../jobs';
import { AmountFields } from '../components/AmountFields';
import { StagesField } from '../components/StagesField';
import { useRunningJobForm } from '../hooks/useRunningJobForm';

function RunningJobForm({ settings, rows }: { settings: BillingSettings; rows: ScheduleRow[] }): ReactNode {
  const { t } = useTranslation(['runningJobs', 'jobs']);
  const { form, supervisorId, stageIds, coloursHint, preview, setStageIds } = useRunningJobForm(
    settings,
    rows,
  );
  const supervisorOptions = useSupervisorOptions(supervisorId);
  return (
    <Screen
      header={<DetailHeader title={t('form.title')} />}
      footer={<SubmitButton form={form} label={t('form.submit')} icon={HardHat} />}
    >
      <Notice tone="info" icon={MailX} title={t('form.quietTitle')} message={t('form.quietMessage')} />
      <Section title={t('form.customer')}>
        <TextField form={form} name="name" nextName="email" label={t('form.name')} autoCapitalize="words" />
        <EmailField form={form} name="email" nextName="phone" label={t('form.email')} />
        <PhoneField form={form} name="phone" nextName="address" label={t('form.phone')} isOptional />
      </Section>
      <Section title={t('form.contract')}>
        <TextField
          form={form}
          name="address"
          nextName="contractPrice"
          label={t('jobs:fields.address')}
          placeholder={t('jobs:form.addressPlaceholder')}
          autoCapitalize="words"
        />
        <MoneyField
          form={form}
          name="contractPrice"
          label={t('form.contractPrice')}
          hint={t('form.contractPriceHint')}
        />
        <DateField form={form} name="contractDate" label={t('jobs:fields.contractDate')} />
        <SelectField
          form={form}
          name="supervisorId"
          label={t('jobs:fields.supervisorId')}
          options={supervisorOptions}
          isOptional
        />
      </Section>
      <Section title={t('form.stages')}>
        <Text variant="secondary">{t('form.stagesHint')}</Text>
        <StagesField rows={rows} stageIds={stageIds} onChange={setStageIds} />
        <ListGroup>
          <SwitchField
            form={form}
            name="areColoursChosen"
            label={t('form.coloursChosen')}
            hint={coloursHint}
          />
        </ListGroup>
      </Section>
      {rows.some(({ stageId }) => stageId && !stageIds.includes(stageId)) && (
        <DateField
          form={form}
          name="startDate"
          label={t('form.startDate')}
          hint={t('form.startDateHint')}
          isOptional
        />
      )}
      <Section title={t('form.money')}>
        <AmountFields form={form} hasDueDate={preview?.isOwing ?? false} />
      </Section>
      {preview && <OpeningPreviewCard preview={preview} />}
    </Screen>
  );
}

export function RunningJobScreen(): ReactNode {
  const { t } = useTranslation('runningJobs');
  const settings = useRecord('billingSettings', useCompany().id);
  const rows = useCompanySchedule()?.rows ?? [];
  if (!settings || !rows.some(row => row.stageId)) {
    return (
      <Screen header={<DetailHeader title={t('form.title')} />}>
        <NoStagesState />
      </Screen>
    );
  }
  return <RunningJobForm settings={settings} rows={rows} />;
}
