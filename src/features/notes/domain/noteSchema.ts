import { t } from 'i18next';
import { z } from 'zod';
import type { Note } from '../../../shared/domain/records';
import { createTextSchema, LONG_TEXT_LIMIT } from '../../../shared/forms/fieldSchemas';

export const MAX_NOTE_PHOTO_COUNT = 20;

export type NoteFields = Pick<Note, 'text' | 'photoPaths' | 'stageId' | 'sharedWithCustomer'>;
/** A saved note's photos and stage are fixed. */
export type EditableNoteFields = Pick<Note, 'text' | 'sharedWithCustomer'>;

export function createNoteSchema(): z.ZodType<NoteFields, NoteFields> {
  return z
    .object({
      text: createTextSchema(LONG_TEXT_LIMIT),
      photoPaths: z.array(z.string()),
      stageId: z.string().nullable(),
      sharedWithCustomer: z.boolean(),
    })
    .refine(note => note.text || note.photoPaths.length > 0, {
      path: ['text'],
      error: t('notes:errors.note_empty'),
    });
}
