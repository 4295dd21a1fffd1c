import { useDismissal } from '../../../shared/storage/useDismissal';
import { useNotificationPermission } from './useNotificationPermission';

export interface AlertsPrompt {
  onAccept(): void;
  onDismiss(): void;
}

/** Null once notifications are allowed, or the prompt has been dismissed on this phone. */
export function useAlertsPrompt(): AlertsPrompt | null {
  const { isGranted, permissionRequest } = useNotificationPermission();
  const { isDismissed, dismiss } = useDismissal('isAlertsPromptDismissed');
  return isGranted === false && !isDismissed ? { onAccept: permissionRequest.run, onDismiss: dismiss } : null;
}
