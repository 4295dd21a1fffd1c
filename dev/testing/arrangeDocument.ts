import { buildRequest, type Schemas } from '../../src/shared/api';
import type { TestUser } from './arrangeCompany';

/** A PDF of one blank page. */
export const BLANK_PDF = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 842 595]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`;

/** Adds BLANK_PDF to a job. */
export async function addDocument(
  { api }: TestUser,
  fields: Omit<Schemas['DocumentCreate'], 'filePath'>,
): Promise<void> {
  const { path } = await api.sendRequest<Schemas['UploadedFile']>({
    method: 'post',
    url: '/document-files',
    body: new Blob([BLANK_PDF], { type: 'application/octet-stream' }),
  });
  await api.sendRequest(buildRequest('post', '/documents', { body: { ...fields, filePath: path } }));
}
