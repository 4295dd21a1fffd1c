import { basename } from 'node:path/posix';
import { defineRoute } from './defineRoute';
import { createError } from './errors';
import type { RequestContext } from './RequestContext';

function getFile({ database }: RequestContext, fileId: string): Blob {
  const file = database.filesById.get(fileId);
  if (!file) {
    throw createError(404, 'not_found', `file ${fileId} does not exist`);
  }
  return file;
}

export function checkUploaded(context: RequestContext, filePaths: string[]): void {
  filePaths.forEach(path => getFile(context, basename(path)));
}

export const fileRoutes = [
  defineRoute('post', '/files', ({ database }, { body }) => {
    const form = body as FormData;
    const fileId = String(form.get('id'));
    database.filesById.set(fileId, form.get('file') as Blob);
    return { path: `/files/${fileId}` };
  }),

  defineRoute('get', '/files/{file_id}', (context, { path }) => getFile(context, path.file_id)),
];
