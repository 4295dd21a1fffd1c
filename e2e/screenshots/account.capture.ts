import { generateEmail } from '../../dev/testing/arrangeCompany';
import { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

for (const role of ['admin', 'sales', 'supervisor', 'customer']) {
  test(`account screens as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await (role === 'customer' ? app.pressButton(/^Account/) : app.openTab('More'));
    await captureScreen(app, `account-menu-${role}`);

    for (const [rowName, screenName] of [
      [/@example.com/, 'profile'],
      [/^Change password/, 'change-password'],
      [/^Delete account/, 'delete'],
    ] as const) {
      await app.pressButton(rowName);
      await captureScreen(app, `account-${screenName}-${role}`);
      await app.pressButton('Back');
    }

    await app.pressButton(/^Switch company/);
    await captureScreen(app, `account-switch-company-${role}`);

    await app.pressButton('Join with an invite code');
    await captureScreen(app, `account-join-${role}`);
  });
}

test('password reset', async ({ openApp }) => {
  const app = await openApp();
  await app.fillField('E-mail', generateEmail('harriet'));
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
  await captureScreen(app, 'account-staff-with-work', app.getByText('Has work').first());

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
