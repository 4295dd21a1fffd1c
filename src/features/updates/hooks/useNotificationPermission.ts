import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/ports';
import { type AsyncAction, useAction, useConfirm } from '../../../shared/ui';

interface NotificationPermission {
  /** Undefined until the system has answered. */
  isGranted: boolean | undefined;
  /** Prompts, and offers the phone's settings if that does not grant it. */
  permissionRequest: AsyncAction;
}

export function useNotificationPermission(): NotificationPermission {
  const { t } = useTranslation(['updates', 'common']);
  const { appLifecycle, notifier, permissions } = useServices();
  const confirm = useConfirm();
  const [isGranted, setIsGranted] = useState<boolean>();

  // The permission can change on another screen, or in the phone's settings.
  useFocusEffect(
    useCallback(() => {
      const readPermission = (): void => void notifier.hasPermission().then(setIsGranted);
      readPermission();
      return appLifecycle.onForeground(readPermission);
    }, [appLifecycle, notifier]),
  );

  const permissionRequest = useAction(async () => {
    if (await notifier.requestPermission()) {
      setIsGranted(true);
      return;
    }
    const shouldOpenSettings = await confirm({
      title: t('alerts.deniedTitle'),
      message: t('alerts.deniedMessage'),
      confirmLabel: t('common:actions.openSettings'),
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
  });

  return { isGranted, permissionRequest };
}
