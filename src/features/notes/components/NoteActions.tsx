import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, Text } from '../../../shared/ui';
import { useNoteDraft, useTakeNotePhoto } from '../hooks/noteDraftHooks';

/** The pinned actions that add a note or a photo to a job, filed under `stageId`. */
export function NoteActions({ jobId, stageId }: { jobId: string; stageId: string | undefined }): ReactNode {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const draft = useNoteDraft(jobId);
  const takePhoto = useTakeNotePhoto(jobId, stageId);
  return (
    <>
      {draft && (
        <Text variant="secondary" className="text-center">
          {t('actions.unsavedDraft', { count: draft.photoPaths.length })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-3">
        <Button
          label={t(draft ? 'actions.finish' : 'actions.write')}
          variant="secondary"
          className="grow"
          isDisabled={takePhoto.isRunning}
          onPress={() => navigation.navigate('NoteForm', { jobId, stageId })}
        />
        <Button
          label={t('actions.takePhoto')}
          icon={Camera}
          className="grow-[3]"
          isBusy={takePhoto.isRunning}
          onPress={takePhoto.run}
        />
      </View>
    </>
  );
}
