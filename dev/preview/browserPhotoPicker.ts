import type { PhotoPicker, PhotoPickerResult } from '../../src/shared/ports';
import { chooseFiles } from './chooseFiles';

async function choosePhotos(maxCount: number): Promise<PhotoPickerResult> {
  const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
  const uris = files.map(file => URL.createObjectURL(file));
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}

export const browserPhotoPicker: PhotoPicker = { takePhoto: () => choosePhotos(1), choosePhotos };
