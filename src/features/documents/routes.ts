import type { PaperworkKind } from '../../shared/domain/documents';
import type { ScreenMap } from '../../shared/navigation';
import { DocumentFormScreen } from './screens/DocumentFormScreen';
import { DocumentRevisionsScreen } from './screens/DocumentRevisionsScreen';
import { DocumentScreen } from './screens/DocumentScreen';
import { EditDocumentScreen } from './screens/EditDocumentScreen';
import { JobDocumentsScreen } from './screens/JobDocumentsScreen';
import { PaperworkScreen } from './screens/PaperworkScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** Without `revisionId`, it follows the current revision. */
      Document: { documentId: string; revisionId?: string };
      /** With `documentId`, it adds a revision. */
      DocumentForm: { jobId: string; documentId?: string; rejectionId?: string };
      DocumentRevisions: { documentId: string };
      EditDocument: { documentId: string; rejectionId?: string };
      JobDocuments: { jobId: string };
      Paperwork: { jobId: string; kind: PaperworkKind };
    }
  }
}

export const documentScreens: ScreenMap = {
  Document: DocumentScreen,
  DocumentForm: DocumentFormScreen,
  DocumentRevisions: DocumentRevisionsScreen,
  EditDocument: EditDocumentScreen,
  JobDocuments: JobDocumentsScreen,
  Paperwork: PaperworkScreen,
};
