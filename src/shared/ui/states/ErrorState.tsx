import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { StateMessage } from './EmptyState';

interface ErrorStateProps extends PropsWithChildren {
  message: string;
  onRetry(): void;
}

export function ErrorState({ message, onRetry, children }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage icon={CloudAlert} title={t('states.errorTitle')} message={message}>
      <Button label={t('actions.retry')} onPress={onRetry} />
      {children}
    </StateMessage>
  );
}
