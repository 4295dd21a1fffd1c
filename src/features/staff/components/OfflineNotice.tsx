import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../shared/lib/Observable';
import { useWorkspace } from '../../../shared/sync';
import { Text } from '../../../shared/ui';

/** The offline banner says that changes are saved on the phone, which staff changes are not. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation('staff');
  const failure = useObservable(useWorkspace().engine.failure);
  return (
    failure === 'offline' && (
      <Text variant="secondary" className="text-center">
        {t('offline')}
      </Text>
    )
  );
}
