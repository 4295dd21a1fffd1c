import type { ScreenMap } from '../../shared/navigation';
import { InboxScreen } from './screens/InboxScreen';
import { JobMessagesScreen } from './screens/JobMessagesScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Inbox: undefined;
      JobMessages: { jobId: string };
    }
  }
}

export const messageScreens: ScreenMap = { Inbox: InboxScreen, JobMessages: JobMessagesScreen };
