import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { type FieldValues, type Path, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../lib/useDisclosure';
import { ActionSheet, type PhotoSource, useAction, usePickPhotos } from '../ui';
import type { AppForm } from './useAppForm';

interface PhotoFieldState {
  paths: string[];
  errorMessage: string | undefined;
  isAdding: boolean;
  /** The choice of camera or library, which the caller renders. */
  sourceSheet: ReactNode;
  openSourceSheet(): void;
  takePhoto(): void;
  removePhoto(path: string): void;
}

/** The field's value is a list of file paths, for a mutation's `getFilePaths`. */
export function usePhotoField<Values extends FieldValues>(
  form: AppForm<Values>,
  name: Path<Values>,
  maxCount: number,
): PhotoFieldState {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const pickPhotos = usePickPhotos();
  const sheet = useDisclosure();
  const paths: string[] = field.value;

  const addPhotos = useAction(async (source: PhotoSource) => {
    // The native picker closes before it has resized the photos, which can take many seconds.
    form.setIsFieldLoading(true);
    try {
      const newPaths = await pickPhotos(source, maxCount - paths.length);
      field.onChange([...form.getValues(name), ...newPaths]);
    } finally {
      form.setIsFieldLoading(false);
    }
  });

  return {
    paths,
    errorMessage: fieldState.error?.message,
    isAdding: addPhotos.isRunning,
    sourceSheet: sheet.isOpen && (
      <ActionSheet
        title={t('photos.add')}
        onClose={sheet.close}
        actions={[
          { label: t('photos.take'), icon: Camera, onPress: () => addPhotos.run('camera') },
          { label: t('photos.choose'), icon: Images, onPress: () => addPhotos.run('library') },
        ]}
      />
    ),
    openSourceSheet: sheet.open,
    takePhoto: () => addPhotos.run('camera'),
    removePhoto: removedPath => field.onChange(paths.filter(path => path !== removedPath)),
  };
}
