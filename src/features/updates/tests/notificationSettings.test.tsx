import { screen, waitFor } from '@testing-library/react-native';
import type { FakeNotifier } from '../../../../dev/fakes/FakeNotifier';
import { openTab, pressButton, toggleSwitch } from '../../../../dev/testing/interactions';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';

const PROMPT_TITLE = 'Get alerts on this phone';

async function openMoreTab(permission: FakeNotifier['permission'] = 'undetermined') {
  const { phone } = await renderApp({ role: 'sales' });
  phone.notifier.permission = permission;
  await openTab('More');
  return phone;
}

test('a customer turns e-mail updates off under Account', async () => {
  const { network } = await renderApp({ role: 'customer' });
  await pressButton('Account');

  await toggleSwitch('E-mail updates');

  expect(await network.waitForRequestBody('PATCH /me')).toEqual({ emailNotifications: false });
});

test('an unsent change of the e-mail switch survives a restart', async () => {
  const phone = await openMoreTab();
  await toggleSwitch('E-mail updates');
  await screen.findByText('Waiting to send');

  restartApp(phone);
  await openTab('More');

  expect(await screen.findByRole('switch', { name: 'E-mail updates' })).not.toBeChecked();
});

test('the feed asks for no permission by itself', async () => {
  const phone = await openMoreTab();

  await pressButton(/^Updates/);
  await screen.findByText(PROMPT_TITLE);

  expect(phone.notifier.permission).toBe('undetermined');
});

test("accepting the feed's prompt turns phone alerts on", async () => {
  await openMoreTab();
  await pressButton(/^Updates/);

  await pressButton('Turn on');
  await pressButton('Back');

  expect(await screen.findByRole('switch', { name: 'Phone alerts', checked: true })).toBeOnTheScreen();
});

test('a dismissed prompt stays dismissed', async () => {
  await openMoreTab();
  await pressButton(/^Updates/);
  await pressButton('Not now');
  await pressButton('Back');

  await pressButton(/^Updates/);
  await screen.findByText('Nothing new yet');

  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

test("a blocked permission leads to the phone's settings", async () => {
  const phone = await openMoreTab('blocked');

  await toggleSwitch('Phone alerts');
  await pressButton('Open settings');

  await waitFor(() => expect(phone.hasOpenedSettings).toBe(true));
});

test("shows a permission that was granted in the phone's settings", async () => {
  const phone = await openMoreTab('blocked');
  await screen.findByRole('switch', { name: 'Phone alerts', checked: false });

  phone.notifier.permission = 'granted';
  phone.moveToForeground();

  expect(await screen.findByRole('switch', { name: 'Phone alerts', checked: true })).toBeOnTheScreen();
});
