import { z } from 'zod';
import { type AppForm, createEmailSchema, useAppForm } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { CODE_FLOWS, type CodeFlow } from '../domain/codeFlows';
import { useSendCode } from './useSendCode';

export function useCodeRequestForm(flow: CodeFlow, initialEmail: string): AppForm<{ email: string }> {
  const navigation = useAppNavigation();
  const sendCode = useSendCode(flow);
  return useAppForm({
    schema: z.object({ email: createEmailSchema() }),
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await sendCode(email);
      navigation.navigate(CODE_FLOWS[flow].entryRouteName, { email });
    },
  });
}
