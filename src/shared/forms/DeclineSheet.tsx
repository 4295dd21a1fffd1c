import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { createRequiredTextSchema, LONG_TEXT_LIMIT } from './fieldSchemas';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';
import { useAppForm } from './useAppForm';

interface DeclineSheetProps {
  title: string;
  submitLabel: string;
  hint: string;
  onDecline(reason: string): Promise<void>;
  onClose(): void;
}

/** Asks a customer why they decline a quote or a variation. */
export function DeclineSheet({ hint, onDecline, ...sheetProps }: DeclineSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: z.object({ reason: createRequiredTextSchema(t('decline.reasonRequired'), LONG_TEXT_LIMIT) }),
    defaultValues: { reason: '' },
    onSubmit: ({ reason }) => onDecline(reason),
  });
  return (
    <FormSheet {...sheetProps} form={form} isDestructive>
      <TextField
        form={form}
        name="reason"
        label={t('decline.reason')}
        placeholder={t('decline.reasonPlaceholder')}
        hint={hint}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
