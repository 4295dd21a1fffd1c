import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { PhotoField, SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob } from '../../../shared/sync';
import { Button, DetailHeader, Screen } from '../../../shared/ui';
import { AreaField, MAX_REQUEST_PHOTO_COUNT } from '../../maintenance';
import { useDefectForm } from '../hooks/useDefectForm';

export function DefectFormScreen({ route }: ScreenProps<'DefectForm'>): ReactNode {
  const { t } = useTranslation(['handover', 'common']);
  const { form, submitAndAddAnother } = useDefectForm(route.params);
  const job = useJob(route.params.jobId);
  const isNew = !route.params.defectId;
  return (
    <Screen
      header={
        <DetailHeader
          title={t(isNew ? 'defectForm.newTitle' : 'defectForm.editTitle')}
          subtitle={job && splitAddress(job.address).street}
        />
      }
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <TextField
        form={form}
        name="description"
        label={t('defectForm.description')}
        placeholder={t('defectForm.descriptionPlaceholder')}
        hint={t('defectForm.descriptionHint')}
        autoFocus={isNew}
        multiline
      />
      <AreaField form={form} name="area" label={t('defectForm.area')} />
      <PhotoField
        form={form}
        name="photoPaths"
        label={t('defectForm.photos')}
        maxCount={MAX_REQUEST_PHOTO_COUNT}
        isOptional
      />
      {isNew && (
        <Button
          label={t('defectForm.addAnother')}
          variant="secondary"
          isDisabled={form.isFieldLoading}
          onPress={submitAndAddAnother}
        />
      )}
    </Screen>
  );
}
