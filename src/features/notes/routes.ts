import type { ScreenMap } from '../../shared/navigation';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      NoteForm: { jobId: string; stageId?: string };
    }
  }
}

export const noteScreens: ScreenMap = {};
