import type { DocumentPicker } from '../../src/shared/ports';
import { chooseFiles } from './chooseFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, sizeBytes: file.size, uploadPart: file } : null;
  },
  async pickPdfOrImage(maxSizeBytes) {
    const [file] = await chooseFiles({ accept: 'application/pdf,image/*' });
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxSizeBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', uri: URL.createObjectURL(file), name: file.name, mimeType: file.type };
  },
};
