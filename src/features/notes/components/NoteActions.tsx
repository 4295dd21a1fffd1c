import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, IconButton, Text, useTheme } from '../../../shared/ui';
import { useNoteDraft, useTakeNotePhoto } from '../hooks/noteDraftHooks';

/** The pinned actions that add a note or a photo to a job, filed under `stageId`. */
export function NoteActions({ jobId, stageId }: { jobId: string; stageId: string | undefined }): ReactNode {
  const { t } = useTranslation('notes');
  const navigation = useAppNavigation();
  const draft = useNoteDraft(jobId);
  const takePhoto = useTakeNotePhoto(jobId, stageId);
  // With large text, two labelled buttons would need a row each.
  const { isLargeText } = useTheme();
  const writeProps = {
    label: t(draft ? 'actions.finish' : 'actions.write'),
    isDisabled: takePhoto.isRunning,
    onPress: () => navigation.navigate('NoteForm', { jobId, stageId }),
  };
  return (
    <>
      {draft && (
        <Text variant="secondary" className="text-center">
          {t('actions.unsavedDraft', { count: draft.photoPaths.length })}
        </Text>
      )}
      <View className="flex-row items-center gap-3">
        {isLargeText ? (
          <IconButton {...writeProps} icon={Pencil} variant="tinted" />
        ) : (
          <Button {...writeProps} variant="secondary" className="grow" />
        )}
        <Button
          label={t('actions.takePhoto')}
          icon={Camera}
          className="shrink grow-[3]"
          isBusy={takePhoto.isRunning}
          onPress={takePhoto.run}
        />
      </View>
    </>
  );
}
