import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useIsPending } from '../../../shared/sync';
import { Icon, Photo } from '../../../shared/ui';
import { type GalleryPhoto, getSharing, type PhotoRow } from '../domain/photoGroups';

function ThumbnailBadge({ icon }: { icon: LucideIcon }): ReactNode {
  return (
    <View className="size-6 items-center justify-center rounded-full bg-scrim opacity-80">
      <Icon icon={icon} color="on-primary" size={14} />
    </View>
  );
}

function Thumbnail({ photo, onPress }: { photo: GalleryPhoto; onPress(): void }): ReactNode {
  const { t } = useTranslation(['gallery', 'common']);
  const isPending = useIsPending(photo.note.id);
  const isShared = getSharing(photo) === 'shared';
  const label = joinDetails(
    t('photoLabel', { name: photo.groupName, date: formatFullDate(photo.note.createdAt) }),
    isShared && t('shared'),
    isPending && t('common:states.waitingToSend'),
  );
  return (
    <Pressable role="button" aria-label={label} onPress={onPress} className="active:opacity-80">
      <Photo path={photo.path} className="aspect-square w-full rounded-xl" />
      <View className="absolute bottom-1.5 right-1.5 flex-row gap-1">
        {isPending && <ThumbnailBadge icon={CloudUpload} />}
        {isShared && <ThumbnailBadge icon={Eye} />}
      </View>
    </Pressable>
  );
}

export function GalleryRow({ row, onOpen }: { row: PhotoRow; onOpen(photo: GalleryPhoto): void }): ReactNode {
  // The bottom margin reduces the list's item spacing to the gap between columns.
  return (
    <View className="-mx-1 -mb-1 flex-row">
      {row.photos.map(photo => (
        <View key={photo.path} className="w-1/3 px-1">
          <Thumbnail photo={photo} onPress={() => onOpen(photo)} />
        </View>
      ))}
    </View>
  );
}
