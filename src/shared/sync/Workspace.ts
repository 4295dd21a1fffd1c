import { QueryClient } from '@tanstack/react-query';
import { type ApiClient, type ApiRequest, isRefusal } from '../api';
import type { RecordKey } from '../domain/records';
import { DocumentFiles } from '../files/DocumentFiles';
import { MemberFiles } from '../files/MemberFiles';
import { generateId } from '../lib/generateId';
import { Observable } from '../lib/Observable';
import { reportUnexpectedError } from '../lib/reportUnexpectedError';
import type { KeyValueStorage, Services } from '../ports';
import type { Membership } from '../session';
import { DraftStore } from './DraftStore';
import { LiveConnection } from './LiveConnection';
import { LocalView } from './LocalView';
import type { MutationContext, MutationDefinition } from './MutationDefinition';
import { MutationQueue } from './MutationQueue';
import { OfflineDocuments } from './OfflineDocuments';
import { OfflinePhotos } from './OfflinePhotos';
import { queryKeys } from './queryKeys';
import { RecordPuller } from './RecordPuller';
import { DeferredTypeError, RecordStore } from './RecordStore';
import type { RecordEditor, RecordReader } from './RecordTables';
import { RevokedFiles } from './RevokedFiles';
import { SyncEngine } from './SyncEngine';

/** One member's data on this phone: replica, queue and files, and the engine that syncs them. */
export class Workspace {
  readonly queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
  readonly store: RecordStore;
  readonly puller: RecordPuller;
  readonly queue: MutationQueue;
  readonly drafts: DraftStore;
  readonly files: MemberFiles;
  readonly documents: DocumentFiles;
  readonly engine: SyncEngine;
  readonly liveConnection: LiveConnection;
  readonly records: RecordReader;
  /** Resolves once `records` can read every type. The record hooks wait for it themselves. */
  loading = Promise.resolve();
  readonly isLoaded = new Observable(false);
  private readonly offlinePhotos: OfflinePhotos;
  private readonly revokedFiles: RevokedFiles;
  private readonly offlineDocuments: OfflineDocuments;
  private readonly view: LocalView;
  private readonly storages: KeyValueStorage[] = [];
  private readonly failedEffectEntryIds = new Set<string>();
  private unconfirmedRequest: { json: string; idempotencyKey: string } | undefined;
  private subscriptions: (() => void)[] = [];
  private isClosed = false;

  constructor(
    private readonly services: Services,
    readonly api: ApiClient,
    readonly membership: Membership,
    private readonly mutations: readonly MutationDefinition<unknown>[],
  ) {
    this.store = new RecordStore(this.openStorage('replica'), membership.memberId, {
      onParse: (type, records) => this.view.addParsedRecords(type, records),
      onChange: changedKeys => this.rebuildView(changedKeys),
    });
    this.puller = new RecordPuller(api, this.store);
    this.queue = new MutationQueue(this.openStorage('queue'));
    this.drafts = new DraftStore(this.openStorage('drafts'));
    const listUnsentWork = (): unknown[] => [
      ...this.queue.entries.getValue().map(entry => [entry.filePaths, entry.documentUpload]),
      ...this.drafts.listDrafts(),
    ];
    this.files = new MemberFiles(services.fileStore, api, membership.memberId, listUnsentWork);
    this.documents = new DocumentFiles(services.fileStore, api, membership.memberId, listUnsentWork);
    this.view = new LocalView(this.store, records => this.applyQueuedMutations(records));
    this.records = this.view.records;
    this.offlinePhotos = new OfflinePhotos(this.records, this.files, membership.memberId);
    this.revokedFiles = new RevokedFiles(this.store, this.records, this.files);
    const syncDependencies = {
      documents: this.documents,
      queue: this.queue,
      onFailure: (error: unknown) => reportUnexpectedError(services.crashReporter, error),
    };
    this.offlineDocuments = new OfflineDocuments({ ...syncDependencies, records: this.records, membership });
    this.engine = new SyncEngine({
      ...syncDependencies,
      api,
      files: this.files,
      pullFirstPage: () => this.pullFirstPage(),
      pullRecords: () => this.pullRecords(),
    });
    this.liveConnection = new LiveConnection(services, api, this.engine.requestCycle);
  }

  /** Resolves once the first tab can render, which may be before `loading`. It waits for no request. */
  async open(): Promise<void> {
    await Promise.all([this.queue.loadEntries(), this.drafts.loadDrafts(), this.documents.loadLocalNames()]);
    this.drafts.deleteQueuedDrafts(this.queue.entries.getValue());
    await this.store.readInitialTypes();
    await this.view.buildInitialRecords(this.membership.memberId);
    const canRenderEarly = this.store.hasDeferredTypes();
    this.loading = this.store.readDeferredTypes().then(() => this.startSync());
    if (!canRenderEarly) {
      await this.loading;
    }
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.liveConnection.disconnect();
    this.offlineDocuments.stopDownloads();
    this.api.abortRequests();
    await this.engine.stopCycles();
  }

  /** Call it after `close`. */
  async deleteLocalData(): Promise<void> {
    await Promise.all([
      ...this.storages.map(storage => storage.clear()),
      this.documents.deleteAllFiles(),
      this.files.deleteAllFiles(),
    ]);
  }

