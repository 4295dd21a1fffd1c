import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../shared/ports';
import { SwitchRow, useAction } from '../../../shared/ui';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** An app cannot revoke its own permission, so switching off opens the phone's settings. */
export function PhoneAlertsRow(): ReactNode {
  const { t } = useTranslation('updates');
  const { permissions } = useServices();
  const { isGranted = false, permissionRequest } = useNotificationPermission();
  const settingsLink = useAction(() => permissions.openSettings());
  return (
    <SwitchRow
      label={t('alerts.label')}
      hint={t('alerts.hint')}
      isOn={isGranted}
      onChange={isOn => (isOn ? permissionRequest.run() : settingsLink.run())}
    />
  );
}
