import { z } from 'zod';
import { type AppForm, createEmailSchema, useAppForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { useSendRegistrationCode } from './useSendRegistrationCode';

export function useRegistrationEmailForm(initialEmail: string): AppForm<{ email: string }> {
  const navigation = useAppNavigation();
  const sendCode = useSendRegistrationCode();
  return useAppForm({
    schema: z.object({ email: createEmailSchema() }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await sendCode(email);
      navigation.navigate('Registration', { email });
    },
  });
}
