import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { SubmitButton, useLastKnownRecord } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, MissingRecordScreen, Screen } from '../../../shared/ui';
import { JobFormFields } from '../components/JobFormFields';
import { useEditJobForm } from '../hooks/useEditJobForm';

function EditJobForm({ job, rejectionId }: { job: Job; rejectionId: string | undefined }): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const form = useEditJobForm(job, rejectionId);
  return (
    <Screen
      header={<DetailHeader title={t('detail.edit')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <JobFormFields form={form} />
    </Screen>
  );
}

export function EditJobScreen({ route }: ScreenProps<'EditJob'>): ReactNode {
  const { t } = useTranslation('jobs');
  const job = useLastKnownRecord('job', route.params.jobId);
  if (!job) {
    return <MissingRecordScreen title={t('detail.title')} />;
  }
  return <EditJobForm job={job} rejectionId={route.params.rejectionId} />;
}
