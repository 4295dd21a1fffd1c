import { useTranslation } from 'react-i18next';
import { type AsyncAction, useAction, useToast } from '../../../shared/ui';
import { type CodeRouteName, useSendCode } from './useSendCode';

export function useResendCode(routeName: CodeRouteName, email: string): AsyncAction {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const sendCode = useSendCode(routeName);
  return useAction(async () => {
    await sendCode(email);
    showToast(t('code.resent'));
  });
}
