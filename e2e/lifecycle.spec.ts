import { generateEmail } from '../dev/testing/arrangeCompany';
import { redeemInviteInApp, registerInApp } from './support/accountFlows';
import type { AppPage } from './support/AppPage';
import { drawSignature } from './support/drawSignature';
import { expect, test } from './support/fixtures';

const STARTER_STAGES = ['Site works', 'Base', 'Frame', 'Lock-up', 'Fixing', 'Fit-off', 'Completion'];

/** One for each starter category, in order. Harbour is $850, Chalk is $2,400, and the rest are included. */
const COLOUR_CHOICES = [
  'Harbour',
  'Chalk',
  'Classic white',
  'Sea salt',
  'Pearl white',
  'Limestone',
  'Plain concrete',
  'Oak laminate',
  'Pebble tile',
];

async function inviteStaff(admin: AppPage, name: string, email: string, role: RegExp): Promise<void> {
  await admin.pressButton('Invite staff');
  await admin.fillField('Name', name);
  await admin.fillField('E-mail', email);
  await admin.selectOption(role);
  await admin.pressButton('Send invite');
  await expect(admin.getByRole('button', new RegExp(name))).toContainText('Invited');
}

async function tickChecklist(app: AppPage): Promise<void> {
  await app.getByText(/^Checklist · 0 of/).waitFor();
  for (const checkbox of await app.page.getByRole('checkbox').all()) {
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }
}

async function expectLastPhotoLoaded(app: AppPage): Promise<void> {
  const image = app.getByRole('button', 'Photo 1 of 1').last().locator('img');
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}

