import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, pressButton } from '../../../../dev/testing/interactions';
import {
  buildCompany,
  buildMember,
  buildSession,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { launchApp, renderApp } from '../../../../dev/testing/renderApp';
import { stubPulls } from '../../../../dev/testing/stubPulls';

function launchSignedOut() {
  const phone = new FakePhone();
  stubPulls(phone.network, 'sales', {
    company: [buildCompany()],
    member: [buildMember({ id: CURRENT_MEMBER_ID })],
  });
  launchApp(phone);
  return phone.network;
}

describe('sign-in', () => {
  async function submitCredentials() {
    await fillField('E-mail', 'member@example.com');
    await fillField('Password', 'test-password');
    await pressButton('Sign in');
  }

  test("opens the role's tabs", async () => {
    launchSignedOut().stubResponse('POST /auth/login', { body: buildSession('sales') });

    await submitCredentials();

    expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
  });

  test.each([
    ['invalid_credentials', "That e-mail and password don't match."],
    ['member_deactivated', 'Your access has been turned off. Contact the company to get it back.'],
  ])('explains the refusal %s', async (code, expectedMessage) => {
    launchSignedOut().stubRefusal('POST /auth/login', 401, code);

    await submitCredentials();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('can be retried with the typed values after the server was unreachable', async () => {
    const network = launchSignedOut();
    await submitCredentials();
    await screen.findByText(/check your signal and try again/);
    network.stubResponse('POST /auth/login', { body: buildSession('sales') });

    await pressButton('Sign in');

    expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
  });

  test.each([
    ['invalid_token', /^Your session has ended/],
    ['member_deactivated', /^You were signed out because your access was turned off/],
  ])('says why the session ended after a refresh refused with %s', async (code, expectedMessage) => {
    const { phone, network } = await renderApp({ role: 'sales' });
    network.stubRefusal('GET /sync', 401, code);
    network.stubRefusal('POST /auth/refresh', 401, code);

    phone.moveToForeground();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('invite code', () => {
  async function submitInvite() {
    await pressButton('I have an invite code');
    await fillField('Invite code', '7K2M9QXD');
    await fillField('E-mail', 'member@example.com');
    await fillField('Password', 'test-password');
    await pressButton('Accept invite');
  }

  test("opens the role's tabs", async () => {
    launchSignedOut().stubResponse('POST /auth/invite/redeem', { body: buildSession('sales') });

    await submitInvite();

    expect(await screen.findByRole('tab', { name: 'Leads' })).toBeOnTheScreen();
  });

  test('tells the holder of an expired invite to ask for a new one', async () => {
    launchSignedOut().stubRefusal('POST /auth/invite/redeem', 410, 'invite_expired');

    await submitInvite();

    expect(await screen.findByText('Ask your builder for a new invite')).toBeOnTheScreen();
  });

  test('asks an existing account for its current password', async () => {
    launchSignedOut().stubRefusal('POST /auth/invite/redeem', 401, 'invalid_credentials');

    await submitInvite();

    expect(
      await screen.findByText('This e-mail already has a Ridgecap account. Enter its current password.'),
    ).toBeOnTheScreen();
  });

  test('starts with the e-mail typed at sign-in', async () => {
    launchSignedOut();
    await fillField('E-mail', 'member@example.com');

    await pressButton('I have an invite code');

    await screen.findByLabelText('Invite code');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('member@example.com');
  });
});

describe('registration', () => {
  async function requestCode() {
    const network = launchSignedOut();
    network.stubResponse('POST /auth/register/code', { status: 202 });
    await pressButton('Set up a company');
    await fillField('E-mail', 'Owner@Example.com');
    await pressButton('Send code');
    return network;
  }

  async function submitAccount() {
    await fillField('Confirmation code', '7K2M9QXD');
    await fillField('Your name', 'Test Owner');
    await fillField('Password', 'test-password');
    await pressButton('Create account');
  }

  test('registers the e-mail that the code was sent to', async () => {
    const network = await requestCode();

    await submitAccount();

    expect(await network.waitForRequestBody('POST /auth/register')).toEqual({
      email: 'owner@example.com',
      code: '7K2M9QXD',
      name: 'Test Owner',
      password: 'test-password',
    });
  });

  test('sends a new code on request', async () => {
    const network = await requestCode();

    await pressButton('Send a new code');

    await screen.findByText('New code sent. Use the latest one.');
    expect(network.listRequests('POST /auth/register/code')).toHaveLength(2);
  });

  test('opens Company setup even for an account with several memberships', async () => {
    const network = await requestCode();
    const memberships = [
      buildSession('sales', 'first').membership,
      buildSession('customer', 'second').membership,
    ];
    network.stubResponse('POST /auth/register', {
      body: { ...buildSession('admin'), membership: null, memberships },
    });

    await submitAccount();

    expect(await screen.findByRole('heading', { name: 'Company setup' })).toBeOnTheScreen();
  });
});

test.each(['Forgot password?', 'Set up a company'])('%s leads an invitee to their invite', async name => {
  launchSignedOut();
  await pressButton(name);
  await fillField('E-mail', 'member@example.com');

  await pressButton('Use your invite code');

  await screen.findByLabelText('Invite code');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('member@example.com');
});
