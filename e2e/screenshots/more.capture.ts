import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('more', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await captureScreen(app, 'more-company', app.getByRole('button', /^Colour catalogue/));
  await captureScreen(app, 'more-account', app.getByRole('button', /^Delete account/));

  await app.pressButton(/^Appearance/);
  await captureScreen(app, 'more-appearance');

  await app.pressButton('Close');
  await app.pressButton('Sign out');
  await captureScreen(app, 'more-sign-out');
});
