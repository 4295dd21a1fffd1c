import { FakePhone, SAMPLE_PNG_BASE64 } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildLead, buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { createLead, updateLead } from '../../../features/leads/application/leadMutations';
import { sendQuote } from '../../../features/quotes/application/sendMutations';
import { buildRequest, NetworkError } from '../../api';
import { StorageError } from '../../storage/StorageError';
import type { Workspace } from '../Workspace';

const LEAD = buildLead({ name: 'Amara' });
const NEW_LEAD = buildLead({ name: 'Sofia' });
const UPDATE_ROUTE = `PATCH /leads/${LEAD.id}`;

async function openSyncedWorkspace() {
  const phone = new FakePhone();
  stubPulls(phone.network, 'sales', { lead: [LEAD] });
  const sessionManager = await storeSession(phone, buildSession('sales'));
  const workspace = await openWorkspace(phone, sessionManager);
  await workspace.engine.runCycle();
  return { phone, network: phone.network, sessionManager, workspace };
}

function renameLead(workspace: Workspace, id: string, name: string, filePaths: string[] = []) {
  const definition = { ...updateLead, getFilePaths: () => filePaths };
  return workspace.enqueueMutation(definition, { id, patch: { changes: { name }, expectedValues: {} } });
}

function listStatuses(workspace: Workspace) {
  return workspace.queue.entries.getValue().map(entry => entry.status);
}

test('applies a queued change after a restart without signal', async () => {
  const { phone, network, sessionManager, workspace } = await openSyncedWorkspace();
  network.setConnected(false);
  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  await workspace.close();

  const restartedWorkspace = await openWorkspace(phone, sessionManager);

  expect(restartedWorkspace.records.getRecord('lead', LEAD.id)?.name).toBe('Amara Okafor');
});

test("applies a queued change on top of a colleague's change", async () => {
  const { network, workspace } = await openSyncedWorkspace();
  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  stubPulls(network, 'sales', { lead: [{ ...LEAD, notes: 'Corner block' }] });

  await workspace.engine.requestCycle();

  expect(workspace.records.getRecord('lead', LEAD.id)).toMatchObject({
    name: 'Amara Okafor',
    notes: 'Corner block',
  });
});

test('keeps a sent change applied until a pull succeeds', async () => {
  const { network, workspace } = await openSyncedWorkspace();
  network.stubResponse(UPDATE_ROUTE, {});
  network.stubResponse('GET /sync', { status: 503 });

  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  await workspace.engine.requestCycle();

  expect(listStatuses(workspace)).toEqual(['sent']);
  expect(workspace.records.getRecord('lead', LEAD.id)?.name).toBe('Amara Okafor');
});

test('retries with the same idempotency key', async () => {
  const { network, workspace } = await openSyncedWorkspace();
  await renameLead(workspace, LEAD.id, 'Amara Okafor');

  await workspace.engine.requestCycle();
  await workspace.engine.requestCycle();

  const [firstKey, secondKey] = network
    .listRequests(UPDATE_ROUTE)
    .map(request => request.headers['Idempotency-Key']);
  expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
});

test.each([
  ['408', { status: 408, body: { code: 'request_timeout', message: '' } }, 'pending'],
  ['429', { status: 429, body: { code: 'too_many_attempts', message: '' } }, 'pending'],
  ['502 from a proxy', { status: 502, body: '<html>', headers: {} }, 'pending'],
  ["a captive portal's 200", { body: '<html>', headers: {} }, 'pending'],
  ["a captive portal's 403", { status: 403, body: '<html>', headers: {} }, 'pending'],
  ['409', { status: 409, body: { code: 'conflict', message: '' } }, 'rejected'],
  ['422', { status: 422, body: { code: 'invalid_input', message: '' } }, 'rejected'],
])('after %s the entry has the expected status', async (_name, response, expectedStatus) => {
  const { network, workspace } = await openSyncedWorkspace();
  network.stubResponse(UPDATE_ROUTE, response);

  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  await workspace.engine.requestCycle();

  expect(listStatuses(workspace)).toEqual([expectedStatus]);
});

test("shows the server's copy after a conflict", async () => {
  const { network, workspace } = await openSyncedWorkspace();
  network.stubRefusal(UPDATE_ROUTE, 409, 'conflict');

  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  await workspace.engine.requestCycle();

  expect(workspace.records.getRecord('lead', LEAD.id)?.name).toBe('Amara');
});

