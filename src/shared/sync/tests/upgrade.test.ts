import { waitFor } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildLead, buildSession, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { buildRequest } from '../../api';
import { JsonStorage } from '../../storage/JsonStorage';

const LEAD = buildLead({ name: 'Amara' });
const UPDATE_ROUTE = `PATCH /leads/${LEAD.id}`;
const DRAFT = { text: 'Slab poured', photoPaths: [] };
const BODY = { name: 'Amara Okafor', expectedValues: { name: 'Amara' } };
const PENDING_ENTRY = {
  id: 'pending-entry',
  version: 1,
  sequence: 1,
  status: 'pending',
  type: 'lead.update',
  payload: { id: LEAD.id, patch: { changes: { name: 'Amara Okafor' }, expectedValues: { name: 'Amara' } } },
  request: buildRequest('patch', '/leads/{lead_id}', { path: { lead_id: LEAD.id }, body: BODY }),
  targetId: LEAD.id,
  dependencyIds: [],
  isCreate: false,
  filePaths: [],
  description: { title: 'Edit Amara' },
  createdAt: '2026-12-01T00:00:00.000Z',
};
const REJECTED_ENTRY = {
  ...PENDING_ENTRY,
  id: 'rejected-entry',
  sequence: 2,
  status: 'rejected',
  rejection: { id: 'rejected-entry', code: 'conflict', message: 'name has changed' },
};

/** Launches without signal on what the release with STORAGE_VERSION=1 had stored. */
async function openUpgradedWorkspace() {
  const phone = new FakePhone();
  const storeValues = (name: string, values: object) =>
    new JsonStorage(phone.services.openStorage(`${name}-${CURRENT_MEMBER_ID}`)).writeValues(
      Object.entries(values),
    );
  await storeValues('replica', {
    'v1/checkpoint': { kind: 'staff', epoch: 'epoch-1', role: 'sales', cursor: 1, latestCursor: 1 },
    'v1/bucket/lead/first': { type: 'lead', records: [LEAD] },
  });
  await storeValues('queue', { [PENDING_ENTRY.id]: PENDING_ENTRY, [REJECTED_ENTRY.id]: REJECTED_ENTRY });
  await storeValues('drafts', { 'note/job': { values: DRAFT } });
  phone.network.setConnected(false);
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession('sales')));
  await workspace.engine.requestCycle();
  stubPulls(phone.network, 'sales', { lead: [LEAD] });
  return { network: phone.network, workspace };
}

test('keeps the queue, the refused entries and the drafts', async () => {
  const { workspace } = await openUpgradedWorkspace();

  expect(workspace.queue.entries.getValue()).toEqual([PENDING_ENTRY, REJECTED_ENTRY]);
  expect(workspace.drafts.listDrafts()).toEqual([DRAFT]);
});

test('sends a stored request unchanged', async () => {
  const { network } = await openUpgradedWorkspace();

  network.setConnected(true);

  expect(await network.waitForRequestBody(UPDATE_ROUTE)).toEqual(BODY);
});

test('shows the records while the queue is still being sent', async () => {
  const { network, workspace } = await openUpgradedWorkspace();
  let finishRequest = () => {};
  const response = new Promise<object>(resolve => (finishRequest = () => resolve({})));
  network.stubResponse(UPDATE_ROUTE, () => response);

  network.setConnected(true);

  await waitFor(() =>
    expect(workspace.records.getRecord('lead', LEAD.id)?.name).toBe('Amara Okafor'),
  ).finally(finishRequest);
});
