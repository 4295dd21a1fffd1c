import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { createInviteSchema, type InviteFields } from '../domain/inviteSchema';
import { useSendInvite } from './useSendInvite';

export function useInviteForm(): AppForm<InviteFields> {
  const navigation = useAppNavigation();
  const sendInvite = useSendInvite();
  const form = useAppForm({
    schema: createInviteSchema(),
    defaultValues: { name: '', email: '', role: 'sales' },
    async onSubmit(fields) {
      await sendInvite(fields);
      // The member can leave during a slow request, and `goBack` would then close another screen.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });
  useUnsavedChangesGuard(form, 'newInvite');
  return form;
}
