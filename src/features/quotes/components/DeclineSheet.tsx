import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createRequiredTextSchema,
  FormSheet,
  LONG_TEXT_LIMIT,
  TextField,
  useAppForm,
} from '../../../shared/forms';

interface DeclineSheetProps {
  companyName: string;
  onDecline(reason: string): Promise<void>;
  onClose(): void;
}

export function DeclineSheet({ companyName, onDecline, onClose }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation('quotes');
  const form = useAppForm({
    schema: z.object({ reason: createRequiredTextSchema(t('customer.reasonRequired'), LONG_TEXT_LIMIT) }),
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onDecline(reason),
  });
  return (
    <FormSheet
      title={t('customer.declineTitle')}
      form={form}
      submitLabel={t('customer.declineConfirm')}
      isDestructive
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={t('customer.reason')}
        placeholder={t('customer.reasonPlaceholder')}
        hint={t('customer.reasonHint', { company: companyName })}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
