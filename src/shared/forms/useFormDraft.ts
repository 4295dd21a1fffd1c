import { useContext, useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { WorkspaceContext } from '../sync';
import type { AppForm } from './useAppForm';

/** Restores and then stores the form's values under `draftKey`. Returns a function that deletes them. */
export function useFormDraft<Values extends FieldValues>(
  { getValues, reset, subscribe, submittingState }: AppForm<Values>,
  draftKey: string | undefined,
): () => void {
  const drafts = useContext(WorkspaceContext)?.drafts;

  useEffect(() => {
    if (!drafts || !draftKey) {
      return;
    }
    const draft = drafts.getDraft(draftKey);
    if (draft) {
      // A draft stored by an earlier version lacks the fields that were added since.
      reset({ ...getValues(), ...(draft as Values) }, { keepDefaultValues: true });
    }
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: ({ values, isDirty }) =>
        isDirty ? drafts.saveDraft(draftKey, values) : drafts.deleteDraft(draftKey),
    });
  }, [drafts, draftKey, getValues, reset, subscribe]);

  useEffect(() => {
    if (drafts && draftKey) {
      return submittingState.subscribe(() => drafts.setSubmitting(draftKey, submittingState.getValue()));
    }
  }, [drafts, draftKey, submittingState]);

  return () => draftKey && drafts?.deleteDraft(draftKey);
}
