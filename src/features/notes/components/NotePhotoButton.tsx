import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/ui';
import { useTakeNotePhoto } from '../hooks/noteDraftHooks';

/** The camera, for a footer that has another main action. */
export function NotePhotoButton({ jobId, stageId }: { jobId: string; stageId: string }): ReactNode {
  const { t } = useTranslation('notes');
  const takePhoto = useTakeNotePhoto(jobId, stageId);
  return (
    <IconButton
      icon={Camera}
      variant="tinted"
      label={t('actions.takePhoto')}
      isDisabled={takePhoto.isRunning}
      onPress={takePhoto.run}
    />
  );
}