  getMutationDefinition(type: string): MutationDefinition<unknown> {
    const definition = this.mutations.find(mutation => mutation.type === type);
    if (!definition) {
      throw new Error(`no mutation is registered with type=${type}`);
    }
    return definition;
  }

  /** Resolves once the action is stored on the phone and visible to screens. */
  readonly enqueueMutation = async <Payload>(
    definition: MutationDefinition<Payload>,
    payload: NoInfer<Payload>,
    options: { rejectionId?: string } = {},
  ): Promise<void> => {
    const createdAt = new Date().toISOString();
    await this.loading;
    const entry = {
      id: generateId(),
      // Throws for an unregistered definition, whose entry could not be applied.
      type: this.getMutationDefinition(definition.type).type,
      payload,
      request: definition.buildRequest(payload, this.createMutationContext(createdAt)),
      targetId: definition.getTargetId(payload),
      dependencyIds: definition.getDependencyIds?.(payload) ?? [],
      isCreate: definition.isCreate ?? false,
      filePaths: definition.getFilePaths?.(payload) ?? [],
      documentUpload: definition.getDocumentUpload?.(payload),
      description: definition.describeChange(this.records, payload),
      createdAt,
    };
    await this.queue.addEntry(entry, options.rejectionId);
    void this.engine.requestCycle();
  };

  /** For actions that need a connection. Sends the queue, then `request`, then pulls the result. */
  async sendOnline<Body>(request: ApiRequest<Body>): Promise<Body> {
    if (this.queue.listEntries('pending').length > 0) {
      await this.engine.runCycle();
    }
    // If the response is lost and the user tries again, the same key returns the first result.
    // After a different request, which may have undone this one, the same request is a new action.
    const json = JSON.stringify(request);
    if (this.unconfirmedRequest?.json !== json) {
      this.unconfirmedRequest = { json, idempotencyKey: generateId() };
    }
    try {
      const body = await this.api.sendRequest(request, this.unconfirmedRequest.idempotencyKey);
      this.unconfirmedRequest = undefined;
      await this.engine.requestCycle();
      return body;
    } catch (error) {
      // A refusal usually means that the replica is out of date.
      if (isRefusal(error)) {
        void this.engine.requestCycle();
      }
      throw error;
    }
  }

  private async pullFirstPage(): Promise<void> {
    if (this.store.checkpoint.getValue() === null) {
      await (this.membership.role === 'customer'
        ? this.puller.pullPortalRecords()
        : this.puller.pullStaffPage());
    }
  }

  private async pullRecords(): Promise<void> {
    await this.loading;
    if (this.membership.role === 'customer') {
      await this.puller.pullPortalRecords();
    } else {
      // A long pull must not show the previous cycle's failure until its last page.
      await this.puller.pullStaffRecords(() => this.engine.failure.setValue(null));
    }
    await this.revokedFiles.deleteFiles();
    void this.offlinePhotos.downloadThumbnails();
    void this.offlineDocuments.syncFiles();
  }

  private startSync(): void {
    if (this.isClosed) {
      return;
    }
    this.rebuildView([]);
    this.isLoaded.setValue(true);
    this.store.parseLeads().catch(error => reportUnexpectedError(this.services.crashReporter, error));
    this.subscriptions = [
      this.queue.entries.subscribe(() => this.rebuildView([])),
      this.services.appLifecycle.onForeground(() => this.resumeSync()),
      // On a disconnect, the cycle's failure is what shows the offline banner.
      this.services.connectivity.onChange(() => this.resumeSync()),
    ];
    this.resumeSync();
  }

  private resumeSync(): void {
    this.liveConnection.connect();
    void this.engine.requestCycle();
  }

  private openStorage(name: string): KeyValueStorage {
    const storage = this.services.openStorage(`${name}-${this.membership.memberId}`);
    this.storages.push(storage);
    return storage;
  }

  private createMutationContext(createdAt: string): MutationContext {
    return { companyId: this.membership.companyId, memberId: this.membership.memberId, createdAt };
  }

  private applyQueuedMutations(records: RecordEditor): void {
    for (const { id, type, payload, status, createdAt } of this.queue.entries.getValue()) {
      if (status === 'rejected' || this.failedEffectEntryIds.has(id)) {
        continue;
      }
      try {
        this.getMutationDefinition(type).applyLocally(
          records,
          payload,
          this.createMutationContext(createdAt),
        );
      } catch (error) {
        if (error instanceof DeferredTypeError) {
          throw error;
        }
        // The entry is stored, so throwing would fail every later launch. Its request can still be sent.
        this.failedEffectEntryIds.add(id);
        reportUnexpectedError(this.services.crashReporter, error);
      }
    }
  }

  private rebuildView(changedKeys: readonly RecordKey[]): void {
    this.offlinePhotos.trackChanges(changedKeys);
    this.offlineDocuments.trackChanges(changedKeys);
    for (const type of this.view.rebuildRecords(changedKeys)) {
      if (type === 'lead') {
        this.store.leadPreview.setValue(null);
      }
      void this.queryClient.invalidateQueries({ queryKey: queryKeys.recordType(type) });
    }
  }
}
