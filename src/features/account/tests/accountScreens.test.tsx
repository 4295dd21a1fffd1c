import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { API_RESPONSE_HEADERS } from '../../../../dev/fakes/FakeNetwork';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import { buildSession } from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { storeSession } from '../../../../dev/testing/storeSession';

async function openFromMore(rowName: RegExp) {
  const { network } = await renderApp({ role: 'admin' });
  await openTab('More');
  await pressButton(rowName);
  return network;
}

test('the profile sends only the changed field, in international form', async () => {
  const network = await openFromMore(/member@example.com/);

  await fillField('Phone', '0412 345 678');
  await pressButton('Save');

  expect(await network.waitForRequestBody('PATCH /me')).toEqual({
    phone: '+61412345678',
    expectedValues: { phone: null },
  });
});

test("the privacy policy opens the server's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  await openFromMore(/^Privacy policy/);

  expect(openUrl).toHaveBeenLastCalledWith('http://127.0.0.1/privacy');
});

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string, newPassword: string) {
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressButton('Save new password');
  }

  test('refuses an unchanged password', async () => {
    await openFromMore(/^Change password/);

    await submitPasswords('test-password', 'test-password');

    expect(await screen.findByText(/different from your current one/)).toBeOnTheScreen();
  });

  test('says how long to wait after too many attempts', async () => {
    const network = await openFromMore(/^Change password/);
    network.stubResponse('POST /auth/change-password', {
      status: 429,
      body: { code: 'too_many_attempts', message: 'limit exceeded' },
      headers: { ...API_RESPONSE_HEADERS, 'retry-after': '601' },
    });

    await submitPasswords('test-password', 'new-password');

    expect(await screen.findByText('Too many tries. Wait 11 minutes, then try again.')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  async function submitDeletion(dialogButton: string) {
    await fillField('Your password', 'test-password');
    await pressButton('Delete my account');
    await pressButton(dialogButton);
  }

  test('sends nothing when cancelled', async () => {
    const network = await openFromMore(/^Delete account/);

    await submitDeletion('Cancel');

    await screen.findByRole('button', { name: 'Delete my account', busy: false });
    expect(network.listRequests('POST /auth/delete-account')).toEqual([]);
  });

  test('works without a company', async () => {
    const phone = new FakePhone();
    phone.network.stubResponse('POST /auth/delete-account', { status: 204 });
    await storeSession(phone, { ...buildSession('admin'), membership: null, memberships: [] });
    launchApp(phone);
    await pressButton('Delete account');

    await submitDeletion('Delete for good');

    expect(await screen.findByText(/^Your account has been deleted/)).toBeOnTheScreen();
  });
});
