import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { drawSignature } from '../support/drawSignature';
import { test } from '../support/fixtures';

async function openVariations(app: AppPage, street: RegExp) {
  await app.signInToDemo('supervisor');
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton(street);
  await app.pressButton(/^Variations/);
}

test('variations for staff', async ({ openApp }) => {
  const app = await openApp();
  await openVariations(app, /14 Wattlebird Rise/);
  await captureScreen(app, 'variations-list');

  await app.pressButton(/Rock removal/);
  await captureScreen(app, 'variations-approved');

  await app.pressButton('Back');
  await app.pressButton(/^Skylight/);
  await captureScreen(app, 'variations-declined');

  await app.pressButton('Back');
  await app.setOffline(true);
  await app.pressButton(/^Allowances/);
  await captureScreen(app, 'variations-allowances');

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
  await openVariations(app, /Mateus/);
  await app.pressButton(/^Colour upgrades/);
  await captureScreen(app, 'variations-colours');
});

test('variation for the customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await captureScreen(app, 'variations-customer-home');

  await app.pressButton(/Approve variation 3/);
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
