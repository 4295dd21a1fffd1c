import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { PortalJob, PortalJobStage } from '../../../shared/domain/records';
import type { PhotoSize } from '../../../shared/files/MemberFiles';
import { usePhotoUri } from '../../../shared/files/usePhotoUri';
import { sortBy } from '../../../shared/lib/collections';
import { useRecordsBy } from '../../../shared/sync';
import { House } from '../../../shared/ui';
import { useHouseColors } from '../../colours';
import { getHousePhase } from '../domain/housePhase';

const DEFAULT_ASPECT_RATIO = 2;

interface JobCoverProps {
  job: PortalJob;
  stages: readonly PortalJobStage[];
  /** Width over height. */
  aspectRatio?: number;
  photoSize?: PhotoSize;
}

/** Renders `children` while the photo cannot be downloaded. */
function CoverPhoto({
  path,
  size,
  aspectRatio,
  children,
}: PropsWithChildren<{ path: string; size: PhotoSize; aspectRatio: number }>): ReactNode {
  const { t } = useTranslation('jobs');
  const thumbnail = usePhotoUri(path, 'thumbnail');
  // The thumbnail arrives first.
  const uri = usePhotoUri(path, size).data ?? thumbnail.data;
  if (!uri && thumbnail.errorUpdateCount > 0) {
    return children;
  }
  return (
    <View
      role="img"
      aria-label={t('coverPhoto')}
      aria-busy={!uri}
      className="w-full bg-muted"
      style={{ aspectRatio }}
    >
      {uri ? (
        <Image source={{ uri }} resizeMode="cover" resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

/** The newest site photo that the member can read, or else the house in the job's phase and colours. */
export function JobCover({
  job,
  stages,
  aspectRatio = DEFAULT_ASPECT_RATIO,
  photoSize = 'full',
}: JobCoverProps): ReactNode {
  const colors = useHouseColors(job.id);
  const staffNotes = useRecordsBy('note', 'jobId', job.id);
  const customerNotes = useRecordsBy('portalNote', 'jobId', job.id);
  const photoNotes = [...staffNotes, ...customerNotes].filter(note => note.photoPaths.length > 0);
  const photoPath = sortBy(photoNotes, note => note.createdAt, 'descending')[0]?.photoPaths[0];
  const house = <House phase={getHousePhase(job, stages)} colors={colors} aspectRatio={aspectRatio} />;
  if (!photoPath) {
    return house;
  }
  return (
    <CoverPhoto path={photoPath} size={photoSize} aspectRatio={aspectRatio}>
      {house}
    </CoverPhoto>
  );
}
