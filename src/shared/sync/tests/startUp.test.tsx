import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField } from '../../../../dev/testing/interactions';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import {
  buildJob,
  buildLead,
  buildNote,
  buildSession,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { storeSession } from '../../../../dev/testing/storeSession';
import { deleteLead, updateLead } from '../../../features/leads/application/leadMutations';
import { updateNote } from '../../../features/notes/application/noteMutations';
import type { Workspace } from '../Workspace';

// Enough records for each type to be deferred.
const LEADS = [
  buildLead({ name: 'Oldest Buyer', updatedAt: '2020-01-01T00:00:00.000Z' }),
  ...Array.from({ length: 297 }, () => buildLead({ name: 'Buyer', updatedAt: '2021-01-01T00:00:00.000Z' })),
  buildLead({ name: 'Due Buyer', updatedAt: '2020-01-01T00:00:00.000Z', followUpOn: '2020-01-02' }),
  buildLead({ name: 'Amara Okafor', updatedAt: '2022-01-01T00:00:00.000Z' }),
];
const JOBS = Array.from({ length: 300 }, (_, index) =>
  buildJob({ number: index, status: 'closed', address: '14 Wattlebird Rise, Clyde North' }),
);
const NOTES = Array.from({ length: 700 }, () => buildNote());

/** Returns a function that lets the reads of stored jobs finish. */
function blockJobReads(phone: FakePhone) {
  const storage = phone.storages.get(`replica-${CURRENT_MEMBER_ID}`)!;
  const getMany = storage.getMany.bind(storage);
  let unblockReads = () => {};
  const unblocked = new Promise<void>(resolve => (unblockReads = resolve));
  storage.getMany = async keys => {
    if (keys.some(key => key.includes('/job/'))) {
      await unblocked;
    }
    return getMany(keys);
  };
  return unblockReads;
}

async function restartWithBlockedJobs() {
  const { phone } = await renderApp({ role: 'admin', records: { lead: LEADS, job: JOBS } });
  phone.network.setConnected(false);
  const unblockReads = blockJobReads(phone);
  restartApp(phone);
  return unblockReads;
}

test('shows the due leads, the newest leads and the counts before the replica has loaded', async () => {
  await restartWithBlockedJobs();

  expect(await screen.findByText('Amara Okafor')).toBeOnTheScreen();
  expect(screen.getByText('Due Buyer')).toBeOnTheScreen();
  expect(screen.getByText('All 300')).toBeOnTheScreen();
});

test('a search waits for every lead instead of finding no match', async () => {
  const unblockReads = await restartWithBlockedJobs();

  await fillField('Name, phone or address', 'oldest');

  expect(screen.queryByText('No matches')).not.toBeOnTheScreen();
  await act(async () => unblockReads());
  expect(await screen.findByText('Oldest Buyer')).toBeOnTheScreen();
});

test('a tab waits for its records instead of showing its empty state', async () => {
  const unblockReads = await restartWithBlockedJobs();
  await screen.findByText('Amara Okafor');

  await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Jobs' })));

  expect(screen.queryByRole('heading', { name: 'Jobs' })).not.toBeOnTheScreen();
  await act(async () => unblockReads());
  expect(await screen.findAllByText(/Wattlebird/)).not.toHaveLength(0);
});

test('applies a queued edit to a record of a large type after a restart', async () => {
  const { phone } = await renderApp({ role: 'admin', records: { note: NOTES } });
  screen.unmount();
  phone.network.setConnected(false);
  const sessionManager = await storeSession(phone, buildSession('admin'));
  const workspace = await openWorkspace(phone, sessionManager);
  const { id } = NOTES[0]!;
  await workspace.enqueueMutation(updateNote, {
    id,
    patch: { changes: { text: 'Edited' }, expectedValues: {} },
  });
  await workspace.close();

  const { records } = await openWorkspace(phone, sessionManager);

  expect(records.listRecords('note').find(note => note.id === id)?.text).toBe('Edited');
});

async function restartWithQueuedMutation(enqueue: (workspace: Workspace) => Promise<void>) {
  const { phone } = await renderApp({ role: 'admin', records: { lead: LEADS, job: JOBS, note: NOTES } });
  screen.unmount();
  phone.network.setConnected(false);
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession('admin')));
  await enqueue(workspace);
  await workspace.close();
  blockJobReads(phone);
  restartApp(phone);
}

test('shows the leads before the replica has loaded while a note is unsent', async () => {
  const patch = { changes: { text: 'Edited' }, expectedValues: {} };

  await restartWithQueuedMutation(workspace =>
    workspace.enqueueMutation(updateNote, { id: NOTES[0]!.id, patch }),
  );

  expect(await screen.findByText('Amara Okafor')).toBeOnTheScreen();
});

test('shows an unsent edit of a lead before the replica has loaded', async () => {
  const patch = { changes: { name: 'Renamed Buyer' }, expectedValues: {} };

  await restartWithQueuedMutation(workspace =>
    workspace.enqueueMutation(updateLead, { id: LEADS[0]!.id, patch }),
  );

  expect(await screen.findByText('Renamed Buyer')).toBeOnTheScreen();
});

test('leaves a lead whose deletion is unsent out of the first list and its counts', async () => {
  await restartWithQueuedMutation(workspace =>
    workspace.enqueueMutation(deleteLead, { id: LEADS.at(-1)!.id }),
  );

  expect(await screen.findByText('All 299')).toBeOnTheScreen();
  expect(screen.getByText('New 299')).toBeOnTheScreen();
  expect(screen.queryByText('Amara Okafor')).not.toBeOnTheScreen();
});

test('an empty tab says that records are loading during the first sync', async () => {
  const { phone, network } = await renderApp({ role: 'admin' });
  const snapshot = { position: 'next', percent: 40 };
  const page = { epoch: 'epoch-1', role: 'admin', cursor: 99, latestCursor: 99, records: {}, deleted: [] };
  network.stubResponse('GET /sync', ({ query }) =>
    query.has('snapshot') ? { status: 503 } : { body: { ...page, snapshot } },
  );

  phone.moveToForeground();

  expect(await screen.findByText('Still loading your records')).toBeOnTheScreen();
});
