import type { UploadPart } from './FileStore';

export interface PickedDocument {
  name: string;
  /** Null if the file's provider does not report it. */
  sizeBytes: number | null;
  /** Can be uploaded more than once, with the same content each time. */
  uploadPart: UploadPart;
}

/** `uri` is a temporary file. */
export type FilePickerResult =
  | { status: 'picked'; uri: string; name: string; mimeType: string | null }
  | { status: 'cancelled' | 'tooLarge' };

export interface DocumentPicker {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  pickPdfOrImage(maxSizeBytes: number): Promise<FilePickerResult>;
}
