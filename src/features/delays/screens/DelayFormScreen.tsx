import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Delay, Job } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import {
  DateField,
  SelectField,
  SubmitButton,
  SwitchField,
  TextField,
  useLastKnownRecord,
} from '../../../shared/forms';
import type { RouteParams, ScreenProps } from '../../../shared/navigation';
import { useRecord } from '../../../shared/sync';
import { DetailHeader, ListGroup, MissingRecordScreen, Notice, Screen } from '../../../shared/ui';
import { DayCountField } from '../components/DayCountField';
import { DELAY_CAUSES } from '../domain/delaySchema';
import { useDelayForm } from '../hooks/useDelayForm';

interface DelayFormProps {
  job: Job;
  delay: Delay | undefined;
  params: RouteParams['DelayForm'];
}

function DelayForm({ job, delay, params }: DelayFormProps): ReactNode {
  const { t } = useTranslation(['delays', 'common']);
  const { form, stageOptions, finishPreview, menuActions } = useDelayForm(job, delay, params);
  return (
    <Screen
      header={
        <DetailHeader
          title={t(delay ? 'form.editTitle' : 'form.newTitle')}
          subtitle={splitAddress(job.address).street}
          menuActions={menuActions}
        />
      }
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <SelectField
        form={form}
        name="cause"
        label={t('form.cause')}
        options={DELAY_CAUSES.map(cause => ({ value: cause, label: t(`causes.${cause}`) }))}
      />
      <DayCountField form={form} />
      <Notice tone="info" icon={CalendarClock} message={finishPreview} />
      <ListGroup>
        <SwitchField
          form={form}
          name="sharedWithCustomer"
          label={t('form.sharedWithCustomer')}
          hint={t(job.isEmailHeld ? 'form.heldSharingHint' : 'form.sharingHint')}
        />
      </ListGroup>
      <TextField
        form={form}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
        isOptional
      />
      <SelectField form={form} name="stageId" label={t('form.stageId')} options={stageOptions} />
      <DateField form={form} name="occurredOn" label={t('form.occurredOn')} />
    </Screen>
  );
}

export function DelayFormScreen({ route }: ScreenProps<'DelayForm'>): ReactNode {
  const { t } = useTranslation('delays');
  const { jobId, delayId } = route.params;
  const job = useRecord('job', jobId);
  const delay = useLastKnownRecord('delay', delayId);
  if (!job || (delayId && !delay)) {
    return <MissingRecordScreen title={t('form.editTitle')} />;
  }
  return <DelayForm job={job} delay={delay} params={route.params} />;
}
