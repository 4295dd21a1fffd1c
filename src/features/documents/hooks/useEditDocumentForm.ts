import type { DocumentRecord } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRejectedPayload } from '../../../shared/sync';
import { updateDocument } from '../application/documentMutations';
import { createDocumentSchema, type DocumentFields } from '../domain/documentSchema';

export function useEditDocumentForm(
  original: DocumentRecord,
  rejectionId: string | undefined,
): AppForm<DocumentFields> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const rejectedUpdate = useRejectedPayload(updateDocument, rejectionId);
  const { title, category, sharedWithCustomer } = { ...original, ...rejectedUpdate?.patch.changes };

  const form = useAppForm({
    schema: createDocumentSchema(),
    defaultValues: { title, category, sharedWithCustomer },
    async onSubmit(fields) {
      const patch = buildPatch(original, fields);
      if (patch) {
        await mutate(updateDocument, { id: original.id, patch }, { rejectionId });
      }
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form);
  return form;
}
