import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { drawSignature } from '../support/drawSignature';
import { test } from '../support/fixtures';

async function openHandover(app: AppPage, role: string, street: RegExp) {
  await app.signInToDemo(role);
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton(street);
  await app.pressButton('Handover');
}

test('handover that is ready to sign', async ({ openApp }) => {
  const app = await openApp();
  await openHandover(app, 'supervisor', /8 Rosella Court/);
  await captureScreen(app, 'handover-ready');

  await app.pressButton(/Sliding door catches/);
  await captureScreen(app, 'handover-defect');

  await app.pressButton('Edit');
  await captureScreen(app, 'handover-defect-edit');

  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton('Add defect');
  await app.fillField('Description', 'Scratch on the oven door');
  await app.selectOption('Kitchen');
  await app.addPhoto();
  await captureScreen(app, 'handover-defect-form');

  await app.pressButton('Save');
  await app.getByRole('checkbox', /Keys/).click();
  await app.pressButton('Confirm handover');
  await app.getField("Signer's name").scrollIntoViewIfNeeded();
  await captureScreen(app, 'handover-missing');

  await app.getByRole('checkbox', /Keys/).click();
  await drawSignature(app);
  await captureScreen(app, 'handover-signature', app.getByRole('img', 'Signature pad'));

  await app.pressButton('Confirm handover');
  await app.getByText(/needs a connection/).waitFor();
  await captureScreen(app, 'handover-offline');
});

test('handover with stages to go', async ({ openApp }) => {
  const app = await openApp();
  await openHandover(app, 'supervisor', /14 Wattlebird Rise/);
  await captureScreen(app, 'handover-not-ready');
});

test('handover for a sales consultant', async ({ openApp }) => {
  const app = await openApp();
  await openHandover(app, 'sales', /8 Rosella Court/);
  await captureScreen(app, 'handover-read-only');
});

test('signed handover', async ({ openApp }) => {
  const app = await openApp();
  await openHandover(app, 'supervisor', /5 Bellbird Avenue/);
  await captureScreen(app, 'handover-signed');

  await app.getByRole('button', /Second garage remote/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'handover-signed-defects');
});

test('handover for the customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('zoe.papadopoulos@example.com');
  await app.pressButton(/Sign your handover/);
  await captureScreen(app, 'handover-customer');
});
