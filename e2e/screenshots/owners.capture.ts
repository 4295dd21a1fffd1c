import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openJob(app: AppPage, role: string, name: RegExp) {
  await app.signInToDemo(role);
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton(name);
}

test('owners for an admin', async ({ openApp }) => {
  const app = await openApp();
  await openJob(app, 'admin', /Mateus/);
  await app.pressMenuAction('Owners');
  await captureScreen(app, 'owners-invite-expired');

  await app.pressButton('Remove Mateus Gonçalves');
  await captureScreen(app, 'owners-remove');

  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/14 Wattlebird Rise/);
  await app.pressButton(/^Colours/);
  await captureScreen(app, 'owners-staff-colours', app.getByText(/Chosen by Arjun/).first());
});

test('owners for sales', async ({ openApp }) => {
  const app = await openApp();
  await openJob(app, 'sales', /Fatima/);
  await app.pressButton(/^Customer/);
  await captureScreen(app, 'owners-lead-entry', app.getByText('Add a joint owner'));

  await app.pressButton(/^Add a joint owner/);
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
  await openJob(app, 'sales', /14 Wattlebird Rise/);
  await app.pressMenuAction('Owners');
  await app.setOffline(true);
  await app.getByText(/You need a connection/).waitFor();
  await captureScreen(app, 'owners-offline');
});

test('owners for a supervisor', async ({ openApp }) => {
  const app = await openApp();
  await openJob(app, 'supervisor', /14 Wattlebird Rise/);
  await app.pressMenuAction('Owners');
  await captureScreen(app, 'owners-read-only');
});

test('the joint owner', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('arjun.nair@example.com');
  await captureScreen(app, 'owners-customer-home', app.getByText('Shared with Priya Nair'));

  await app.openTab('Quotes');
  await app.getByText(/^Accepted by Priya Nair/).waitFor();
  await captureScreen(app, 'owners-customer-quote');
});
