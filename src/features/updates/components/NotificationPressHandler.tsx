import { useEffect } from 'react';
import { getJob } from '../../../shared/domain/jobs';
import { useAppNavigation } from '../../../shared/navigation';
import { useServices } from '../../../shared/ports';
import { useIsReplicaLoaded, useWorkspace } from '../../../shared/sync';
import { useHasOpenOverlay } from '../../../shared/ui';
import { useOpenEvent } from '../hooks/useOpenEvent';

/** Render it after the member's navigator, which has to be mounted when the launching press is delivered. */
export function NotificationPressHandler(): null {
  const { notifier } = useServices();
  const { records } = useWorkspace();
  const isReplicaLoaded = useIsReplicaLoaded();
  const navigation = useAppNavigation();
  const openEvent = useOpenEvent();
  const hasOpenOverlay = useHasOpenOverlay();

  useEffect(() => {
    // Navigating could unmount a sheet with typed text. `notifier` buffers the press until the sheet closes.
    if (hasOpenOverlay || !isReplicaLoaded) {
      return;
    }
    return notifier.onPress(notificationId => {
      const event = records.getRecord('event', notificationId);
      // A message's notification has the id of its job.
      const job = getJob(records, notificationId);
      if (event) {
        openEvent(event);
      } else if (job) {
        navigation.navigate('JobMessages', { jobId: job.id });
      } else {
        navigation.navigate('Updates');
      }
    });
  }, [notifier, isReplicaLoaded, records, navigation, openEvent, hasOpenOverlay]);

  return null;
}
