import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PortalNote } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { useMemberName } from '../../../shared/sync';
import { PhotoGrid, Text } from '../../../shared/ui';

/** A note as the customer sees it. */
export function SharedNote({ note }: { note: PortalNote }): ReactNode {
  const authorName = useMemberName(note.authorId);
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <Text variant="caption">{joinDetails(authorName, formatRelativeTime(note.createdAt))}</Text>
        {note.text ? (
          <Text variant="secondary" color="foreground" selectable>
            {note.text}
          </Text>
        ) : null}
      </View>
      {note.photoPaths.length > 0 && <PhotoGrid paths={note.photoPaths} />}
    </View>
  );
}
