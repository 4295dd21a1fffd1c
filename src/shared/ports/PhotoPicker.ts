export type PhotoPickerResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

/** Photos are temporary files with a long side of at most 2000 px. */
export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickerResult>;
  choosePhotos(maxCount: number): Promise<PhotoPickerResult>;
}
