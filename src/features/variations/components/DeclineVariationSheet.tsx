import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildRequest } from '../../../shared/api';
import {
  createRequiredTextSchema,
  FormSheet,
  LONG_TEXT_LIMIT,
  TextField,
  useAppForm,
} from '../../../shared/forms';
import { useCompany, useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';

interface DeclineVariationSheetProps {
  variationId: string;
  onClose(): void;
}

export function DeclineVariationSheet({ variationId, onClose }: DeclineVariationSheetProps): ReactNode {
  const { t } = useTranslation('variations');
  const workspace = useWorkspace();
  const company = useCompany();
  const showToast = useToast();

  async function declineVariation(body: { reason: string }): Promise<void> {
    await workspace.sendOnline(
      buildRequest('post', '/variations/{variation_id}/decline', {
        path: { variation_id: variationId },
        body,
      }),
    );
    showToast(t('response.declined'));
    onClose();
  }

  const form = useAppForm({
    schema: z.object({ reason: createRequiredTextSchema(t('response.reasonRequired'), LONG_TEXT_LIMIT) }),
    defaultValues: { reason: '' },
    onSubmit: declineVariation,
  });
  return (
    <FormSheet
      title={t('response.declineTitle')}
      form={form}
      submitLabel={t('response.declineConfirm')}
      isDestructive
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('response.reason')}
        hint={t('response.reasonHint', { company: company.name })}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
