import {
  type Asset,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { PhotoPicker, PhotoPickerResult } from '../ports';

const MAX_SIDE_PIXELS = 2000;

// A `quality` below 1 also makes iOS convert HEIC, which the server cannot decode, to JPEG.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_SIDE_PIXELS,
  maxHeight: MAX_SIDE_PIXELS,
  quality: 0.8,
};

/** iOS reports width=0 for a photo that it could not load, and never converts a GIF, which the server refuses. */
function isUploadable(asset: Asset): boolean {
  return asset.width !== 0 && asset.type !== 'image/gif';
}

function convertResponse({ didCancel, errorCode, assets = [] }: ImagePickerResponse): PhotoPickerResult {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  const uris = assets.filter(isUploadable).flatMap(asset => asset.uri ?? []);
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'unavailable' };
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    return convertResponse(await launchCamera({ ...PHOTO_OPTIONS, presentationStyle: 'fullScreen' }));
  },

  async choosePhotos(maxCount) {
    return convertResponse(await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit: maxCount }));
  },
};
