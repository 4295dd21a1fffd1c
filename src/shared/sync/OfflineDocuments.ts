import { isRefusal, NetworkError } from '../api';
import {
  type DocumentFile,
  getRevisionFile,
  indexCurrentRevisions,
  listPaperwork,
  type Paperwork,
  parseJobId,
} from '../domain/documents';
import { getJob, listOwnJobs } from '../domain/jobs';
import type { RecordKey, RecordType } from '../domain/records';
import type { DocumentFiles } from '../files/DocumentFiles';
import { sortBy } from '../lib/collections';
import type { Membership } from '../session';
import type { MutationQueue } from './MutationQueue';
import type { RecordReader } from './RecordTables';

const SOURCE_TYPES: RecordType[] = [
  'job',
  'portalJob',
  'documentRevision',
  'selection',
  'handover',
  'defect',
  'company',
  'portalCompany',
  'colourCategory',
  'colourOption',
];

interface OfflineDocumentsDependencies {
  records: RecordReader;
  queue: MutationQueue;
  documents: DocumentFiles;
  membership: Membership;
  onFailure(error: unknown): void;
}

/** Keeps the documents of the member's own jobs on the phone, and deletes what they can no longer see. */
export class OfflineDocuments {
  private pendingFiles: DocumentFile[] = [];
  private hasSourceChanges = true;
  private isDownloading = false;
  private isStopped = false;

  constructor(private readonly dependencies: OfflineDocumentsDependencies) {}

  trackChanges(changedKeys: readonly RecordKey[]): void {
    this.hasSourceChanges ||= changedKeys.some(key => SOURCE_TYPES.includes(key.recordType));
  }

  /** Call it after a complete pull. It never rejects: after a failure, the next call resumes. */
  async syncFiles(): Promise<void> {
    try {
      await this.applySourceChanges();
      await this.downloadPendingFiles();
    } catch (error) {
      this.hasSourceChanges = true;
      this.dependencies.onFailure(error);
    }
  }

  stopDownloads(): void {
    this.isStopped = true;
  }

  private async applySourceChanges(): Promise<void> {
    const { documents } = this.dependencies;
    if (!this.hasSourceChanges) {
      return;
    }
    this.hasSourceChanges = false;
    const ownFiles = this.listOwnFiles();
    await documents.deleteUnusedFiles(this.createVisibilityTest(), new Set(ownFiles.map(file => file.name)));
    this.pendingFiles = ownFiles.filter(file => !documents.localNames.getValue().has(file.name));
  }

  private async downloadPendingFiles(): Promise<void> {
    if (this.isDownloading) {
      return;
    }
    this.isDownloading = true;
    let serverError: unknown;
    try {
      for (let file = this.pendingFiles.shift(); file && !this.isStopped; file = this.pendingFiles.shift()) {
        try {
          await this.dependencies.documents.getFileUri(file);
        } catch (error) {
          if (error instanceof NetworkError) {
            throw error;
          }
          // One file that the server cannot send must not hold back the others.
          serverError = isRefusal(error) ? serverError : error;
        }
        // Access may have ended during the download.
        if (!this.createVisibilityTest()(file.name)) {
          this.hasSourceChanges = true;
          await this.applySourceChanges();
        }
      }
    } finally {
      this.isDownloading = false;
    }
    if (serverError) {
      throw serverError;
    }
  }

  /** The current revisions, smallest first, then the final paperwork. A customer's closed jobs count too. */
  private listOwnFiles(): DocumentFile[] {
    const { records, queue, membership } = this.dependencies;
    const jobs = listOwnJobs(records, membership.memberId).filter(
      job => membership.role === 'customer' || job.status !== 'closed',
    );
    const revisions = jobs.flatMap(job => records.listRecordsBy('documentRevision', 'jobId', job.id));
    const unsentIds = new Set(queue.listEntries('pending').map(entry => entry.targetId));
    return [
      ...sortBy([...indexCurrentRevisions(revisions).values()], revision => revision.sizeBytes).map(
        getRevisionFile,
      ),
      ...jobs
        .flatMap(job => this.listJobPaperwork(job.id))
        .filter(({ isFinal, sourceIds }) => isFinal && !sourceIds.some(id => unsentIds.has(id)))
        .map(({ file }) => file),
    ];
  }

  private createVisibilityTest(): (fileName: string) => boolean {
    const namesByJobId = new Map<string, string[]>();
    return fileName => {
      const jobId = parseJobId(fileName);
      const names = namesByJobId.get(jobId) ?? this.listJobFiles(jobId).map(file => file.name);
      namesByJobId.set(jobId, names);
      return names.includes(fileName);
    };
  }

  private listJobFiles(jobId: string): DocumentFile[] {
    return [
      ...this.dependencies.records.listRecordsBy('documentRevision', 'jobId', jobId).map(getRevisionFile),
      ...this.listJobPaperwork(jobId).map(({ file }) => file),
    ];
  }

  private listJobPaperwork(jobId: string): Paperwork[] {
    const { records, membership } = this.dependencies;
    const job = getJob(records, jobId);
    const company =
      records.getRecord('company', membership.companyId) ??
      records.getRecord('portalCompany', membership.companyId);
    if (!job || !company) {
      return [];
    }
    return listPaperwork({
      job,
      company,
      selections: records.listRecordsBy('selection', 'jobId', jobId),
      categories: records.listRecords('colourCategory'),
      options: records.listRecords('colourOption'),
      handover: records.listRecordsBy('handover', 'jobId', jobId)[0],
      defects: records.listRecordsBy('defect', 'jobId', jobId),
    });
  }
}
