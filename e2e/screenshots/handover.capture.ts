import { captureScreen } from '../support/captureScreen';
import { drawSignature } from '../support/drawSignature';
import { test } from '../support/fixtures';
import { openDemoJob } from '../support/screenshots/openDemoJob';

test('handover that is ready to sign', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openDemoJob(app, '8 Rosella Court');
  await app.pressButton('Handover');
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
  await captureScreen(app, 'handover-missing', app.getByRole('img', 'Signature pad'));

  await app.getByRole('checkbox', /Keys/).click();
  await app.selectOption('Nikos Papadopoulos');
  await captureScreen(app, 'handover-signer', app.getByRole('radio', 'Nikos Papadopoulos'));

  await drawSignature(app);
  await captureScreen(app, 'handover-signature', app.getByRole('img', 'Signature pad'));

  await app.pressButton('Confirm handover');
  await app.getByText(/needs a connection/).waitFor();
  await captureScreen(app, 'handover-offline');
});

test('handover before the last stage', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openDemoJob(app, '14 Wattlebird Rise');
  await app.pressButton('Handover');
  await captureScreen(app, 'handover-not-ready');
});

test('handover for a sales consultant', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await openDemoJob(app, '8 Rosella Court');
  await app.pressButton('Handover');
  await captureScreen(app, 'handover-read-only');
});

test('signed handover', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openDemoJob(app, '5 Bellbird Avenue');
  await app.pressButton('Handover');
  await captureScreen(app, 'handover-signed');

  await captureScreen(app, 'handover-signed-defects', app.getByRole('button', /Second garage remote/));
});

test('handover for the customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('zoe.papadopoulos@example.com');
  await app.pressButton(/Sign your handover/);
  await captureScreen(app, 'handover-customer');
});
