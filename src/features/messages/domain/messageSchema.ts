import { z } from 'zod';
import type { Message } from '../../../shared/domain/records';
import { createTextSchema, LONG_TEXT_LIMIT } from '../../../shared/forms/fieldSchemas';

export const MAX_MESSAGE_PHOTO_COUNT = 6;

export type MessageFields = Pick<Message, 'text' | 'photoPaths'>;

/** The composer's send button is disabled while both fields are empty. */
export function createMessageSchema(): z.ZodType<MessageFields, MessageFields> {
  return z.object({ text: createTextSchema(LONG_TEXT_LIMIT), photoPaths: z.array(z.string()) });
}
