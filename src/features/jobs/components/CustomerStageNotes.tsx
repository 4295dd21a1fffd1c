import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJobStage } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useRecordsBy } from '../../../shared/sync';
import { Button, PhotoGrid } from '../../../shared/ui';
import { SharedNote } from '../../notes';

// The list virtualises whole stages, so paging limits the photos that one stage mounts.
const NOTE_PAGE_SIZE = 3;
const PREVIEW_PHOTO_COUNT = 3;

interface CustomerStageNotesProps {
  stage: PortalJobStage;
  /** Whether a row of photos stands in for the notes while they are collapsed. */
  hasPreview: boolean;
}

/** A stage's shared notes, newest first. A complete stage collapses them, unless it previews a single one. */
export function CustomerStageNotes({ stage, hasPreview }: CustomerStageNotesProps): ReactNode {
  const { t } = useTranslation('jobs');
  const notes = sortBy(useRecordsBy('portalNote', 'stageId', stage.id), note => note.createdAt, 'descending');
  const [visibleCount, setVisibleCount] = useState(
    stage.state === 'complete' && (notes.length > 1 || !hasPreview) ? 0 : NOTE_PAGE_SIZE,
  );
  const isCollapsed = visibleCount === 0;
  const previewPaths = notes.flatMap(note => note.photoPaths).slice(0, PREVIEW_PHOTO_COUNT);
  return (
    <>
      {isCollapsed && hasPreview && previewPaths.length > 0 && <PhotoGrid paths={previewPaths} />}
      {notes.slice(0, visibleCount).map(note => (
        <SharedNote key={note.id} note={note} />
      ))}
      {notes.length > visibleCount && (
        <Button
          label={isCollapsed ? t('progress.expand', { count: notes.length }) : t('progress.showEarlier')}
          variant="link"
          className="-my-3 self-start"
          onPress={() => setVisibleCount(visibleCount + NOTE_PAGE_SIZE)}
        />
      )}
    </>
  );
}
