import { t } from 'i18next';
import { PDF_TYPE } from '../../../shared/domain/documents';
import { SHORT_TEXT_LIMIT } from '../../../shared/forms/fieldSchemas';
import type { DocumentFields } from './documentSchema';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
// File systems allow 255 bytes in a name, and a character takes up to 4.
const MAX_SHARED_NAME_LENGTH = 50;

const EXTENSIONS_BY_TYPE: Record<string, string> = {
  [PDF_TYPE]: 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

const CATEGORY_PATTERNS: [DocumentFields['category'], RegExp][] = [
  ['certificates', /certificate|warranty|compliance/i],
  ['permits', /permit|approval|consent/i],
  ['contract', /contract|agreement/i],
  ['plans', /plan|drawing|elevation|layout|engineering/i],
];

/** Returns null for a type that the server refuses. The server decides from the content. */
export function guessContentType(fileName: string, mimeType: string | null): string | null {
  if (mimeType && mimeType in EXTENSIONS_BY_TYPE) {
    return mimeType;
  }
  const extension = fileName.toLowerCase().split('.').at(-1)?.replace('jpeg', 'jpg');
  return Object.keys(EXTENSIONS_BY_TYPE).find(type => EXTENSIONS_BY_TYPE[type] === extension) ?? null;
}

export function suggestTitle(fileName: string): string {
  const words = fileName.replace(/\.(pdf|jpe?g|png|webp)$/i, '').replace(/[_\s]+/g, ' ');
  return words.trim().slice(0, SHORT_TEXT_LIMIT);
}

export function suggestCategory(fileName: string): DocumentFields['category'] | undefined {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(fileName))?.[0];
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('documents:size.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('documents:size.megabytes', { size: (sizeBytes / MEGABYTE).toFixed(1) });
}

/** `title` is users' text, and the result becomes the last segment of a path. */
export function formatSharedFileName(title: string, suffix: string, contentType: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}()&,-]+/gu, ' ').trim();
  const shortTitle = [...safeTitle].slice(0, MAX_SHARED_NAME_LENGTH).join('');
  return `${`${shortTitle} ${suffix}`.trim()}.${EXTENSIONS_BY_TYPE[contentType]}`;
}
