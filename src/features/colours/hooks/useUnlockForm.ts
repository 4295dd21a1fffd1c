import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { type AppForm, createRequiredTextSchema, LONG_TEXT_LIMIT, useAppForm } from '../../../shared/forms';
import { useMutate } from '../../../shared/sync';
import { unlockSelection } from '../application/selectionMutations';

export function useUnlockForm(selectionId: string, onSaved: () => void): AppForm<{ reason: string }> {
  const { t } = useTranslation('colours');
  const mutate = useMutate();
  return useAppForm({
    schema: z.object({ reason: createRequiredTextSchema(t('unlock.reasonRequired'), LONG_TEXT_LIMIT) }),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await mutate(unlockSelection, { id: selectionId, reason });
      onSaved();
    },
  });
}
