import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime } from '../../../shared/i18n/formatDates';
import { useObservable } from '../../../shared/lib/Observable';
import { type QueueEntry, useWorkspace } from '../../../shared/sync';
import { Button, IconTile, ListRow, Photo, useIsCompactWindow } from '../../../shared/ui';

export function PendingEntryRow({
  entry,
  onSetAside,
}: {
  entry: QueueEntry;
  onSetAside?(): void;
}): ReactNode {
  const { t } = useTranslation('syncStatus');
  const isCompact = useIsCompactWindow();
  const upload = useObservable(useWorkspace().files.uploadProgress);
  const { filePaths, description, createdAt } = entry;
  const subtitle =
    upload && filePaths.includes(upload.path)
      ? t('changes.uploading', {
          number: filePaths.indexOf(upload.path) + 1,
          total: filePaths.length,
          percent: Math.round(upload.fraction * 100),
        })
      : joinDetails(
          formatRelativeTime(createdAt),
          filePaths.length > 0 && t('changes.photos', { count: filePaths.length }),
          description.text,
        );
  const thumbnail = filePaths[0] ? (
    <Photo path={filePaths[0]} className="size-11 rounded-xl" />
  ) : (
    <IconTile icon={Clock} tone="warning" />
  );
  return (
    <ListRow
      title={description.title}
      subtitle={subtitle}
      leading={!isCompact && thumbnail}
      summary={onSetAside && <Button label={t('changes.setAside')} variant="link" onPress={onSetAside} />}
    />
  );
}
