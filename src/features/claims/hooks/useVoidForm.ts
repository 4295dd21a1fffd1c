import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createVoidSchema } from '../domain/claimSchemas';
import type { ClaimView } from '../domain/claimViews';

export function useVoidForm(claim: ClaimView, onVoided: () => void): AppForm<{ reason: string }> {
  const { t } = useTranslation('claims');
  const workspace = useWorkspace();
  const showToast = useToast();
  return useAppForm({
    schema: createVoidSchema(),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      const body = { reason, expectedAmount: claim.amount };
      await workspace.sendOnline(
        buildRequest('post', '/claims/{claim_id}/void', { path: { claim_id: claim.id }, body }),
      );
      showToast(t('void.done', { reference: claim.invoice?.reference }));
      onVoided();
    },
  });
}
