import type { Note, PortalJobStage, PortalNote } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';

export const COLUMN_COUNT = 3;
const GENERAL_GROUP_KEY = 'general';

export interface GalleryPhoto {
  path: string;
  note: Note | PortalNote;
  groupName: string;
}

export interface PhotoGroup {
  key: string;
  name: string;
  photos: GalleryPhoto[];
}

export interface PhotoRow {
  id: string;
  photos: GalleryPhoto[];
}

/** The latest stage first and photos without a stage last, each newest first. Empty groups are omitted. */
export function groupPhotosByStage(
  notes: readonly GalleryPhoto['note'][],
  stages: readonly PortalJobStage[],
  generalName: string,
): PhotoGroup[] {
  const newestNotes = sortBy(notes, note => note.createdAt, 'descending');
  const latestStages = sortBy(stages, stage => stage.order, 'descending');
  return [...latestStages, { id: null, name: generalName }]
    .map(({ id, name }) => ({
      key: id ?? GENERAL_GROUP_KEY,
      name,
      photos: newestNotes
        .filter(note => note.stageId === id)
        .flatMap(note => note.photoPaths.map(path => ({ path, note, groupName: name }))),
    }))
    .filter(group => group.photos.length > 0);
}

/** The list virtualises rows, because a section list has no columns. */
export function splitIntoRows({ key, photos }: PhotoGroup): PhotoRow[] {
  return Array.from({ length: Math.ceil(photos.length / COLUMN_COUNT) }, (_, index) => ({
    id: `${key}/${index}`,
    photos: photos.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT),
  }));
}

/** Undefined for a customer, who has only shared photos. */
export function getSharing({ note }: GalleryPhoto): 'shared' | 'private' | undefined {
  if ('sharedWithCustomer' in note) {
    return note.sharedWithCustomer ? 'shared' : 'private';
  }
  return undefined;
}
