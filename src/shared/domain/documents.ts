import { v5 } from 'uuid';
import { buildRequest } from '../api';
import { sortBy } from '../lib/collections';
import type {
  ColourCategory,
  ColourOption,
  Defect,
  DocumentRevision,
  Handover,
  PortalCompany,
  PortalJob,
  Selection,
} from './records';

export const MAX_DOCUMENT_MEGABYTES = 50;
export const MAX_DOCUMENT_BYTES = MAX_DOCUMENT_MEGABYTES * 1024 * 1024;
export const PDF_TYPE = 'application/pdf';

export interface DocumentFile {
  /** Starts with the job's id, and changes whenever the content at `url` does. */
  name: string;
  url: string;
  contentType: string;
}

export type PaperworkKind = 'colourSchedule' | 'handoverCertificate';

/** A PDF that the server renders from a job's records. */
export interface Paperwork {
  kind: PaperworkKind;
  file: DocumentFile;
  isFinal: boolean;
  /** While a change to one of these is queued, the server's PDF would lack it. */
  sourceIds: string[];
}

export interface PaperworkSources {
  job: PortalJob;
  company: PortalCompany;
  selections: readonly Selection[];
  categories: readonly ColourCategory[];
  options: readonly ColourOption[];
  handover: Handover | undefined;
  defects: readonly Defect[];
}

// iOS appends ".png" to an image path with no extension. Decoders read the format from the content.
function formatFileName(jobId: string, key: string, contentType: string): string {
  return `${jobId}_${key}.${contentType === PDF_TYPE ? 'pdf' : 'jpg'}`;
}

export function parseJobId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('_'));
}

export function getRevisionFile({
  id,
  jobId,
  contentType,
}: Pick<DocumentRevision, 'id' | 'jobId' | 'contentType'>): DocumentFile {
  const { url } = buildRequest('get', '/document-revisions/{revision_id}/file', {
    path: { revision_id: id },
  });
  return { name: formatFileName(jobId, id, contentType), url, contentType };
}

/** Returns the newest revision of each document, by document id. */
export function indexCurrentRevisions(revisions: readonly DocumentRevision[]): Map<string, DocumentRevision> {
  return new Map(sortBy(revisions, ({ number }) => number).map(revision => [revision.documentId, revision]));
}

/** The fields of `company` that the server prints as they are now. Its name and numbers are the contract's. */
export function getLetterhead(company: PortalCompany): unknown[] {
  return [company.address, company.phone, company.email, company.logoPath];
}

function getPaperworkFile({ job, company }: PaperworkSources, url: string, content: unknown): DocumentFile {
  const heading = [...getLetterhead(company), job.address, job.jointOwnerId];
  const fingerprint = v5(JSON.stringify([url, heading, content]), v5.URL);
  return { name: formatFileName(job.id, fingerprint, PDF_TYPE), url, contentType: PDF_TYPE };
}

function buildColourSchedule(sources: PaperworkSources): Paperwork | null {
  const { job, company, selections, categories, options } = sources;
  if (selections.every(selection => selection.optionId === null)) {
    return null;
  }
  const rows = sortBy(selections, ({ id }) => id).map(selection => ({
    selection,
    category: categories.find(({ id }) => id === selection.categoryId),
    option: options.find(({ id }) => id === selection.optionId),
  }));
  const { url } = buildRequest('get', '/jobs/{job_id}/colour-schedule', { path: { job_id: job.id } });
  const isSettled = ({ status, optionId, categoryId }: Selection): boolean =>
    status === 'locked' ||
    (!optionId && !options.some(option => option.active && option.categoryId === categoryId));
  return {
    kind: 'colourSchedule',
    file: getPaperworkFile(sources, url, rows),
    isFinal: selections.every(isSettled),
    sourceIds: [
      company.id,
      job.id,
      ...rows.flatMap(row => Object.values(row).flatMap(record => record?.id ?? [])),
    ],
  };
}

function buildHandoverCertificate(sources: PaperworkSources): Paperwork | null {
  const { job, company, handover, defects } = sources;
  if (!handover?.signedAt) {
    return null;
  }
  const { url } = buildRequest('get', '/handovers/{handover_id}/certificate', {
    path: { handover_id: handover.id },
  });
  return {
    kind: 'handoverCertificate',
    file: getPaperworkFile(sources, url, [job.maintenanceEndsOn, sortBy(defects, ({ id }) => id)]),
    isFinal: true,
    sourceIds: [company.id, job.id, ...defects.map(({ id }) => id)],
  };
}

export function listPaperwork(sources: PaperworkSources): Paperwork[] {
  return [buildColourSchedule(sources), buildHandoverCertificate(sources)].filter(item => item !== null);
}
