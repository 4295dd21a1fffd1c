import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openDemoJob, STAFF_ROLES } from '../support/screenshots/openDemoJob';

test('owners for an admin', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await openDemoJob(app, '52 Lomandra Drive');
  await app.pressMenuAction('Owners');
  await captureScreen(app, 'owners-invite-expired');

  await app.pressButton('Remove Mateus Gonçalves');
  await captureScreen(app, 'owners-remove');
});

test('owners for sales', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await openDemoJob(app, '7 Kingfisher Walk');
  await app.pressButton(/^Customer/);
  await captureScreen(app, 'owners-lead-entry', app.getByText('Add a joint owner'));

  await app.pressButton(/^Add a joint owner/);
  await app.pressButton('Close');
  await captureScreen(app, 'owners-single');

  await app.pressButton('Add a joint owner');
  await app.fillField('Name', 'Omar Al-Sayed');
  await app.fillField('E-mail', 'fatima.alsayed@example.com');
  await app.pressButton('Add owner');
  await app.getByText(/already belongs to an owner/).waitFor();
  await captureScreen(app, 'owners-add-refused');
});

test('owners offline', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await openDemoJob(app, '14 Wattlebird Rise');
  await app.pressMenuAction('Owners');
  await app.setOffline(true);
  await app.getByText(/You need a connection/).waitFor();
  await captureScreen(app, 'owners-offline');
});

test('the joint owner', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('arjun.nair@example.com');
  await captureScreen(app, 'owners-customer-home', app.getByText('Shared with Priya Nair'));

  await app.openTab('Quotes');
  await app.getByText(/^Accepted by Priya Nair/).waitFor();
  await captureScreen(app, 'owners-customer-quote');
});

for (const role of STAFF_ROLES) {
  test(`owners, colours and handover as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await openDemoJob(app, '14 Wattlebird Rise');
    await app.pressMenuAction('Owners');
    await captureScreen(app, `owners-${role}`);

    await app.pressButton('Back');
    await app.pressButton('Colours');
    await captureScreen(app, `colours-${role}`, app.getByText(/Chosen by Arjun/).first());

    await app.pressButton('Back');
    await app.pressButton('Handover');
    await captureScreen(app, `handover-not-ready-${role}`);

    if (role !== 'sales') {
      await app.pressButton('Add defect');
      await captureScreen(app, `handover-new-defect-${role}`);
    }
  });
}
