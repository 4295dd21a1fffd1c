import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useMemberName } from '../../../shared/sync';
import { Text } from '../../../shared/ui';
import { type GalleryPhoto, getSharing } from '../domain/photoGroups';

// The caption is drawn over the photo, which larger text would cover.
const MAX_FONT_SCALE = 1.4;

export function PhotoCaption({ photo }: { photo: GalleryPhoto }): ReactNode {
  const { t } = useTranslation('gallery');
  const { note, groupName } = photo;
  const authorName = useMemberName(note.authorId);
  const sharing = getSharing(photo);
  return (
    <>
      <Text variant="bodyStrong" color="on-primary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {joinDetails(groupName, formatFullDate(note.createdAt))}
      </Text>
      {note.text ? (
        <Text variant="secondary" color="on-primary" maxFontSizeMultiplier={MAX_FONT_SCALE} numberOfLines={4}>
          {note.text}
        </Text>
      ) : null}
      <Text
        variant="caption"
        color="on-primary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="opacity-80"
      >
        {joinDetails(authorName, sharing && t(sharing))}
      </Text>
    </>
  );
}
