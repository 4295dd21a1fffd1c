import { errorCodes, isErrorWithCode, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import type { DocumentPicker, FilePickerResult, PickedDocument } from '../ports';
import { toFilePath } from './fileStore';

/** An Android content URI can point at a remote file, which can change between two reads. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying the picked document failed: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function pickAnyFile(): Promise<PickedDocument> {
  // No type filter: Android providers give CSV files many different MIME types.
  const [{ uri, name, size, type }] = await pick();
  return {
    name: name ?? '',
    sizeBytes: size,
    uploadPart: { uri: await copyToCache(uri), name: 'document', type: type ?? 'application/octet-stream' },
  };
}

async function pickLimitedFile(maxSizeBytes: number): Promise<FilePickerResult> {
  const [{ uri, name, size, type }] = await pick({ type: [types.pdf, types.images] });
  if (size !== null && size > maxSizeBytes) {
    return { status: 'tooLarge' };
  }
  const localUri = await copyToCache(uri);
  // A provider need not report the size.
  const sizeBytes = size ?? (await BlobUtil.fs.stat(toFilePath(localUri))).size;
  return sizeBytes > maxSizeBytes
    ? { status: 'tooLarge' }
    : { status: 'picked', uri: localUri, name: name ?? '', mimeType: type };
}

function ignoreCancellation(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickAnyFile().catch(ignoreCancellation),

  async pickPdfOrImage(maxSizeBytes) {
    return (await pickLimitedFile(maxSizeBytes).catch(ignoreCancellation)) ?? { status: 'cancelled' };
  },
};
