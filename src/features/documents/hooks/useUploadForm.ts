import { useTranslation } from 'react-i18next';
import type { DocumentRecord } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate, useRejectedPayload } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createDocument, createRevision } from '../application/documentMutations';
import { createUploadSchema, type DocumentFormValues } from '../domain/documentSchema';

/** Adds a revision to `document`, or without one a new document. */
export function useUploadForm(
  jobId: string,
  document: DocumentRecord | undefined,
  rejectionId: string | undefined,
): AppForm<DocumentFormValues> {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const showToast = useToast();
  const rejectedDocument = useRejectedPayload(createDocument, rejectionId);
  const rejectedRevision = useRejectedPayload(createRevision, rejectionId);
  const rejected = rejectedDocument ?? rejectedRevision;
  const { title = '', category = 'plans', sharedWithCustomer = false } = document ?? rejected?.fields ?? {};

  const form = useAppForm({
    schema: createUploadSchema(),
    defaultValues: { title, category, sharedWithCustomer, file: rejected?.file ?? null },
    async onSubmit({ file, ...fields }) {
      // Later entries refer to a refused entry's id.
      const documentId = document?.id ?? rejected?.documentId ?? generateId();
      await mutate(
        document ? createRevision : createDocument,
        { documentId, jobId, fields, file },
        { rejectionId },
      );
      showToast(t(document ? 'form.revisionSaved' : 'form.saved'));
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form, document || rejectionId ? undefined : `newDocument/${jobId}`);
  return form;
}
