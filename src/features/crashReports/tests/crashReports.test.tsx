import { screen, waitFor } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, openTab, pressButton, toggleSwitch } from '../../../../dev/testing/interactions';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildSession, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { storeSession } from '../../../../dev/testing/storeSession';

const DEFECT = new TypeError('undefined is not a function');

async function submitSignIn(phone: FakePhone) {
  launchApp(phone);
  await fillField('E-mail', 'member@example.com');
  await fillField('Password', 'a long password');
  await pressButton('Sign in');
}

test('labels reports with the id of the signed-in member', async () => {
  const { phone } = await renderApp({ role: 'sales' });

  expect(phone.crashReporter.memberId).toBe(CURRENT_MEMBER_ID);
});

test('removes the member id at sign-out', async () => {
  const { phone } = await renderApp({ role: 'sales' });
  await openTab('More');
  await pressButton('Sign out');

  await pressButton('Sign out');

  await waitFor(() => expect(phone.crashReporter.memberId).toBeNull());
});

test('reports an unexpected error in an action', async () => {
  const { phone } = await renderApp({ role: 'sales' });
  phone.notifier.permission = 'undetermined';
  jest.spyOn(phone.notifier, 'requestPermission').mockRejectedValue(DEFECT);
  await openTab('More');

  await toggleSwitch('Phone alerts');

  await waitFor(() => expect(phone.crashReporter.errors).toEqual([DEFECT]));
});

test('does not report a full disk', async () => {
  const { phone } = await renderApp({ role: 'sales' });
  await openTab('More');
  phone.isDiskFull = true;

  await toggleSwitch('E-mail updates');
  await screen.findByText(/That wasn't saved/);

  expect(phone.crashReporter.errors).toEqual([]);
});

test('reports an unexpected error in a form', async () => {
  const phone = new FakePhone();
  phone.network.stubResponse('POST /auth/login', { body: buildSession('sales') });
  jest.spyOn(phone.services.tokenStore, 'writeSecret').mockRejectedValue(DEFECT);

  await submitSignIn(phone);

  await waitFor(() => expect(phone.crashReporter.errors).toEqual([DEFECT]));
});

test('does not report a form that fails without signal', async () => {
  const phone = new FakePhone();

  await submitSignIn(phone);
  await screen.findByText(/can't be reached/);

  expect(phone.crashReporter.errors).toEqual([]);
});

test.each([
  ['an unexpected sync error is reported once across retries', { body: null }, 1],
  ['a server error during sync is not reported', { status: 503 }, 0],
])('%s', async (_name, response, expectedCount) => {
  const phone = new FakePhone();
  phone.network.stubResponse('GET /sync', response);
  const { engine } = await openWorkspace(phone, await storeSession(phone, buildSession('sales')));

  await engine.requestCycle();
  await engine.requestCycle();

  expect(phone.crashReporter.errors).toHaveLength(expectedCount);
});
