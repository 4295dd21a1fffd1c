import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useMutate, useRejectedPayload } from '../../../shared/sync';
import { createComment } from '../application/maintenanceMutations';
import { type CommentFormValues, createCommentSchema } from '../domain/requestSchemas';

export function useCommentForm(
  requestId: string,
  rejectionId: string | undefined,
  onSend: () => void,
): AppForm<CommentFormValues> {
  const mutate = useMutate();
  const rejectedComment = useRejectedPayload(createComment, rejectionId);

  async function sendComment({ text }: CommentFormValues): Promise<void> {
    onSend();
    await mutate(
      createComment,
      { id: generateId(), requestId, text },
      { rejectionId: rejectedComment && rejectionId },
    );
    form.reset({ text: '' });
  }

  const form = useAppForm({
    schema: createCommentSchema(),
    defaultValues: { text: rejectedComment?.text ?? '' },
    onSubmit: sendComment,
  });
  useUnsavedChangesGuard(form, rejectionId ? undefined : `newComment:${requestId}`);
  return form;
}
