import { useEffect } from 'react';
import { useAppNavigation } from '../../../shared/navigation';
import { useServices } from '../../../shared/ports';
import { useWorkspace } from '../../../shared/sync';
import { useHasOpenOverlay } from '../../../shared/ui';
import { useOpenEvent } from '../hooks/useOpenEvent';

/** Render it after the member's navigator, which has to be mounted when the launching press is delivered. */
export function NotificationPressHandler(): null {
  const { notifier } = useServices();
  const { records } = useWorkspace();
  const navigation = useAppNavigation();
  const openEvent = useOpenEvent();
  const hasOpenOverlay = useHasOpenOverlay();

  useEffect(() => {
    // Navigating could unmount a sheet with typed text. `notifier` buffers the press until the sheet closes.
    if (hasOpenOverlay) {
      return;
    }
    return notifier.onPress(eventId => {
      const event = records.getRecord('event', eventId);
      if (event) {
        openEvent(event);
      } else {
        navigation.navigate('Updates');
      }
    });
  }, [notifier, records, navigation, openEvent, hasOpenOverlay]);

  return null;
}