test('a plain-text 413 on an upload does not block unrelated entries', async () => {
  const { network, workspace } = await openSyncedWorkspace();
  await renameLead(workspace, LEAD.id, 'Amara Okafor', [
    await workspace.files.importBase64Image(SAMPLE_PNG_BASE64),
  ]);
  await workspace.enqueueMutation(createLead, { id: NEW_LEAD.id, fields: NEW_LEAD });
  network.stubResponse('POST /files', { status: 413, body: 'Too large', headers: {} });
  network.stubResponse('POST /leads', { status: 201 });

  await workspace.engine.runCycle();

  expect(workspace.queue.entries.getValue()).toMatchObject([
    { targetId: LEAD.id, rejection: { code: 'too_large' } },
  ]);
});

test('does not upload a photo again when its request is retried', async () => {
  const { network, workspace } = await openSyncedWorkspace();
  network.stubResponse('POST /files', { status: 201 });
  await renameLead(workspace, LEAD.id, 'Amara Okafor', [
    await workspace.files.importBase64Image(SAMPLE_PNG_BASE64),
  ]);

  await workspace.engine.requestCycle();
  await workspace.engine.requestCycle();

  expect(network.listRequests('POST /files')).toHaveLength(1);
});

test('a refused create takes its later edits to "Not sent"', async () => {
  const { network, workspace } = await openSyncedWorkspace();
  await workspace.enqueueMutation(createLead, { id: NEW_LEAD.id, fields: NEW_LEAD });
  await renameLead(workspace, NEW_LEAD.id, 'Sofia Russo');
  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  network.stubRefusal('POST /leads', 422, 'invalid_input');

  await workspace.engine.requestCycle();

  expect(listStatuses(workspace)).toEqual(['rejected', 'rejected', 'pending']);
});

test('a change that cannot be stored is reported and not shown', async () => {
  const { phone, workspace } = await openSyncedWorkspace();
  phone.isDiskFull = true;

  await expect(renameLead(workspace, LEAD.id, 'Amara Okafor')).rejects.toBeInstanceOf(StorageError);

  expect(workspace.records.getRecord('lead', LEAD.id)?.name).toBe('Amara');
});

test("a refused change to a lead holds back the send of that lead's quote", async () => {
  const { network, workspace } = await openSyncedWorkspace();
  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  await workspace.enqueueMutation(sendQuote, { id: 'quote', leadId: LEAD.id, expectedTotal: '1000.00' });
  network.stubRefusal(UPDATE_ROUTE, 409, 'conflict');

  await workspace.engine.requestCycle();

  expect(listStatuses(workspace)).toEqual(['rejected', 'rejected']);
});

test('does not send an entry that was set aside during its upload', async () => {
  const { network, workspace } = await openSyncedWorkspace();
  const { queue, files } = workspace;
  network.stubResponse('POST /files', async () => {
    await queue.rejectEntry(queue.listEntries('pending')[0]!.id, { code: 'set_aside', message: '' });
    return { status: 201 };
  });

  await renameLead(workspace, LEAD.id, 'Amara Okafor', [await files.importBase64Image(SAMPLE_PNG_BASE64)]);
  await workspace.engine.requestCycle();

  expect(network.listRequests(UPDATE_ROUTE)).toEqual([]);
});

test('opens with a stored entry whose local effect throws', async () => {
  const { phone, sessionManager, workspace } = await openSyncedWorkspace();
  await renameLead(workspace, LEAD.id, 'Amara Okafor');
  await workspace.queue.addEntry({
    ...workspace.queue.listEntries('pending')[0]!,
    id: 'malformed',
    payload: null,
  });
  await workspace.close();

  const restartedWorkspace = await openWorkspace(phone, sessionManager);

  expect(listStatuses(restartedWorkspace)).toEqual(['pending', 'pending']);
});

describe('an online action that is repeated after a lost response', () => {
  function setMemberActive(workspace: Workspace, active: boolean) {
    return workspace.sendOnline(
      buildRequest('patch', '/members/{member_id}', { path: { member_id: 'tom' }, body: { active } }),
    );
  }

  test.each([
    { name: 'reuses its idempotency key', laterValues: [false], expectedKeyCount: 1 },
    { name: 'gets a new key once it has been undone', laterValues: [true, false], expectedKeyCount: 3 },
  ])('$name', async ({ laterValues, expectedKeyCount }) => {
    const { network, workspace } = await openSyncedWorkspace();
    await expect(setMemberActive(workspace, false)).rejects.toBeInstanceOf(NetworkError);
    network.stubResponse('PATCH /members/tom', {});

    for (const isActive of laterValues) {
      await setMemberActive(workspace, isActive);
    }

    const keys = network.listRequests('PATCH /members/tom').map(({ headers }) => headers['Idempotency-Key']);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  });
});
