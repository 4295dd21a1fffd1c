import { generateEmail } from '../../dev/testing/arrangeCompany';
import { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('account screens', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.getByRole('button', 'Sign out').scrollIntoViewIfNeeded();
  await captureScreen(app, 'account-section');

  for (const [rowName, screenshotName] of [
    [/admin@example.com/, 'account-profile'],
    [/^Switch company/, 'account-switch-company'],
    [/^Change password/, 'account-change-password'],
    [/^Delete account/, 'account-delete'],
  ] as const) {
    await app.pressButton(rowName);
    await captureScreen(app, screenshotName);
    await app.pressButton('Back');
  }
});

test('password reset', async ({ openApp }) => {
  const app = await openApp();
  await app.fillField('E-mail', generateEmail('harriet'));
  await captureScreen(app, 'account-sign-in');

  await app.pressButton('Forgot password?');
  await captureScreen(app, 'account-forgot-password');

  await app.pressButton('Send code');
  await app.getField('Reset code').waitFor();
  await captureScreen(app, 'account-reset-password');
});

test('reassignment', async ({ server, openApp }) => {
  const app = await openApp();
  // The demo company is shared, so its supervisor is deactivated only in this phone's replica.
  await app.page.route(`${server.apiUrl}/sync?*`, async route => {
    const response = await route.fetch();
    const json = await response.json();
    for (const member of json.records.member) {
      member.active &&= member.email !== 'supervisor@example.com';
    }
    await route.fulfill({ response, json });
  });
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Staff/);
  await app.getByText('Has work').first().scrollIntoViewIfNeeded();
  await captureScreen(app, 'account-staff-with-work');

  await app.pressButton(/supervisor@example.com/);
  await app.pressButton('Reassign work');
  await captureScreen(app, 'account-reassign');
  await app.page.unrouteAll({ behavior: 'wait' });
});

test('public pages', async ({ server, page }) => {
  for (const [path, screenshotName] of [
    ['/privacy', 'page-privacy'],
    ['/account-deletion', 'page-deletion'],
    ['/account-deletion#confirm', 'page-deletion-form'],
    ['/invite#code=7K2M9QXD&email=harriet%40example.com', 'page-invite'],
  ] as const) {
    await page.goto(server.apiUrl + path);
    await captureScreen(new AppPage(page), screenshotName);
  }
});
