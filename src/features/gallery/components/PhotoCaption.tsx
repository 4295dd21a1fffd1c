import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useMemberName } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import { type GalleryPhoto, getSharing } from '../domain/photoGroups';

export function PhotoCaption({ photo }: { photo: GalleryPhoto }): ReactNode {
  const { t } = useTranslation('gallery');
  const { note, groupName } = photo;
  const authorName = useMemberName(note.authorId);
  const sharing = getSharing(photo);
  return (
    <>
      <Text variant="bodyStrong" color="on-primary">
        {joinDetails(groupName, formatFullDate(note.createdAt))}
      </Text>
      {note.text ? (
        <Text variant="secondary" color="on-primary" numberOfLines={4}>
          {note.text}
        </Text>
      ) : null}
      <Text variant="caption" color="on-primary" className="opacity-80">
        {joinDetails(authorName, sharing && t(sharing))}
      </Text>
    </>
  );
}
