import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign-in', async ({ openApp }) => {
  const app = await openApp();
  await app.getField('E-mail').waitFor();
  await captureScreen(app, 'auth-sign-in');

  await app.fillField('E-mail', 'harriet@example.com');
  await app.fillField('Password', 'incorrect');
  await app.pressButton('Sign in');
  await app.getByText("That e-mail and password don't match.").waitFor();
  await captureScreen(app, 'auth-sign-in-error');

  await app.setOffline(true);
  await app.pressButton('Sign in');
  await app.getByText(/can't be reached/).waitFor();
  await captureScreen(app, 'auth-sign-in-unreachable');
});

test('invite code', async ({ openApp }) => {
  const app = await openApp();
  await app.pressButton('I have an invite code');
  await captureScreen(app, 'auth-invite');

  await app.fillField('Invite code', '7K2M 9QXD');
  await app.fillField('E-mail', 'harriet@example.com');
  await app.fillField('Password', 'a-new-password');
  await app.pressButton('Accept invite');
  await app.getByText(/That code doesn't match/).waitFor();
  await captureScreen(app, 'auth-invite-error');
});