test('takes one home from an empty database to a resolved maintenance request', async ({
  openApp,
  server,
}) => {
  test.slow();
  const salesEmail = generateEmail('sales');
  const supervisorEmail = generateEmail('supervisor');
  const customerEmail = generateEmail('customer');
  const admin = await openApp();
  const sales = await openApp();
  const supervisor = await openApp();
  const customer = await openApp();

  await test.step('the admin registers and sets up the company', async () => {
    await registerInApp(admin, server, 'Harriet Stone', generateEmail('admin'));
    await admin.fillField('Company name', 'Ironbark Homes');
    await admin.pressButton('Create company');

    await expect(admin.getByText('Welcome, Harriet')).toBeVisible();
  });

  await test.step('a sales consultant and a supervisor join by invite', async () => {
    await inviteStaff(admin, 'Dana Haddad', salesEmail, /^Sales consultant/);
    await inviteStaff(admin, 'Tom Kowalski', supervisorEmail, /^Site supervisor/);
    await redeemInviteInApp(sales, server, salesEmail);
    await redeemInviteInApp(supervisor, server, supervisorEmail);

    await expect(admin.getByText('Team · 3')).toBeVisible();
  });

  await test.step('the consultant records a lead', async () => {
    await sales.pressButton('Add your first lead');
    await sales.fillField('Name', 'Amara Okafor');
    await sales.fillField('Phone', '0412 345 678');
    await sales.fillField('E-mail', customerEmail);
    await sales.fillField('Site address', '14 Wattlebird Rise, Tarneit');
    await sales.pressButton('Save');

    await expect(sales.getByText('+61 412 345 678')).toBeVisible();
  });

  await test.step('the consultant writes and sends a quote', async () => {
    await sales.pressButton('Create a quote');
    await sales.pressButton('Add item');
    await sales.fillField('Description', 'Acacia 24, single storey');
    await sales.fillField('Unit price', '368,900');
    await sales.pressButton('Save item');
    await sales.pressButton('Add discount');
    await sales.fillField('Discount', '8,900');
    await sales.pressButton('Apply discount');
    await sales.pressButton('Send to customer');
    await sales.pressButton('Send quote');

    await expect(sales.getByText('Sent')).toBeVisible();
  });

  await test.step('the consultant opens the PDF', async () => {
    await sales.pressButton(/View PDF/);

    expect(await sales.readOpenPdf()).toMatch(/^%PDF-/);
    await sales.pressButton('Back');
  });

  await test.step('the customer joins and accepts the quote', async () => {
    await redeemInviteInApp(customer, server, customerEmail);
    await customer.openTab('Quotes');
    await expect(customer.getByText('$360,000.00')).toBeVisible();
    await customer.pressButton('Accept');
    await customer.pressButton('Accept quote');

    await expect(sales.getByText('Accepted')).toBeVisible();
  });

  await test.step('the consultant converts the lead to a job', async () => {
    await sales.pressButton('Start the job');
    await sales.pressButton(/^Supervisor/);
    await sales.selectOption(/Tom Kowalski/);
    await sales.pressButton('Create job');

    await expect(sales.getByRole('button', /^Site works/)).toContainText('Not started');
  });

  await test.step('the customer chooses and submits colours', async () => {
    await customer.openTab('Colours');
    for (const optionName of COLOUR_CHOICES) {
      await customer.selectOption(new RegExp(`^${optionName},`));
      await customer.pressButton('Next');
    }
    await customer.pressButton('Submit');
    await customer.pressButton('Submit and lock');
    await sales.pressButton('Colours');

    await expect(customer.getByText('Your colours are locked in')).toBeVisible();
    await expect(sales.getByText('$3,250.00')).toBeVisible();
  });

  await test.step('the supervisor opens the job, and the customer its progress', async () => {
    await supervisor.openTab('Jobs');
    await supervisor.pressButton(/14 Wattlebird Rise/);
    await customer.openTab('Progress');

    await expect(customer.getByText('0% complete')).toBeVisible();
  });

  for (const stageName of STARTER_STAGES) {
    await test.step(`the supervisor shares a photo of ${stageName} and completes it`, async () => {
      const noteText = `${stageName} went to plan.`;
      await supervisor.pressButton(new RegExp(`^${stageName}`));
      await supervisor.pressButton('Add note');
      await supervisor.fillField('Note', noteText);
      await supervisor.addPhoto();
      await supervisor.getByRole('switch', 'Share with customer').click();
      await supervisor.pressButton('Save');
      await tickChecklist(supervisor);
      await supervisor.pressButton('Mark stage complete');
      await expect(supervisor.getByText('Complete')).toBeVisible();
      await supervisor.pressButton('Back');

      await customer.getByText(noteText).scrollIntoViewIfNeeded();
      await expectLastPhotoLoaded(customer);
    });
  }

  await test.step('the supervisor records a defect, and the customer signs the handover', async () => {
    await expect(customer.getByText('100% complete')).toBeVisible();
    await supervisor.pressButton('Handover');
    await tickChecklist(supervisor);
    await supervisor.pressButton('Add defect');
    await supervisor.fillField('Description', 'Scratch on the oven door');
    await supervisor.selectOption('Kitchen');
    await supervisor.pressButton('Save');
    await supervisor.fillField("Signer's name", 'Amara Okafor');
    await drawSignature(supervisor);
    await supervisor.pressButton('Confirm handover');
    await customer.openTab('Home');

    await expect(supervisor.getByText('Signed')).toBeVisible();
    await expect(customer.getByText('Welcome home')).toBeVisible();
  });

  await test.step('the open defect becomes a maintenance request', async () => {
    await customer.openTab('Requests');

    await expect(customer.getByRole('button', /Scratch on the oven door/)).toContainText('Open');
  });

  await test.step('the customer raises a request with a photo', async () => {
    await customer.pressButton('Raise a request');
    await customer.fillField('Title', 'The shower tap drips');
    await customer.selectOption('Ensuite');
    await customer.addPhoto();
    await customer.pressButton('Send request');

    await expect(customer.getByText('Ironbark Homes has your request and will reply here.')).toBeVisible();
  });

  await test.step('the supervisor sees the photo and comments', async () => {
    await supervisor.pressButton('Back');
    await supervisor.pressButton('Back');
    await supervisor.openTab('Maintenance');
    await supervisor.pressButton(/The shower tap drips/);
    await expectLastPhotoLoaded(supervisor);
    await supervisor.fillField('Comment', 'The plumber can come on Thursday.');
    await supervisor.pressButton('Send comment');

    await expect(customer.getByText('The plumber can come on Thursday.')).toBeVisible();
  });

  await test.step('the supervisor resolves the request', async () => {
    await supervisor.pressButton(/^Status/);
    await supervisor.selectOption('Resolved');
    await supervisor.pressButton('Save');

    await expect(customer.getByText("This is marked as fixed. If it isn't, add a comment.")).toBeVisible();
  });
});
