import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import type { DocumentPicker, PickedDocument } from '../ports';

async function pickAndCopyDocument(): Promise<PickedDocument> {
  // No type filter: Android providers give CSV files many different MIME types.
  const [document] = await pick();
  // An Android content URI can point at a remote file, which can change between two uploads.
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`copying the picked document failed: ${copy.copyError}`);
  }
  return {
    name: document.name ?? '',
    sizeBytes: document.size,
    uploadPart: { uri: copy.localUri, name: 'document', type: document.type ?? 'application/octet-stream' },
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      return await pickAndCopyDocument();
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
