import { z } from 'zod';
import { type AppForm, createEmailSchema, useAppForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { type CodeRouteName, useSendCode } from './useSendCode';

export function useCodeRequestForm(
  nextRouteName: CodeRouteName,
  initialEmail: string,
): AppForm<{ email: string }> {
  const navigation = useAppNavigation();
  const sendCode = useSendCode(nextRouteName);
  return useAppForm({
    schema: z.object({ email: createEmailSchema() }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await sendCode(email);
      navigation.navigate(nextRouteName, { email });
    },
  });
}
