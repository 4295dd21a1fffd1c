import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppForm, SubmitButton, usePhotoField } from '../../../shared/forms';
import { Button } from '../../../shared/ui';
import { MAX_NOTE_PHOTO_COUNT, type NoteFields } from '../domain/noteSchema';

export function NoteFormFooter({ form }: { form: AppForm<NoteFields> }): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const { paths, isAdding, takePhoto } = usePhotoField(form, 'photoPaths', MAX_NOTE_PHOTO_COUNT);
  return (
    <>
      {paths.length > 0 && paths.length < MAX_NOTE_PHOTO_COUNT && (
        <Button
          label={t('form.takeAnother')}
          icon={Camera}
          variant="secondary"
          isBusy={isAdding}
          isDisabled={form.isFieldLoading}
          onPress={takePhoto}
        />
      )}
      <SubmitButton form={form} label={t('common:actions.save')} />
    </>
  );
}
