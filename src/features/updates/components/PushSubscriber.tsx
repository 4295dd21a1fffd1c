import { useEffect } from 'react';
import { useServices } from '../../../shared/ports';
import { useSessionManager } from '../../../shared/session';
import { useWorkspace } from '../../../shared/sync';
import { PushSubscription } from '../application/PushSubscription';

/** Render it once for each workspace. */
export function PushSubscriber(): null {
  const services = useServices();
  const sessionManager = useSessionManager();
  const workspace = useWorkspace();

  useEffect(() => {
    const subscription = new PushSubscription(services, sessionManager, workspace);
    subscription.start();
    return () => subscription.stop();
  }, [services, sessionManager, workspace]);

  return null;
}
