import { randomUUID } from 'node:crypto';
import { createNote } from '../../../src/features/notes/application/noteMutations';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';
import { checkUploaded } from './files';

export const noteRoutes = [
  defineRoute('post', '/notes', (context, { body }) => {
    context.checkPermission('actAsStaff');
    const { id = randomUUID(), jobId, lat = null, lng = null, occurredAt, ...values } = body;
    const fields = { stageId: null, text: '', photoPaths: [], sharedWithCustomer: false, ...values };
    checkRule(
      fields.text || fields.photoPaths.length > 0,
      'note_empty',
      'a note requires text or photoPaths',
    );
    checkUploaded(context, fields.photoPaths);
    const coordinates = lat === null || lng === null ? null : { lat, lng };
    context.applyMutation(createNote, {
      id,
      jobId,
      fields,
      coordinates,
      occurredAt: occurredAt ?? context.now,
    });
    return context.getRecord('note', id);
  }),
];
