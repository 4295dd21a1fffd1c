import { expect } from '@playwright/test';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('messages for a customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await captureScreen(app, 'messages-home', app.getByRole('button', /^Messages/));

  await app.pressButton(/^Messages/);
  await captureScreen(app, 'messages-thread-customer');

  await app.setOffline(true);
  await app.addPhoto();
  await app.fillField('Message', 'Could the letterbox go on this side of the driveway?');
  await captureScreen(app, 'messages-composer');

  await app.pressButton('Send message');
  await app.getByText('Waiting to send').waitFor();
  await captureScreen(app, 'messages-pending');
});

test('messages for staff', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Jobs');
  await app.pressButton(/^Inbox/);
  await captureScreen(app, 'messages-inbox');

  await app.pressButton(/Jack: /);
  await captureScreen(app, 'messages-thread-staff');

  await app.page.route('**/messages', async route => {
    const response = await route.fetch({ postData: { jobId: route.request().postDataJSON().jobId } });
    await route.fulfill({ response });
  });
  await app.fillField('Message', 'They arrive on Wednesday.');
  await app.pressButton('Send message');
  await expect(app.getByRole('button', 'Try again')).toBeVisible();
  await captureScreen(app, 'messages-rejected');

  await app.pressButton('Discard');
  await app.getByText('Discard this message?').waitFor();
  await app.pressButton('Discard');
  await app.pressButton('Back');
  await app.pressButton(/Daniel Osei/);
  await captureScreen(app, 'messages-thread-empty');
});
