import { t } from 'i18next';
import { z } from 'zod';
import type { DocumentRecord } from '../../../shared/domain/records';
import { createRequiredTextSchema } from '../../../shared/forms/fieldSchemas';

export const DOCUMENT_CATEGORIES = ['plans', 'contract', 'permits', 'certificates', 'other'] as const;

export type DocumentFields = Pick<DocumentRecord, 'title' | 'category' | 'sharedWithCustomer'>;

/** A picked file that is in durable storage. */
export interface ImportedFile {
  /** The id of the file and of its revision. */
  id: string;
  /** Its name in `DocumentFiles`. */
  name: string;
  /** Its name where it was picked. It is never sent. */
  label: string;
  contentType: string;
  sizeBytes: number;
}

export interface DocumentFormValues extends DocumentFields {
  file: ImportedFile | null;
}

export function createDocumentSchema(): z.ZodType<DocumentFields, DocumentFields> {
  return z.object({
    title: createRequiredTextSchema(t('documents:form.titleRequired')),
    category: z.enum(DOCUMENT_CATEGORIES),
    sharedWithCustomer: z.boolean(),
  });
}

export function createUploadSchema(): z.ZodType<DocumentFields & { file: ImportedFile }, DocumentFormValues> {
  const file = z
    .custom<ImportedFile | null>()
    .pipe(z.custom<ImportedFile>(value => value !== null, t('documents:form.fileRequired')));
  return z.intersection(createDocumentSchema(), z.object({ file }));
}
