import type { NoteFields } from './noteSchema';

/** Each job has one draft, whose values are `NoteFields`. */
export function getNoteDraftKey(jobId: string): string {
  return `newNote/${jobId}`;
}

export function buildEmptyNote(stageId: string | undefined): NoteFields {
  return { text: '', photoPaths: [], stageId: stageId ?? null, sharedWithCustomer: false };
}
