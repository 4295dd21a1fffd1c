import { ApiError } from '../../../shared/api';
import type { PickedDocument } from '../../../shared/ports';
import type { Workspace } from '../../../shared/sync';
import type { ImportOptions, ImportReport } from '../domain/importReport';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const UPLOAD_TIMEOUT_MS = 180_000;

export async function uploadSpreadsheet(
  { api, engine, queue }: Workspace,
  url: '/imports/preview' | '/imports',
  document: PickedDocument,
  options: ImportOptions,
): Promise<ImportReport> {
  if ((document.sizeBytes ?? 0) > MAX_FILE_BYTES) {
    const message = `the file has ${document.sizeBytes} bytes, over ${MAX_FILE_BYTES}`;
    throw new ApiError(413, { code: 'import_file_too_large', message });
  }
  // The server compares rows with its own records, so it must have the queued ones first.
  if (queue.listEntries('pending').length > 0) {
    await engine.runCycle();
  }
  const body = new FormData();
  body.append('options', JSON.stringify(options));
  body.append('file', document.uploadPart as Blob);
  const response = await api.fetchResponse<ImportReport>(
    { method: 'post', url, body },
    { headers: { 'Content-Type': 'multipart/form-data' }, timeout: UPLOAD_TIMEOUT_MS },
  );
  return response.data;
}
