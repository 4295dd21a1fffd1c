import { useTranslation } from 'react-i18next';
import { buildRequest } from '../../../shared/api';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { createPasswordChangeSchema, type PasswordChangeValues } from '../domain/accountSchemas';

export function useChangePasswordForm(): AppForm<PasswordChangeValues> {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { api } = useWorkspace();
  const showToast = useToast();
  const form = useAppForm({
    schema: createPasswordChangeSchema(),
    defaultValues: { currentPassword: '', newPassword: '' },
    async onSubmit(body) {
      // Not `sendOnline`, which keeps the body of a failed request in memory.
      await api.sendRequest(buildRequest('post', '/auth/change-password', { body }));
      showToast(t('password.changed'));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  useUnsavedChangesGuard(form);
  return form;
}
