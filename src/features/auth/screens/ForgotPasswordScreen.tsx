import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { CodeRequestStep } from '../components/CodeRequestStep';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  return <CodeRequestStep flow="reset" icon={LockKeyhole} initialEmail={route.params.email} />;
}
