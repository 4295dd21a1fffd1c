import { captureScreen } from '../support/captureScreen';
import { drawSignature } from '../support/drawSignature';
import { test } from '../support/fixtures';
import { openDemoJob } from '../support/screenshots/openDemoJob';

test('variations for staff', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openDemoJob(app, '14 Wattlebird Rise');
  await app.pressButton('Variations');
  await app.pressButton(/^Skylight/);
  await captureScreen(app, 'variations-declined');

  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton(/^Allowances/);
  await app.pressButton(/Rock removal/);
  await app.fillField('Actual cost', '4100');
  await captureScreen(app, 'variations-allowance-cost');

  await app.pressButton('Save cost');
  await app.getByText(/^Cost saved/).waitFor({ state: 'hidden' });
  await app.pressButton('Back');
  await app.pressButton(/^Owner to supply/);
  await captureScreen(app, 'variations-editor');

  await app.pressButton('Send');
  await captureScreen(app, 'variations-send');
});

test('draft from colour upgrades', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await openDemoJob(app, '52 Lomandra Drive');
  await app.pressButton('Variations');
  await app.pressButton(/^Colour upgrades/);
  await captureScreen(app, 'variations-colours');
});

test('variation for the customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.pressButton(/^Money/);
  await app.pressButton('Variations');
  await captureScreen(app, 'variations-list-customer');

  await app.pressButton(/Rock removal/);
  await app.pressButton('View signed PDF');
  await app.getByRole('button', /^Share/).waitFor();
  await captureScreen(app, 'variations-pdf-customer');

  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.pressButton(/^Extra power points/);
  await captureScreen(app, 'variations-customer');

  await app.setOffline(true);
  await app.pressButton('Approve');
  await drawSignature(app);
  await captureScreen(app, 'variations-customer-signature');

  await app.pressButton('Back');
  await app.pressButton(/^Discard/);
  await app.pressButton('Decline');
  await captureScreen(app, 'variations-customer-decline');
});
