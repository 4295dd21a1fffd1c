import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import { buildSession, CURRENT_MEMBER_ID } from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';

const INVITE_URL = 'ridgecap://invite?code=7K2M9QXD&email=dana%40example.com';

function openInviteUrl() {
  jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url: INVITE_URL }));
}

async function submitPassword() {
  await screen.findByDisplayValue('7K2M9QXD');
  await fillField('Password', 'test-password');
  await pressButton('Accept invite');
}

test('a link that launches the app needs only a password', async () => {
  const phone = new FakePhone();
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(INVITE_URL);
  launchApp(phone);

  await submitPassword();

  expect(await phone.network.waitForRequestBody('POST /auth/invite/redeem')).toEqual({
    code: '7K2M9QXD',
    email: 'dana@example.com',
    password: 'test-password',
  });
});

test('a link fills in an invite screen that is already open', async () => {
  launchApp(new FakePhone());
  await pressButton('I have an invite code');
  await screen.findByLabelText('Invite code');

  openInviteUrl();

  expect(await screen.findByDisplayValue('7K2M9QXD')).toBeOnTheScreen();
});

test('accepting while signed in ends the previous login session', async () => {
  const { network } = await renderApp({ role: 'sales' });
  network.stubResponse('POST /auth/invite/redeem', { body: buildSession('admin', 'second') });
  openInviteUrl();

  await submitPassword();

  expect(await network.waitForRequestBody('POST /auth/logout')).toEqual({
    refreshToken: `refresh-${CURRENT_MEMBER_ID}`,
  });
});
