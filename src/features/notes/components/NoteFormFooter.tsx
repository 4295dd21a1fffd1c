import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type AppForm, SubmitButton, usePhotoField } from '../../../shared/forms';
import { IconButton } from '../../../shared/ui';
import { MAX_NOTE_PHOTO_COUNT, type NoteFields } from '../domain/noteSchema';

export function NoteFormFooter({ form }: { form: AppForm<NoteFields> }): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const { paths, isAdding, takePhoto } = usePhotoField(form, 'photoPaths', MAX_NOTE_PHOTO_COUNT);
  return (
    <View className="flex-row items-end gap-3">
      {paths.length > 0 && paths.length < MAX_NOTE_PHOTO_COUNT && (
        <View className="pb-1">
          <IconButton
            label={t('form.takeAnother')}
            icon={Camera}
            variant="tinted"
            isDisabled={isAdding || form.isFieldLoading}
            onPress={takePhoto}
          />
        </View>
      )}
      <View className="flex-1 gap-3">
        <SubmitButton form={form} label={t('common:actions.save')} />
      </View>
    </View>
  );
}
