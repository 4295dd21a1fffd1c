import { useIsFocused } from '@react-navigation/native';
import { useAppNavigation } from '../../../shared/navigation';
import { useWorkspace } from '../../../shared/sync';
import { type AsyncAction, useAction, usePickPhotos } from '../../../shared/ui';
import { buildEmptyNote, getNoteDraftKey } from '../domain/noteDraft';
import { MAX_NOTE_PHOTO_COUNT, type NoteFields } from '../domain/noteSchema';

/** The job's unsaved note. Only the note form changes it, so it is read again on each focus. */
export function useNoteDraft(jobId: string): NoteFields | undefined {
  const { drafts } = useWorkspace();
  return useIsFocused() ? (drafts.getDraft(getNoteDraftKey(jobId)) as NoteFields | undefined) : undefined;
}

/** Opens the camera, stores the photo in the job's draft note, and then opens the note form on that draft. */
export function useTakeNotePhoto(jobId: string, stageId: string | undefined): AsyncAction {
  const navigation = useAppNavigation();
  const { drafts } = useWorkspace();
  const pickPhotos = usePickPhotos();
  const draftKey = getNoteDraftKey(jobId);

  function readDraft(): NoteFields {
    return (drafts.getDraft(draftKey) as NoteFields | undefined) ?? buildEmptyNote(stageId);
  }

  return useAction(async () => {
    if (readDraft().photoPaths.length < MAX_NOTE_PHOTO_COUNT) {
      const [path] = await pickPhotos('camera', 1);
      if (!path) {
        return;
      }
      const draft = readDraft();
      drafts.saveDraft(draftKey, { ...draft, photoPaths: [...draft.photoPaths, path] });
    }
    navigation.navigate('NoteForm', { jobId, stageId });
  });
}
