import type { DocumentPicker, PickedDocument } from '../../src/shared/ports';

/** Behaves as if the user cancelled, until a test sets a document. */
export class FakeDocumentPicker implements DocumentPicker {
  private document: PickedDocument | null = null;

  setDocument(name: string, content: string): void {
    const uploadPart = new Blob([content]);
    this.document = { name, sizeBytes: uploadPart.size, uploadPart };
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.document;
  }
}
