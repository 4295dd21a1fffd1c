import type { DocumentPicker, FilePickerResult, PickedDocument } from '../../src/shared/ports';

/** Behaves as if the user cancelled, until a test sets a document. */
export class FakeDocumentPicker implements DocumentPicker {
  private document: { name: string; content: string; sizeBytes: number } | null = null;

  setDocument(name: string, content: string, sizeBytes = Buffer.byteLength(content)): void {
    this.document = { name, content, sizeBytes };
  }

  async pickDocument(): Promise<PickedDocument | null> {
    if (!this.document) {
      return null;
    }
    const { name, content, sizeBytes } = this.document;
    return { name, sizeBytes, uploadPart: new Blob([content]) };
  }

  async pickPdfOrImage(maxSizeBytes: number): Promise<FilePickerResult> {
    if (!this.document) {
      return { status: 'cancelled' };
    }
    const { name, content, sizeBytes } = this.document;
    const uri = `data:;base64,${Buffer.from(content).toString('base64')}`;
    return sizeBytes > maxSizeBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', uri, name, mimeType: null };
  }
}
