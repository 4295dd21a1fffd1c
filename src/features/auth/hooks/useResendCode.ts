import { useTranslation } from 'react-i18next';
import { type AsyncAction, useAction, useToast } from '../../../shared/ui';
import type { CodeFlow } from '../domain/codeFlows';
import { useSendCode } from './useSendCode';

export function useResendCode(flow: CodeFlow, email: string): AsyncAction {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const sendCode = useSendCode(flow);
  return useAction(async () => {
    await sendCode(email);
    showToast(t('code.resent'));
  });
}
