import { createCompany, TEST_PASSWORD } from '../../dev/testing/arrangeCompany';
import { readEmailCode } from '../../dev/testing/readEmailCode';
import { redeemInviteInApp, registerInApp } from '../support/accountFlows';
import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

// These steps need a connection and create records, so they get an empty server.
test.use({ isSeeded: false });

async function submitCompanySetup(app: AppPage, name: string): Promise<void> {
  await app.fillField('Company name', name);
  await app.pressButton('Create company');
  await app.getByText('Welcome, Harriet').waitFor();
}

async function inviteStaff(app: AppPage, name: string, email: string): Promise<void> {
  await app.pressButton('Invite staff');
  await app.fillField('Name', name);
  await app.fillField('E-mail', email);
  await app.pressButton('Send invite');
  await app.getByText('Invited').waitFor();
  await app.getByText(/Invite sent/).waitFor({ state: 'hidden' });
}

test('registration and company setup', async ({ openApp, server }) => {
  const app = await openApp();
  await app.pressButton('Set up a company');
  await captureScreen(app, 'onboarding-email');

  await app.fillField('E-mail', 'harriet@example.com');
  await app.pressButton('Send code');
  await app.getField('Confirmation code').waitFor();
  await captureScreen(app, 'onboarding-code');

  await app.fillField('Confirmation code', await readEmailCode(server, 'harriet@example.com'));
  await app.fillField('Your name', 'Harriet Stone');
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Create account');
  await app.getField('Company name').waitFor();
  await captureScreen(app, 'onboarding-setup');

  await app.pressButton(/^Country/);
  await captureScreen(app, 'onboarding-setup-country');

  await app.selectOption('Australia');
  await captureScreen(app, 'onboarding-setup-starters', app.getByRole('button', 'Sign out'));

  await submitCompanySetup(app, 'Ironbark Homes');
  await captureScreen(app, 'onboarding-welcome');

  await app.pressButton('Continue to Leads');
  await captureScreen(app, 'setup-leads');

  await app.openTab('Quotes');
  await captureScreen(app, 'setup-quotes');

  await app.openTab('Jobs');
  await captureScreen(app, 'setup-jobs');

  await app.openTab('More');
  await captureScreen(app, 'setup-checklist');

  for (const [rowName, screenshotName] of [
    [/^Overview/, 'overview-empty'],
    [/^House templates/, 'pricing-templates-empty'],
    [/^Price list/, 'pricing-list-empty'],
  ] as const) {
    await app.pressButton(rowName);
    await captureScreen(app, screenshotName);
    await app.pressButton('Back');
  }

  await app.pressButton(/^Staff/);
  await captureScreen(app, 'staff-empty');

  await inviteStaff(
    app,
    'Alexandria Wilhelmina Featherstonehaugh-Cholmondeley',
    'alexandria.featherstonehaugh.cholmondeley@example.com',
  );
  await captureScreen(app, 'staff-long-text');
});

test('the set-up checklist, to a first sent quote', async ({ openApp, server }) => {
  const app = await openApp();
  await registerInApp(app, server, 'Harriet Stone', 'karri@example.com');
  await submitCompanySetup(app, 'Karri Homes');
  await app.pressButton('Continue to Leads');
  await app.pressButton(/^Get set up/);
  await app.pressButton(/^Company settings/);
  await captureScreen(app, 'setup-company-settings');

  await app.pressButton('Back');
  await app.pressButton('To do: Add your business details');
  await app.fillField('Phone', '03 5550 1234');
  await app.fillField('Office address', '2 Foundry Road, Mulgrave');
  await app.pressButton('Save');
  await app.pressButton('To do: Add a lead');
  await app.fillField('Name', 'Callum Reid');
  await app.fillField('E-mail', 'callum@example.com');
  await app.pressButton('Save');
  await app.getByText('Lead added').waitFor();
  await captureScreen(app, 'setup-first-lead');

  await app.pressButton('Back');
  await captureScreen(app, 'setup-checklist-progress', app.getByText('Get set up'));

  await app.pressButton('To do: Write a quote');
  await app.pressButton('Price list');
  await captureScreen(app, 'setup-price-list-sheet');

  await app.pressButton('Add your prices');
  await app.pressButton('Add a price');
  await app.fillField('Description', 'Acacia 24, single storey');
  await app.fillField('Unit price', '368,900');
  await app.pressButton('Save');
  await app.getByRole('button', /Acacia 24/).waitFor();
  await app.pressButton('Back');
  await app.pressButton('Price list');
  await app.getByRole('checkbox', /Acacia 24/).click();
  await app.pressButton('Add 1 item');
  await app.pressButton('Send to customer');
  await app.pressButton('Send quote');
  await app.getByText('Sent').waitFor();
  await captureScreen(app, 'setup-first-quote');
});

