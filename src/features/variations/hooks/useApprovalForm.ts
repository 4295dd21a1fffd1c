import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import {
  type AppForm,
  createSigningSchema,
  type SigningFormValues,
  useAppForm,
  useUnsavedChangesGuard,
} from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useCurrentMember, useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { type SignatureUpload, useSignatureUpload } from '../../../shared/ui/signature';

interface ApprovalViewModel extends Pick<SignatureUpload, 'svgRef'> {
  form: AppForm<SigningFormValues>;
}

export function useApprovalForm(variationId: string): ApprovalViewModel {
  const { t } = useTranslation('variations');
  const navigation = useAppNavigation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const { name } = useCurrentMember();
  const { svgRef, uploadSignature } = useSignatureUpload();

  async function approveVariation({ signerName }: SigningFormValues): Promise<void> {
    const body = { signerName, signaturePath: await uploadSignature() };
    await workspace.sendOnline(
      buildRequest('post', '/variations/{variation_id}/approve', {
        path: { variation_id: variationId },
        body,
      }),
    );
    showToast(t('response.approved'));
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createSigningSchema(),
    defaultValues: { signerName: name, strokes: [] },
    onSubmit: approveVariation,
  });
  useUnsavedChangesGuard(form);
  return { form, svgRef };
}
