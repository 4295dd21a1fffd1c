import type { PhotoPicker, PhotoPickerResult } from '../../src/shared/ports';

function chooseFiles(maxCount: number): Promise<PhotoPickerResult> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: maxCount > 1,
    });
    input.oncancel = () => resolve({ status: 'cancelled' });
    input.onchange = () =>
      resolve({ status: 'picked', uris: [...(input.files ?? [])].map(file => URL.createObjectURL(file)) });
    input.click();
  });
}

export const browserPhotoPicker: PhotoPicker = { takePhoto: () => chooseFiles(1), choosePhotos: chooseFiles };
