import { screen } from '@testing-library/react-native';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { fillField, pressButton, selectOption, toggleSwitch } from '../../../../dev/testing/interactions';
import {
  buildCompany,
  buildMember,
  buildSession,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { launchApp } from '../../../../dev/testing/renderApp';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import type { Membership } from '../../../shared/session';

const MEMBERSHIPS: Membership[] = [
  { memberId: 'member-1', companyId: 'company-1', companyName: 'Banksia Homes', role: 'customer' },
  { memberId: 'member-2', companyId: 'company-2', companyName: 'Jarrah Living', role: 'admin' },
];

async function launchWithoutMembership(memberships: Membership[] = []) {
  const phone = new FakePhone();
  const admin = buildMember({ id: CURRENT_MEMBER_ID, role: 'admin', name: 'Harriet Stone' });
  stubPulls(phone.network, 'admin', { company: [buildCompany()], member: [admin] });
  await storeSession(phone, { ...buildSession('admin'), membership: null, memberships });
  launchApp(phone);
  return phone.network;
}

async function submitCompany() {
  await fillField('Company name', 'Banksia Homes');
  await pressButton('Create company');
}

async function selectCountry(name: string) {
  await pressButton(/^Country/);
  await selectOption(name);
}

describe('company setup', () => {
  test('needs only a name, and then welcomes the admin', async () => {
    const network = await launchWithoutMembership();
    network.stubResponse('POST /companies', { body: buildSession('admin') });

    await submitCompany();

    expect(await screen.findByText('Welcome, Harriet')).toBeOnTheScreen();
  });

  test('continues from the welcome to the empty Leads tab', async () => {
    const network = await launchWithoutMembership();
    network.stubResponse('POST /companies', { body: buildSession('admin') });
    await submitCompany();

    await pressButton('Continue to Leads');

    expect(await screen.findByRole('button', { name: 'Add your first lead' })).toBeOnTheScreen();
  });

  test('requires a name', async () => {
    await launchWithoutMembership();

    await pressButton('Create company');

    expect(await screen.findByText("Enter your company's name")).toBeOnTheScreen();
  });

  test('takes the currency and time zone from the country', async () => {
    const network = await launchWithoutMembership();

    await selectCountry('Fiji');
    await submitCompany();

    expect(await network.waitForRequestBody('POST /companies')).toMatchObject({
      country: 'FJ',
      region: null,
      timezone: 'Pacific/Fiji',
      currency: 'FJD',
    });
  });

  test('takes the time zone from the Australian state', async () => {
    const network = await launchWithoutMembership();
    await selectCountry('Australia');

    await pressButton(/^State or region/);
    await selectOption('Western Australia');
    await submitCompany();

    expect(await network.waitForRequestBody('POST /companies')).toMatchObject({
      region: 'WA',
      timezone: 'Australia/Perth',
    });
  });

  test('omits the starter colours when switched off', async () => {
    const network = await launchWithoutMembership();

    await toggleSwitch('Starter colours');
    await submitCompany();

    expect(await network.waitForRequestBody('POST /companies')).toMatchObject({
      useStarterStages: true,
      useStarterColours: false,
    });
  });

  test('retries with the same company id', async () => {
    const network = await launchWithoutMembership();
    await submitCompany();
    await screen.findByText(/can't be reached/);
    network.stubResponse('POST /companies', { body: buildSession('admin') });

    await pressButton('Create company');

    await screen.findByText('Welcome, Harriet');
    const [firstBody, secondBody] = network.listRequests('POST /companies').map(request => request.body);
    expect(secondBody).toEqual(firstBody);
  });

  test('signs out', async () => {
    await launchWithoutMembership();

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});

describe('company picker', () => {
  test('opens the chosen company', async () => {
    const network = await launchWithoutMembership(MEMBERSHIPS);
    network.stubResponse('POST /auth/select-company', { body: buildSession('admin') });

    await pressButton(/Jarrah Living/);

    await screen.findByRole('tab', { name: 'Leads' });
    expect(await network.waitForRequestBody('POST /auth/select-company')).toEqual({ companyId: 'company-2' });
  });

  test('leads to the setup of another company', async () => {
    await launchWithoutMembership(MEMBERSHIPS);

    await pressButton('Set up another company');

    expect(await screen.findByLabelText('Company name')).toBeOnTheScreen();
  });
});
