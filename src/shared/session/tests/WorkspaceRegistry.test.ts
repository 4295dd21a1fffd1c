import '../../../app/i18n';
import { waitFor } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { MUTATIONS } from '../../../app/mutations';
import { deleteLead } from '../../../features/leads/application/leadMutations';
import { buildRequest } from '../../api';
import { Workspace } from '../../sync';
import { SessionManager } from '../SessionManager';

const FIRST_MEMBERSHIP = buildSession('sales', 'first').membership!;
const SECOND_MEMBERSHIP = buildSession('admin', 'second').membership!;
const SESSION = { ...buildSession('sales', 'first'), memberships: [FIRST_MEMBERSHIP, SECOND_MEMBERSHIP] };

/** Leaves one unsent change in each of two closed workspaces. */
async function arrangeTwoQueues() {
  const phone = new FakePhone();
  const sessionManager = await storeSession(phone, SESSION);
  for (const membership of SESSION.memberships) {
    const workspace = new Workspace(phone.services, sessionManager.createApiClient(), membership, MUTATIONS);
    await sessionManager.workspaces.openWorkspace(workspace, SESSION.account);
    await workspace.enqueueMutation(deleteLead, { id: 'lead-1' });
    sessionManager.workspaces.closeWorkspace(workspace);
  }
  return { phone, sessionManager };
}

function countStoredEntries(phone: FakePhone) {
  return ['queue-first', 'queue-second'].map(name => phone.storages.get(name)?.rows.size);
}

async function triggerRefresh(phone: FakePhone, sessionManager: SessionManager) {
  phone.network.stubRefusal('GET /leads', 401, 'invalid_token');
  await Promise.allSettled([sessionManager.createApiClient().sendRequest(buildRequest('get', '/leads', {}))]);
}

test("sign-out deletes every member's queue", async () => {
  const { phone, sessionManager } = await arrangeTwoQueues();

  await sessionManager.signOut();

  await waitFor(() => expect(countStoredEntries(phone)).toEqual([0, 0]));
});

test('an interrupted deletion finishes at the next launch', async () => {
  const { phone, sessionManager } = await arrangeTwoQueues();
  const clearQueue = jest
    .spyOn(phone.storages.get('queue-first')!, 'clear')
    .mockReturnValueOnce(new Promise(() => {}));
  await sessionManager.signOut();
  await waitFor(() => expect(clearQueue).toHaveBeenCalled());

  await new SessionManager(phone.services).restoreSession();

  await waitFor(() => expect(countStoredEntries(phone)).toEqual([0, 0]));
});

test('a full disk does not prevent a sign-out', async () => {
  const { phone, sessionManager } = await arrangeTwoQueues();
  phone.isDiskFull = true;

  await sessionManager.signOut();

  expect(sessionManager.state.getValue().status).toBe('signedOut');
});

test('an ended login session keeps every queue', async () => {
  const { phone, sessionManager } = await arrangeTwoQueues();
  phone.network.stubRefusal('POST /auth/refresh', 401, 'invalid_token');

  await triggerRefresh(phone, sessionManager);

  const summaries = await sessionManager.workspaces.summarizeWorkspaces();
  expect(summaries.map(summary => summary.unsentCount)).toEqual([1, 1]);
});

test('an account deleted elsewhere loses every queue', async () => {
  const { phone, sessionManager } = await arrangeTwoQueues();
  phone.network.stubRefusal('POST /auth/refresh', 401, 'account_deleted');

  await triggerRefresh(phone, sessionManager);

  await waitFor(() => expect(countStoredEntries(phone)).toEqual([0, 0]));
});

test("deactivation in one company keeps the other's queue", async () => {
  const { phone, sessionManager } = await arrangeTwoQueues();
  phone.network.stubResponse('POST /auth/refresh', {
    body: { ...SESSION, membership: null, memberships: [SECOND_MEMBERSHIP] },
  });

  await triggerRefresh(phone, sessionManager);

  await waitFor(() => expect(countStoredEntries(phone)).toEqual([0, 1]));
});
