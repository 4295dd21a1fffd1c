import type { Note } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRejectedPayload } from '../../../shared/sync';
import { updateNote } from '../application/noteMutations';
import { createNoteSchema, type NoteFields } from '../domain/noteSchema';

export function useEditNoteForm(originalNote: Note, rejectionId: string | undefined): AppForm<NoteFields> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const rejectedUpdate = useRejectedPayload(updateNote, rejectionId);

  async function saveNote({ text, sharedWithCustomer }: NoteFields): Promise<void> {
    const patch = buildPatch(originalNote, { text, sharedWithCustomer });
    if (patch) {
      await mutate(updateNote, { id: originalNote.id, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createNoteSchema(),
    defaultValues: { ...originalNote, ...rejectedUpdate?.patch.changes },
    onSubmit: saveNote,
  });
  useUnsavedChangesGuard(form);
  return form;
}
