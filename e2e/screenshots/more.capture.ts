import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('more', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await captureScreen(app, 'more-tab');

  await app.pressButton(/^Appearance/);
  await captureScreen(app, 'more-appearance');

  await app.pressButton('Close');
  await app.pressButton('Sign out');
  await captureScreen(app, 'more-sign-out');
});

test('customer account', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('customer');
  await app.pressButton(/^Account/);
  await captureScreen(app, 'more-account');
});
