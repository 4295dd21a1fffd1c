import type { ScreenMap } from '../../shared/navigation';
import { EditNoteScreen } from './screens/EditNoteScreen';
import { NoteFormScreen } from './screens/NoteFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EditNote: { noteId: string; rejectionId?: string };
      NoteForm: { jobId: string; stageId?: string; rejectionId?: string };
    }
  }
}

export const noteScreens: ScreenMap = { EditNote: EditNoteScreen, NoteForm: NoteFormScreen };
