import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import {
  type AppForm,
  createSigningSchema,
  type SigningFormValues,
  useAppForm,
  useUnsavedChangesGuard,
} from '../../../shared/forms';
import { useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { type SignatureUpload, useSignatureUpload } from '../../../shared/ui/signature';
import type { HandoverViewModel } from './useHandover';

interface SigningViewModel extends Pick<SignatureUpload, 'svgRef'> {
  form: AppForm<SigningFormValues>;
  checklistMessage: string | null;
  /** Repeats the errors beside the pinned button, because their sections may be scrolled out of view. */
  missingSummary: string | null;
}

export function useSigningForm({ handover, ownerNames, isCustomer }: HandoverViewModel): SigningViewModel {
  const { t } = useTranslation('handover');
  const workspace = useWorkspace();
  const showToast = useToast();
  const { svgRef, uploadSignature } = useSignatureUpload();
  const untickedCount = handover.checklist.filter(item => !item.done).length;

  async function signHandover({ signerName }: SigningFormValues): Promise<void> {
    if (untickedCount > 0) {
      return;
    }
    const body = { jobId: handover.jobId, signerName, signaturePath: await uploadSignature() };
    await workspace.sendOnline(buildRequest('post', '/handover/sign', { body }));
    showToast(t('confirmed'));
  }

  const form = useAppForm({
    schema: createSigningSchema(),
    defaultValues: { signerName: ownerNames[0] ?? '', strokes: [] },
    onSubmit: signHandover,
  });
  useUnsavedChangesGuard(form);

  const { errors, isSubmitted } = useFormState({ control: form.control });
  const missingParts = [
    isSubmitted && untickedCount > 0 && t('missing.checklist'),
    errors.strokes && t('missing.signature'),
    errors.signerName && t('missing.signerName'),
  ].filter(Boolean);
  // A customer cannot tick items, so they are told before they sign.
  const shouldFlagChecklist = untickedCount > 0 && (isCustomer || isSubmitted);

  return {
    form,
    svgRef,
    checklistMessage: shouldFlagChecklist
      ? t(isCustomer ? 'missing.builderItems' : 'missing.items', { count: untickedCount })
      : null,
    missingSummary: missingParts.length > 0 ? t('missing.summary', { parts: missingParts.join(', ') }) : null,
  };
}
