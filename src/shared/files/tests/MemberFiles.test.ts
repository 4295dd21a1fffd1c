import { waitFor } from '@testing-library/react-native';
import { FakePhone, SAMPLE_PNG_BASE64 } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildJob, buildNote, buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { deleteLead } from '../../../features/leads/application/leadMutations';
import type { RecordSet } from '../../domain/records';
import type { Workspace } from '../../sync';
import { MAX_CACHE_BYTES } from '../eviction';

async function openSupervisorWorkspace(records: RecordSet = {}) {
  const phone = new FakePhone();
  stubPulls(phone.network, 'supervisor', records);
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession('supervisor')));
  return { phone, network: phone.network, workspace };
}

async function enqueuePhoto(workspace: Workspace) {
  const path = await workspace.files.importBase64Image(SAMPLE_PNG_BASE64);
  await workspace.enqueueMutation({ ...deleteLead, getFilePaths: () => [path] }, { id: 'lead' });
  await workspace.engine.requestCycle();
}

function makeFilesOldAndOversized({ fileStore }: FakePhone) {
  for (const name of fileStore.files.keys()) {
    fileStore.files.set(name, { content: { size: MAX_CACHE_BYTES + 1 } as Blob, modifiedAtMs: 0 });
  }
}

test("downloads the thumbnails of the member's jobs only", async () => {
  const [ownJob, otherJob] = [buildJob(), buildJob({ supervisorId: null })];
  const note = [
    buildNote({ jobId: otherJob.id, photoPaths: ['/files/other'] }),
    buildNote({ jobId: ownJob.id, photoPaths: ['/files/own'] }),
  ];
  const { network } = await openSupervisorWorkspace({ job: [otherJob, ownJob], note });

  await network.waitForRequestBody('GET /files/own');

  expect(network.listRequests('GET /files/other')).toEqual([]);
});

test('keeps a photo that has not been uploaded', async () => {
  const { phone, workspace } = await openSupervisorWorkspace();
  await enqueuePhoto(workspace);
  makeFilesOldAndOversized(phone);

  await workspace.files.trimFiles();

  expect(phone.fileStore.files.size).toBe(1);
});

test('keeps an uploaded photo whose entry is unsent', async () => {
  const { phone, network, workspace } = await openSupervisorWorkspace();
  network.stubResponse('POST /files', { status: 201 });
  await enqueuePhoto(workspace);
  makeFilesOldAndOversized(phone);

  await workspace.files.trimFiles();

  expect(phone.fileStore.files.size).toBe(1);
});

test("keeps a draft's photo", async () => {
  const { phone, workspace } = await openSupervisorWorkspace();
  workspace.drafts.saveDraft('note', {
    photoPaths: [await workspace.files.importBase64Image(SAMPLE_PNG_BASE64)],
  });
  makeFilesOldAndOversized(phone);

  await workspace.files.trimFiles();

  expect(phone.fileStore.files.size).toBe(1);
});

test('deletes an old photo that was picked and never saved', async () => {
  const { phone, workspace } = await openSupervisorWorkspace();
  await workspace.files.importBase64Image(SAMPLE_PNG_BASE64);
  makeFilesOldAndOversized(phone);

  await workspace.files.trimFiles();

  expect(phone.fileStore.files.size).toBe(0);
});

test('uploads the photos of a refused entry again on retry', async () => {
  const { network, workspace } = await openSupervisorWorkspace();
  network.stubResponse('POST /files', { status: 201 });
  network.stubRefusal('DELETE /leads/lead', 404, 'not_found');
  await enqueuePhoto(workspace);

  await workspace.queue.retryRejection(workspace.queue.listEntries('rejected')[0]!.id);
  await workspace.engine.runCycle();

  expect(network.listRequests('POST /files')).toHaveLength(2);
});

test('keeps the cache within its limit on a phone that only uploads', async () => {
  const { phone, network, workspace } = await openSupervisorWorkspace();
  const oldName = `${workspace.membership.memberId}/cache/old-full.jpg`;
  await phone.fileStore.writeBase64(oldName, SAMPLE_PNG_BASE64);
  makeFilesOldAndOversized(phone);
  network.stubResponse('POST /files', { status: 201 });

  await enqueuePhoto(workspace);

  expect(phone.fileStore.files.has(oldName)).toBe(false);
});

test("downloads an evicted thumbnail of the member's job again", async () => {
  const job = buildJob();
  const note = buildNote({ jobId: job.id, photoPaths: ['/files/own'] });
  const { phone, network, workspace } = await openSupervisorWorkspace({ job: [job], note: [note] });
  network.stubResponse('GET /files/own', {});
  await waitFor(() => expect(phone.fileStore.files.size).toBe(1));
  stubPulls(network, 'supervisor', {});
  makeFilesOldAndOversized(phone);
  await workspace.files.trimFiles();

  await workspace.engine.runCycle();

  await waitFor(() => expect(network.listRequests('GET /files/own')).toHaveLength(2));
});

test('reports an upload before its first progress event', async () => {
  const { network, workspace } = await openSupervisorWorkspace();
  let fraction: number | undefined;
  network.stubResponse('POST /files', () => {
    fraction = workspace.files.uploadProgress.getValue()?.fraction;
    return { status: 201 };
  });

  await enqueuePhoto(workspace);

  expect(fraction).toBe(0);
});