test('a category that is deleted elsewhere', async ({ server, signInAs }) => {
  const company = await createCompany(server);
  const sales = await signInAs(company.sales);
  const admin = await signInAs(company.admin);
  for (const app of [sales, admin]) {
    await app.openTab('More');
    await app.pressButton(/^Colour catalogue/);
  }
  await captureScreen(admin, 'catalogue-empty');

  await admin.pressButton('Add category');
  await admin.fillField('Name', 'Benchtop');
  await admin.pressButton('Save');
  await sales.pressButton(/^Benchtop/);
  await admin.pressMenuAction('Delete category');
  await admin.pressButton('Delete');
  await sales.getByText('This is no longer here').waitFor();
  await captureScreen(sales, 'catalogue-category-deleted');

  await admin.pressButton('Back');
  await admin.pressButton(/^Stage template/);
  await captureScreen(admin, 'stageTemplates-empty');
});

test('a member of two companies', async ({ openApp, server }) => {
  async function registerCompany(email: string, name: string): Promise<AppPage> {
    const app = await openApp();
    await registerInApp(app, server, 'Harriet Stone', email);
    await submitCompanySetup(app, name);
    return app;
  }
  await registerCompany('wattle@example.com', 'Wattle Constructions');
  const invitingAdmin = await registerCompany('jarrah@example.com', 'Jarrah Living');
  await inviteStaff(invitingAdmin, 'Harriet Stone', 'wattle@example.com');

  const invitee = await openApp();
  await redeemInviteInApp(invitee, server, 'wattle@example.com');
  await invitee.openTab('More');
  await invitee.pressButton('Sign out');
  await invitee.getByRole('alertdialog', 'Sign out?').waitFor();
  await invitee.pressButton('Sign out');

  await invitee.fillField('E-mail', 'wattle@example.com');
  await invitee.fillField('Password', TEST_PASSWORD);
  await invitee.pressButton('Sign in');
  await invitee.getByText('Choose a company').waitFor();
  await captureScreen(invitee, 'onboarding-picker');

  await invitee.pressButton('Delete account');
  await captureScreen(invitee, 'onboarding-delete-account');

  await invitee.pressButton('Back');
  await invitee.pressButton(/Jarrah Living/);
  await invitee.getByRole('tab', 'Leads').waitFor();
  await invitingAdmin.getByText('Team · 2').waitFor();
  await invitingAdmin.pressButton(/wattle.?@example.com/);
  await invitingAdmin.pressButton('Deactivate');
  await invitingAdmin.getByRole('alertdialog', 'Deactivate Harriet Stone?').waitFor();
  await invitingAdmin.pressButton('Deactivate');
  await invitingAdmin.getByText('Deactivated · 1').waitFor();
  await invitee.getByText(/^Your access to Jarrah Living was turned off/).waitFor();
  await captureScreen(invitee, 'onboarding-deactivated');
});

test('a lead that is deleted elsewhere, then a deactivation', async ({ server, signInAs }) => {
  const company = await createCompany(server);
  const sales = await signInAs(company.sales);
  const admin = await signInAs(company.admin);
  await sales.pressButton('Add lead');
  await sales.fillField('Name', 'Callum Reid');
  await sales.fillField('Phone', '0491 570 156');
  await sales.pressButton('Save');

  await admin.openTab('Leads');
  await admin.pressButton(/Callum Reid/);
  await admin.pressMenuAction('Delete lead');
  await admin.page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .click();
  await sales.getByText('This is no longer here').waitFor();
  await captureScreen(sales, 'leads-deleted');

  await admin.openTab('More');
  await admin.pressButton(/^Staff/);
  await admin.pressButton(new RegExp(company.sales.email));
  await admin.pressButton('Deactivate');
  await admin.getByRole('alertdialog', /^Deactivate/).waitFor();
  await admin.pressButton('Deactivate');
  await sales.getByText(/^You were signed out/).waitFor();
  await captureScreen(sales, 'auth-deactivated');
});
