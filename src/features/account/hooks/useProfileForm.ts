import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import {
  buildPatch,
  useCompany,
  useCurrentMember,
  useMutate,
  useRejectedPayload,
} from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { updateProfile } from '../application/accountMutations';
import { createProfileSchema, type ProfileValues } from '../domain/accountSchemas';

export function useProfileForm(rejectionId: string | undefined): AppForm<ProfileValues> {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const showToast = useToast();
  const [originalMember] = useState(useCurrentMember());
  const rejectedUpdate = useRejectedPayload(updateProfile, rejectionId);
  const { name, phone } = { ...originalMember, ...rejectedUpdate?.patch.changes };

  const form = useAppForm({
    schema: createProfileSchema(useCompany().country),
    defaultValues: { name, phone: phone ? formatPhone(phone) : '' },
    async onSubmit(fields) {
      const patch = buildPatch(originalMember, fields);
      if (patch) {
        await mutate(updateProfile, { memberId: originalMember.id, patch }, { rejectionId });
        showToast(t('profile.saved'));
      }
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form);
  return form;
}
