import type { DocumentPicker } from '../../src/shared/ports';
import { chooseFiles } from './chooseFiles';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, sizeBytes: file.size, uploadPart: file } : null;
  },
};
