import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StateMessage, Screen } from '../../../shared/ui';
import type { FallbackProps } from '../components/ErrorBoundary';

export function CrashScreen({ onRestart, children }: PropsWithChildren<FallbackProps>): ReactNode {
  const { t } = useTranslation('crashReports');
  return (
    <Screen footer={<Button label={t('restart')} onPress={onRestart} />}>
      <StateMessage housePhase="frame" title={t('title')} message={t('message')}>
        {children}
      </StateMessage>
    </Screen>
  );
}
