import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('updates and notification settings', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.pressButton('Account');
  await app.getByRole('button', 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(app, 'updates-settings');

  await app.setOffline(true);
  await app.getByRole('switch', 'E-mail updates').click();
  await captureScreen(app, 'updates-settings-pending');

  await app.getByRole('switch', 'Phone alerts').click();
  await captureScreen(app, 'updates-permission-denied');

  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton(/^Updates/);
  await captureScreen(app, 'updates-feed');
});
