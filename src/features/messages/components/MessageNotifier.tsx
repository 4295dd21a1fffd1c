import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { reportUnexpectedError } from '../../../shared/lib/reportUnexpectedError';
import { useServices } from '../../../shared/ports';
import { useIsReplicaLoaded, useWorkspace } from '../../../shared/sync';
import { buildMessageNotification, watchIncomingMessages } from '../application/watchIncomingMessages';

/** Shows a notification for a new message, unless its thread is on screen. Render it once for each workspace. */
export function MessageNotifier(): null {
  const { appLifecycle, crashReporter, notifier } = useServices();
  const workspace = useWorkspace();
  const isReplicaLoaded = useIsReplicaLoaded();
  const navigationRoot = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!isReplicaLoaded) {
      return;
    }

    function isThreadVisible(jobId: string): boolean {
      const route = navigationRoot?.getCurrentRoute();
      const params: { jobId?: string } | undefined = route?.params;
      return appLifecycle.isInForeground() && route?.name === 'JobMessages' && params?.jobId === jobId;
    }

    return watchIncomingMessages(workspace, message => {
      if (!isThreadVisible(message.jobId)) {
        notifier
          .showNotification(buildMessageNotification(message, workspace.records))
          .catch(error => reportUnexpectedError(crashReporter, error));
      }
    });
  }, [appLifecycle, crashReporter, isReplicaLoaded, navigationRoot, notifier, workspace]);

  return null;
}
