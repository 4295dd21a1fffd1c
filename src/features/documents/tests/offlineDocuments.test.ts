import { waitFor } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import {
  buildCompany,
  buildDocument,
  buildDocumentRevision,
  buildHandover,
  buildJob,
  buildSession,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { getRevisionFile } from '../../../shared/domain/documents';
import type { RecordSet, Role } from '../../../shared/domain/records';
import { SessionManager } from '../../../shared/session';
import type { Workspace } from '../../../shared/sync';
import { createRevision, updateDocument } from '../application/documentMutations';

const JOB = buildJob({ supervisorId: CURRENT_MEMBER_ID });
const DOCUMENT = buildDocument({ jobId: JOB.id });
const REVISION = buildDocumentRevision({ jobId: JOB.id, documentId: DOCUMENT.id });
const HANDOVER = buildHandover({ jobId: JOB.id, signedAt: '2026-11-02T00:00:00.000000Z' });
const PLAN_RECORDS = { document: [DOCUMENT], documentRevision: [REVISION] };
const DOWNLOAD_ROUTE = `GET /document-revisions/${REVISION.id}/file`;

async function openPhone(role: Role, records: RecordSet) {
  const phone = new FakePhone();
  phone.network.stubResponse(DOWNLOAD_ROUTE, { body: '%PDF-' });
  phone.network.stubResponse(`GET /handovers/${HANDOVER.id}/certificate`, { body: '%PDF-' });
  stubPulls(phone.network, role, records);
  await storeSession(phone, buildSession(role));
  const sessionManager = new SessionManager(phone.services);
  await sessionManager.restoreSession();
  const workspace = await openWorkspace(phone, sessionManager);
  await workspace.engine.runCycle();
  const waitForFileCount = (count: number) => waitFor(() => expect(phone.fileStore.files.size).toBe(count));
  return { phone, network: phone.network, workspace, waitForFileCount };
}

async function enqueueRevision(workspace: Workspace, revision = REVISION) {
  const { name } = getRevisionFile(revision);
  const sizeBytes = await workspace.documents.importFile('data:;base64,AA==', name);
  const file = { id: revision.id, name, label: 'plan.pdf', contentType: revision.contentType, sizeBytes };
  await workspace.enqueueMutation(createRevision, {
    documentId: revision.documentId,
    jobId: JOB.id,
    fields: DOCUMENT,
    file,
  });
}

describe('downloading ahead of time', () => {
  test("fetches only the current revisions of the member's own jobs", async () => {
    const otherJob = buildJob({ supervisorId: null, soldBy: DOCUMENT.id });
    const superseded = buildDocumentRevision({
      jobId: JOB.id,
      documentId: DOCUMENT.id,
      number: 0,
      sizeBytes: 1,
    });
    const ofOtherJob = buildDocumentRevision({ jobId: otherJob.id, sizeBytes: 1 });

    const { network, waitForFileCount } = await openPhone('supervisor', {
      job: [JOB, otherJob],
      documentRevision: [REVISION, superseded, ofOtherJob],
    });

    await waitForFileCount(1);
    const routes = new Set(
      network.requests.map(({ route }) => route).filter(route => route.endsWith('/file')),
    );
    expect([...routes]).toEqual([DOWNLOAD_ROUTE]);
  });

  test('fetches the paperwork again after the logo changes', async () => {
    const { network, workspace, waitForFileCount } = await openPhone('supervisor', {
      company: [buildCompany()],
      job: [JOB],
      handover: [HANDOVER],
    });
    await waitForFileCount(1);

    stubPulls(network, 'supervisor', { company: [buildCompany({ logoPath: '/files/new-logo' })] });
    await workspace.engine.runCycle();

    await waitFor(() =>
      expect(network.listRequests(`GET /handovers/${HANDOVER.id}/certificate`)).toHaveLength(2),
    );
  });

  test('keeps a document when the photo cache is emptied', async () => {
    const { phone, workspace, waitForFileCount } = await openPhone('supervisor', {
      job: [JOB],
      ...PLAN_RECORDS,
    });
    await waitForFileCount(1);

    await workspace.files.deleteCachedFilesExcept(new Set());

    expect(phone.fileStore.files.size).toBe(1);
  });
});

describe('the file leaves the phone', () => {
  test('when its document is unshared', async () => {
    const { network, workspace, waitForFileCount } = await openPhone('customer', {
      portalJob: [JOB],
      ...PLAN_RECORDS,
    });
    await waitForFileCount(1);

    stubPulls(network, 'customer', { portalJob: [JOB] });
    await workspace.engine.runCycle();

    await waitForFileCount(0);
  });

  test('when the customer is removed from its home, while their other home keeps its files', async () => {
    const keptJob = buildJob();
    const keptRevision = buildDocumentRevision({ jobId: keptJob.id });
    const { phone, network, workspace, waitForFileCount } = await openPhone('customer', {
      portalJob: [JOB],
      ...PLAN_RECORDS,
    });
    await waitForFileCount(1);
    network.stubResponse(`GET /document-revisions/${keptRevision.id}/file`, { body: '%PDF-' });
    stubPulls(network, 'customer', { portalJob: [JOB, keptJob], documentRevision: [REVISION, keptRevision] });
    await workspace.engine.runCycle();
    await waitForFileCount(2);

    stubPulls(network, 'customer', { portalJob: [keptJob], documentRevision: [keptRevision] });
    await workspace.engine.runCycle();

    await waitForFileCount(1);
    expect([...phone.fileStore.files.keys()]).toEqual([expect.stringContaining(keptRevision.id)]);
  });

  test('when its document is deleted', async () => {
    const { network, workspace, waitForFileCount } = await openPhone('supervisor', {
      job: [JOB],
      ...PLAN_RECORDS,
    });
    await waitForFileCount(1);

    stubPulls(network, 'supervisor', {}, [{ recordType: 'documentRevision', recordId: REVISION.id }]);
    await workspace.engine.runCycle();

    await waitForFileCount(0);
  });

  test('with the paperwork, when the customer loses a closed job', async () => {
    const { network, workspace, waitForFileCount } = await openPhone('customer', {
      portalCompany: [buildCompany()],
      portalJob: [{ ...JOB, status: 'closed' }],
      handover: [HANDOVER],
      ...PLAN_RECORDS,
    });
    await waitForFileCount(2);

    stubPulls(network, 'customer', { portalCompany: [buildCompany()] });
    await workspace.engine.runCycle();

    await waitForFileCount(0);
  });
});

describe('during a slow upload', () => {
  async function startUpload() {
    const opened = await openPhone('supervisor', { job: [JOB], document: [DOCUMENT] });
    const { network, workspace } = opened;
    network.stubResponse('POST /document-files', () => new Promise(() => {}));
    await enqueueRevision(workspace);
    await network.waitForRequestBody('POST /document-files');
    return opened;
  }

  test.each([
    ['an unrelated change is sent', HANDOVER.id, 1],
    ['a change to the same document waits', DOCUMENT.id, 0],
  ])('%s', async (_name, id, expectedCount) => {
    const { network, workspace } = await startUpload();
    network.stubResponse(`PATCH /documents/${id}`, { body: {} });

    await workspace.enqueueMutation(updateDocument, {
      id,
      patch: { changes: { title: 'A' }, expectedValues: {} },
    });
    await workspace.engine.runCycle();

    expect(network.listRequests(`PATCH /documents/${id}`)).toHaveLength(expectedCount);
  });
});

test('an upload that keeps failing does not hold back that of another document', async () => {
  const laterRevision = buildDocumentRevision({ jobId: JOB.id, documentId: buildDocument().id });
  const { network, workspace } = await openPhone('supervisor', { job: [JOB], document: [DOCUMENT] });
  network.stubResponse('POST /document-files', ({ query }) => ({
    status: query.get('id') === REVISION.id ? 500 : 201,
    body: {},
  }));
  await enqueueRevision(workspace);
  await enqueueRevision(workspace, laterRevision);

  await waitFor(async () => {
    await workspace.engine.requestCycle();
    expect(network.listRequests('POST /document-revisions')[0]?.body).toMatchObject({
      documentId: laterRevision.documentId,
    });
  });
});

test('a retry uploads the file again, since the server may have lost it', async () => {
  const { network, workspace } = await openPhone('supervisor', { job: [JOB], document: [DOCUMENT] });
  network.stubResponse('POST /document-files', { status: 201, body: {} });
  network.stubRefusal('POST /document-revisions', 404, 'not_found');
  await enqueueRevision(workspace);
  const rejectionId = workspace.queue.entries.getValue()[0]!.id;
  await waitFor(() => expect(workspace.queue.listEntries('rejected')).toHaveLength(1));

  await workspace.queue.retryRejection(rejectionId);
  await workspace.engine.runCycle();

  await waitFor(() => expect(network.listRequests('POST /document-files')).toHaveLength(2));
});
