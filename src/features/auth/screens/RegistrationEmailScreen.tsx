import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../shared/navigation';
import { CodeRequestStep } from '../components/CodeRequestStep';

export function RegistrationEmailScreen({ route }: ScreenProps<'RegistrationEmail'>): ReactNode {
  return <CodeRequestStep flow="registration" icon={HardHat} initialEmail={route.params.email} />;
}
