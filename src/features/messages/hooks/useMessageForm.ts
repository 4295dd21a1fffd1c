import { type AppForm, useAppForm, useFormDraft } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useMutate } from '../../../shared/sync';
import { createMessage } from '../application/messageMutations';
import { createMessageSchema, type MessageFields } from '../domain/messageSchema';

const EMPTY_MESSAGE: MessageFields = { text: '', photoPaths: [] };

/** The draft is kept when the member leaves, so leaving needs no confirmation. */
export function useMessageForm(jobId: string, onSend: () => void): AppForm<MessageFields> {
  const mutate = useMutate();

  async function sendMessage(fields: MessageFields): Promise<void> {
    await mutate(createMessage, { id: generateId(), jobId, ...fields });
    form.reset(EMPTY_MESSAGE);
    deleteDraft();
    onSend();
  }

  const form = useAppForm({
    schema: createMessageSchema(),
    defaultValues: EMPTY_MESSAGE,
    onSubmit: sendMessage,
  });
  const deleteDraft = useFormDraft(form, `newMessage/${jobId}`);
  return form;
}
