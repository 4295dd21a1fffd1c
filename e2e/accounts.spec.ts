import {
  createCompany,
  fetchStaffRecords,
  TEST_PASSWORD,
  type TestUser,
} from '../dev/testing/arrangeCompany';
import { createLead } from '../dev/testing/arrangeJob';
import { readEmailCode } from '../dev/testing/readEmailCode';
import type { TestServer } from '../dev/testing/startTestServer';
import { buildRequest } from '../src/shared/api';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'a-new-test-password';

/** Delivery is asynchronous, so the inbox holds only the previous code for a while after `sendCode`. */
async function receiveNewCode(
  server: TestServer,
  email: string,
  sendCode: () => Promise<unknown>,
): Promise<string> {
  const previousCode = await readEmailCode(server, email);
  await sendCode();
  await expect.poll(() => readEmailCode(server, email)).not.toBe(previousCode);
  return readEmailCode(server, email);
}

function inviteConsultant({ api }: TestUser, email: string): Promise<unknown> {
  return api.sendRequest(buildRequest('post', '/invites', { body: { email, role: 'sales' } }));
}

async function openFromMore(app: AppPage, rowName: RegExp): Promise<void> {
  await app.openTab('More');
  await app.pressButton(rowName);
}

async function requestDeletion(app: AppPage): Promise<void> {
  await openFromMore(app, /^Delete account/);
  await app.fillField('Your password', TEST_PASSWORD);
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
}

test('resetting and changing a password each sign out the other phone', async ({ server, openApp }) => {
  const { email } = (await createCompany(server)).sales;
  const [firstPhone, secondPhone] = await Promise.all([openApp(), openApp()]);
  await firstPhone.signIn(email, TEST_PASSWORD);

  await test.step('reset on the second phone', async () => {
    await secondPhone.fillField('E-mail', email);
    await secondPhone.pressButton('Forgot password?');
    const code = await receiveNewCode(server, email, () => secondPhone.pressButton('Send code'));
    await secondPhone.fillField('Reset code', code);
    await secondPhone.fillField('New password', NEW_PASSWORD);
    await secondPhone.pressButton('Save and sign in');
    await expect(secondPhone.getByRole('tab', 'Leads')).toBeVisible();
    await expect(firstPhone.getByText(/^Your session has ended/)).toBeVisible();
  });

  await test.step('a wrong current password is a field error', async () => {
    await firstPhone.signIn(email, NEW_PASSWORD);
    await openFromMore(firstPhone, /^Change password/);
    await firstPhone.fillField('Current password', TEST_PASSWORD);
    await firstPhone.fillField('New password', 'a-third-test-password');
    await firstPhone.pressButton('Save new password');
    await expect(firstPhone.getByText("That isn't your current password")).toBeVisible();
  });

  await test.step('change on the first phone', async () => {
    await firstPhone.fillField('Current password', NEW_PASSWORD);
    await firstPhone.pressButton('Save new password');
    await expect(secondPhone.getByText(/^Your session has ended/)).toBeVisible();
    await expect(firstPhone.getByRole('heading', 'More')).toBeVisible();
  });
});

test('one account works in two companies, and carries on after one deactivates it', async ({
  server,
  signInAs,
}) => {
  const [banksia, wattle] = await Promise.all([createCompany(server), createCompany(server)]);
  await wattle.admin.api.sendRequest(buildRequest('patch', '/company', { body: { name: 'Wattle Homes' } }));
  const { email } = banksia.sales;
  const app = await signInAs(banksia.sales);

  await test.step('leave a change unsent in the first company', async () => {
    await app.page.route(`${server.apiUrl}/me`, route => route.abort());
    await openFromMore(app, /^Test Consultant/);
    await app.fillField('Name', 'Amara Okafor');
    await app.pressButton('Save');
  });

  await test.step('join the second company', async () => {
    const code = await receiveNewCode(server, email, () => inviteConsultant(wattle.admin, email));
    await app.pressButton(/^Switch company/);
    await app.pressButton('Join with an invite code');
    await app.fillField('Invite code', code);
    await app.fillField('Password', TEST_PASSWORD);
    await app.pressButton('Accept invite');
    await app.openTab('More');
    await expect(app.getByText('Wattle Homes')).toBeVisible();
  });

  await test.step("sign-out warns about the first company's change", async () => {
    await app.pressButton('Sign out');
    await expect(app.getByText(/Banksia Homes: 1 change to send/)).toBeVisible();
    await app.pressButton('Cancel');
  });

  await test.step('switching back sends the change', async () => {
    await app.page.unrouteAll();
    await app.pressButton(/^Switch company/);
    await app.pressButton(/^Banksia Homes/);
    await expect
      .poll(async () => (await fetchStaffRecords(banksia.admin)).member.map(member => member.name))
      .toContain('Amara Okafor');
  });

  await test.step('deactivation leads to the other company', async () => {
    const path = { member_id: banksia.sales.session.membership!.memberId };
    await banksia.admin.api.sendRequest(
      buildRequest('patch', '/members/{member_id}', { path, body: { active: false } }),
    );
    await expect(app.getByText(/^Your access to Banksia Homes was turned off/)).toBeVisible();
    await app.pressButton(/^Wattle Homes/);
    await expect(app.getByRole('tab', 'Leads')).toBeVisible();
  });
});

test('deactivation signs a consultant out and offers to reassign their leads', async ({
  server,
  signInAs,
}) => {
  const { admin, sales } = await createCompany(server);
  await createLead(sales, { name: 'Tuan Nguyen', phone: '0412 345 678' });
  const [adminApp, salesApp] = await Promise.all([signInAs(admin), signInAs(sales)]);

  await openFromMore(adminApp, /^Staff/);
  await adminApp.pressButton(/^Test Consultant/);
  await adminApp.pressButton('Deactivate');
  await adminApp.pressButton('Deactivate');
  await expect(salesApp.getByText(/your access was turned off/)).toBeVisible();

  await expect(adminApp.getByText('1 lead')).toBeVisible();
  await adminApp.pressButton('Reassign');
  await expect(adminApp.getByRole('heading', 'Staff')).toBeVisible();
  expect((await fetchStaffRecords(admin)).lead).toMatchObject([
    { assigneeId: admin.session.membership!.memberId },
  ]);
});

test('a consultant deletes their account, and the last admin cannot', async ({ server, openApp }) => {
  const { admin, sales } = await createCompany(server);
  await createLead(sales, { name: 'Tuan Nguyen', phone: '0412 345 678' });
  const app = await openApp();

  await app.signIn(sales.email, TEST_PASSWORD);
  await requestDeletion(app);
  await expect(app.getByText(/^Your account has been deleted/)).toBeVisible();

  await app.signIn(admin.email, TEST_PASSWORD);
  await app.openTab('Leads');
  await expect(app.getByText('Tuan Nguyen')).toBeVisible();
  await openFromMore(app, /^Staff/);
  await expect(app.getByText('Former staff member')).toBeVisible();

  await app.pressButton('Back');
  await requestDeletion(app);
  await expect(app.getByText(/Make someone else an admin under Staff first/)).toBeVisible();
});

test("the invite page hands the link's fragment over to the app", async ({ server, page }) => {
  await page.goto(`${server.apiUrl}/invite#code=7K2M9QXD&email=dana%2Bhome%40example.com`);

  await expect(page.getByRole('link', { name: 'Open in Ridgecap' })).toHaveAttribute(
    'href',
    'ridgecap://invite?code=7K2M9QXD&email=dana%2Bhome%40example.com',
  );
});
