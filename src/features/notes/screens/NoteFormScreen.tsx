import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { splitAddress } from '../../../shared/domain/text';
import { PhotoField, SelectField, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob } from '../../../shared/sync';
import { DetailHeader, Screen } from '../../../shared/ui';
import { NoteAttribute } from '../components/NoteAttribute';
import { NoteFormFooter } from '../components/NoteFormFooter';
import { SharingField } from '../components/SharingField';
import { MAX_NOTE_PHOTO_COUNT } from '../domain/noteSchema';
import { useNoteDraft } from '../hooks/noteDraftHooks';
import { useNewNoteForm } from '../hooks/useNewNoteForm';

export function NoteFormScreen({ route }: ScreenProps<'NoteForm'>): ReactNode {
  const { t } = useTranslation('notes');
  const { form, stageOptions, stageHint, hasPhotos, hasLocation } = useNewNoteForm(route.params);
  const job = useJob(route.params.jobId);
  // A draft usually comes from the camera, and the keyboard would hide its sharing switch.
  const hasDraft = useNoteDraft(route.params.jobId) !== undefined;
  return (
    <Screen
      header={<DetailHeader title={t('form.newTitle')} subtitle={job && splitAddress(job.address).street} />}
      footer={<NoteFormFooter form={form} />}
    >
      <PhotoField
        form={form}
        name="photoPaths"
        label={t('fields.photoPaths')}
        hint={t('form.photoLimit', { limit: MAX_NOTE_PHOTO_COUNT })}
        maxCount={MAX_NOTE_PHOTO_COUNT}
      />
      <TextField
        form={form}
        name="text"
        label={t('fields.text')}
        placeholder={t('form.textPlaceholder')}
        isOptional={hasPhotos}
        autoFocus={!hasDraft && !hasPhotos}
        multiline
      />
      <SelectField
        form={form}
        name="stageId"
        label={t('fields.stageId')}
        hint={stageHint}
        options={stageOptions}
      />
      <SharingField form={form} />
      {hasLocation && <NoteAttribute icon={MapPin} label={t('form.locationFound')} />}
    </Screen>
  );
}
