import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { ChipsField, PhotoField, SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob } from '../../../shared/sync';
import { DetailHeader, Screen } from '../../../shared/ui';
import { AreaField } from '../components/AreaField';
import { CoverEndedSheet } from '../components/CoverEndedSheet';
import { MAX_REQUEST_PHOTO_COUNT } from '../domain/requestSchemas';
import { REQUEST_PRIORITIES } from '../domain/requestStatus';
import { useRequestForm } from '../hooks/useRequestForm';

export function RequestFormScreen({ route }: ScreenProps<'RequestForm'>): ReactNode {
  const { t } = useTranslation(['maintenance', 'common']);
  const { form, cover, coverEndedSheet } = useRequestForm(route.params);
  const job = useJob(route.params.jobId);
  const isNew = !route.params.requestId;
  return (
    <Screen
      header={
        <DetailHeader
          title={t(isNew ? 'form.newTitle' : 'form.editTitle')}
          subtitle={job && splitAddress(job.address).street}
        />
      }
      footer={<SubmitButton form={form} label={t(isNew ? 'form.send' : 'common:actions.save')} />}
    >
      <TextField
        form={form}
        name="title"
        nextName="description"
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={isNew}
      />
      <TextField
        form={form}
        name="description"
        label={t('fields.description')}
        placeholder={t('form.descriptionPlaceholder')}
        multiline
        isOptional
      />
      <AreaField form={form} name="area" label={t('fields.area')} />
      {isNew && (
        <PhotoField
          form={form}
          name="photoPaths"
          label={t('fields.photos')}
          hint={t('form.photosHint', { limit: MAX_REQUEST_PHOTO_COUNT })}
          maxCount={MAX_REQUEST_PHOTO_COUNT}
          isOptional
        />
      )}
      <ChipsField
        form={form}
        name="priority"
        label={t('fields.priority')}
        hint={t('form.priorityHint')}
        options={REQUEST_PRIORITIES.map(value => ({ value, label: t(`priority.${value}`) }))}
      />
      {cover && coverEndedSheet.isOpen && <CoverEndedSheet cover={cover} onClose={coverEndedSheet.close} />}
    </Screen>
  );
}
