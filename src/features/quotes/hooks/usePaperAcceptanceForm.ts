import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildRequest } from '../../../shared/api';
import type { Quote } from '../../../shared/domain/records';
import { type AppForm, createRequiredTextSchema, useAppForm } from '../../../shared/forms';
import { useToday, useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { isValidOn } from '../domain/validity';

interface PaperAcceptanceValues {
  signerName: string;
  signedOn: string;
  photoPaths: string[];
}

export function usePaperAcceptanceForm(quote: Quote, onAccepted: () => void): AppForm<PaperAcceptanceValues> {
  const { t } = useTranslation('quotes');
  const workspace = useWorkspace();
  const showToast = useToast();
  const today = useToday();
  return useAppForm({
    schema: z.object({
      signerName: createRequiredTextSchema(t('paper.signerRequired')),
      signedOn: z
        .string()
        .refine(date => date <= today, t('errors.signed_on_in_future'))
        .refine(date => isValidOn(quote, date), t('paper.signedAfterExpiry')),
      photoPaths: z
        .array(z.string())
        .min(1, t('paper.photoRequired'))
        .pipe(z.tuple([z.string()])),
    }),
    defaultValues: { signerName: quote.snapshot?.customerName ?? '', signedOn: today, photoPaths: [] },
    async onSubmit({ photoPaths: [photoPath], ...signing }) {
      await workspace.files.uploadFile(photoPath);
      await workspace.sendOnline(
        buildRequest('post', '/quotes/{quote_id}/accept-on-paper', {
          path: { quote_id: quote.id },
          body: { ...signing, photoPath },
        }),
      );
      showToast(t('paper.recorded'));
      onAccepted();
    },
  });
}
