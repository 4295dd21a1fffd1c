import { useTranslation } from 'react-i18next';
import { type PhotoPickerResult, useServices } from '../../ports';
import { useWorkspace } from '../../sync';
import { useConfirm } from '../overlays/ConfirmDialog';
import { useToast } from '../overlays/Toast';

export type PhotoSource = 'camera' | 'library';

/** Returns a function that resolves to the paths of the picked photos, already in durable storage. */
export function usePickPhotos(): (source: PhotoSource, maxCount: number) => Promise<string[]> {
  const { t } = useTranslation();
  const { permissions, photoPicker } = useServices();
  const { files } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();

  async function openPicker(source: PhotoSource, maxCount: number): Promise<PhotoPickerResult> {
    if (source === 'library') {
      return photoPicker.choosePhotos(maxCount);
    }
    return (await permissions.requestAccess('camera')) ? photoPicker.takePhoto() : { status: 'denied' };
  }

  async function offerSettings(source: PhotoSource): Promise<void> {
    const title = t(source === 'camera' ? 'photos.cameraDeniedTitle' : 'photos.libraryDeniedTitle');
    if (
      await confirm({ title, message: t('photos.deniedMessage'), confirmLabel: t('actions.openSettings') })
    ) {
      await permissions.openSettings();
    }
  }

  return async (source, maxCount) => {
    const result = await openPicker(source, maxCount);
    if (result.status === 'picked') {
      return Promise.all(result.uris.slice(0, maxCount).map(uri => files.importPhoto(uri)));
    }
    if (result.status === 'denied') {
      await offerSettings(source);
    }
    if (result.status === 'unavailable') {
      showToast(t('photos.pickerUnavailable'), 'error');
    }
    return [];
  };
}
