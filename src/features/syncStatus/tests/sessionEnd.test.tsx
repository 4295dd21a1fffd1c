import { screen, waitFor } from '@testing-library/react-native';
import type { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import {
  buildCompany,
  buildMember,
  buildSession,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import { queueLead } from './queueChanges';

async function renderWithUnsentWork() {
  const { phone } = await renderApp({ role: 'sales' });
  await queueLead('Sofia Russo');
  await phone.fileStore.writeBase64(`${CURRENT_MEMBER_ID}/outbox/photo.jpg`, '');
  return phone;
}

async function endSession(phone: FakePhone, code: string) {
  phone.network.stubRefusal('GET /sync', 401, code);
  phone.network.stubRefusal('POST /auth/refresh', 401, code);
  phone.moveToForeground();
  await screen.findByLabelText('Password');
}

async function submitCredentials(email: string) {
  await fillField('E-mail', email);
  await fillField('Password', 'test-password');
  await pressButton('Sign in');
}

async function signIn({ network }: FakePhone, memberId: string) {
  network.requests.length = 0;
  network.stubResponse('POST /auth/login', { body: buildSession('sales', memberId) });
  network.stubResponse('POST /leads', { status: 201 });
  stubPulls(network, 'sales', { company: [buildCompany()], member: [buildMember({ id: memberId })] });
  await submitCredentials('member@example.com');
  // A cycle pulls only after it has sent the queue.
  await network.waitForRequestBody('GET /sync');
}

function listStoredKeys({ storages, fileStore }: FakePhone) {
  const memberStorages = [...storages].filter(([name]) => name.endsWith(CURRENT_MEMBER_ID));
  return [...memberStorages.flatMap(([, storage]) => [...storage.rows.keys()]), ...fileStore.files.keys()];
}

test('an expired session keeps the queue, and sends it after sign-in', async () => {
  const phone = await renderWithUnsentWork();
  await endSession(phone, 'invalid_token');

  await signIn(phone, CURRENT_MEMBER_ID);

  expect(phone.network.listRequests('POST /leads')).toMatchObject([{ body: { name: 'Sofia Russo' } }]);
});

test("an expired session's queue is not sent as the next member to sign in", async () => {
  const phone = await renderWithUnsentWork();
  await endSession(phone, 'invalid_token');

  await signIn(phone, 'another-member');

  expect(phone.network.listRequests('POST /leads')).toEqual([]);
});

test('deactivation deletes the local data and closes the socket', async () => {
  const phone = await renderWithUnsentWork();

  await endSession(phone, 'member_deactivated');

  await waitFor(() => expect(listStoredKeys(phone)).toEqual([]));
  expect(phone.sockets.at(-1)?.isClosed).toBe(true);
});

test("a deactivated member's sign-in deletes the data of their expired session", async () => {
  const phone = await renderWithUnsentWork();
  await endSession(phone, 'invalid_token');
  phone.network.stubRefusal('POST /auth/login', 401, 'member_deactivated');

  await submitCredentials('Member@Example.com');

  await waitFor(() => expect(listStoredKeys(phone)).toEqual([]));
});

test("a deactivated member's sign-in keeps another account's queue", async () => {
  const phone = await renderWithUnsentWork();
  await endSession(phone, 'invalid_token');
  phone.network.stubRefusal('POST /auth/login', 401, 'member_deactivated');
  await submitCredentials('colleague@example.com');
  await screen.findByText(/^Your access has been turned off/);

  await signIn(phone, CURRENT_MEMBER_ID);

  expect(phone.network.listRequests('POST /leads')).toMatchObject([{ body: { name: 'Sofia Russo' } }]);
});

test('signing out warns about unsent work, and then deletes the local data', async () => {
  const phone = await renderWithUnsentWork();
  await pressButton('Back');
  await openTab('More');

  await pressButton('Sign out');
  await screen.findByText("1 change hasn't been sent");
  await pressButton('Sign out and delete');

  await waitFor(() => expect(listStoredKeys(phone)).toEqual([]));
});
