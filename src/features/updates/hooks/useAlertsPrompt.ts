import { useEffect, useState } from 'react';
import { useServices } from '../../../shared/ports';
import { JsonStorage } from '../../../shared/storage/JsonStorage';
import { useAction } from '../../../shared/ui';
import { useNotificationPermission } from './useNotificationPermission';

const DISMISSED_KEY = 'isAlertsPromptDismissed';

export interface AlertsPrompt {
  onAccept(): void;
  onDismiss(): void;
}

/** Null once notifications are allowed, or the prompt has been dismissed on this phone. */
export function useAlertsPrompt(): AlertsPrompt | null {
  const { openStorage } = useServices();
  const { isGranted, permissionRequest } = useNotificationPermission();
  const [storage] = useState(() => new JsonStorage<boolean>(openStorage('preferences')));
  const [isDismissed, setIsDismissed] = useState(true);

  useEffect(() => {
    void storage.readValue(DISMISSED_KEY).then(stored => setIsDismissed(stored ?? false));
  }, [storage]);

  const dismissal = useAction(() => {
    setIsDismissed(true);
    return storage.writeValues([[DISMISSED_KEY, true]]);
  });

  return isGranted === false && !isDismissed
    ? { onAccept: permissionRequest.run, onDismiss: dismissal.run }
    : null;
}
