import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('staff for an admin', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Staff/);
  await captureScreen(app, 'staff-list');

  await app.setOffline(true);
  await app.pressButton(/sales.?@example.com/);
  await captureScreen(app, 'staff-member-menu');

  await app.pressButton('Change role');
  await captureScreen(app, 'staff-role');

  await app.pressButton('Close');
  await app.pressButton(/sales.?@example.com/);
  await app.pressButton('Deactivate');
  await captureScreen(app, 'staff-deactivate');

  await app.pressButton('Cancel');
  await app.pressButton(/Invited$/);
  await captureScreen(app, 'staff-invite-menu');

  await app.pressButton('Close');
  await app.pressButton('Invite staff');
  await captureScreen(app, 'staff-invite-form');
});
