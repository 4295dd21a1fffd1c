import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { STAFF_ROLES } from '../support/screenshots/openDemoJob';

test('updates and notification settings', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.pressButton('Account');
  await app.pressButton(/^Your changes/);
  await captureScreen(app, 'syncStatus-empty-customer');

  await app.pressButton('Back');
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

for (const role of STAFF_ROLES) {
  test(`updates and changes as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('More');
    await app.pressButton(/^Your changes/);
    await app.getByRole('button', /^Loading your records/).waitFor({ state: 'hidden' });
    await captureScreen(app, `syncStatus-empty-${role}`);

    // Opening the feed online would mark it read for the other captures.
    await app.setOffline(true);
    await app.pressButton('Back');
    await app.pressButton(/^Updates/);
    await captureScreen(app, `updates-feed-${role}`);
  });
}
