import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('home during construction', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('customer');
  await captureScreen(app, 'home-construction');

  await captureScreen(app, 'home-sections', app.getByRole('button', /^Documents/));

  await app.setOffline(true);
  await captureScreen(app, 'home-offline', app.getByRole('heading', 'Your builder'));
});

for (const [state, email] of [
  ['no-job', 'mei.lin@example.com'],
  ['handover', 'zoe.papadopoulos@example.com'],
  ['several-jobs', 'daniel.osei@example.com'],
] as const) {
  test(`home with ${state}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(email);
    await captureScreen(app, `home-${state}`);
  });
}
