import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('error screen with queued work', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await app.page.route('**/me', route => route.abort());
  await app.pressButton('Account');
  await app.getByRole('switch', 'E-mail updates').click();

  // A portal without its company makes every screen throw.
  await app.page.route('**/portal', async route => {
    const response = await route.fetch({ headers: { ...route.request().headers(), 'if-none-match': '' } });
    await route.fulfill({ response, json: { ...(await response.json()), portalCompany: [] } });
  });
  await app.page.evaluate(() => {
    // The fixture fails a test that logs an error, and this one is caused on purpose.
    console.error = () => {};
    window.dispatchEvent(new Event('focus'));
  });

  await app.getByText('Something went wrong').waitFor();
  await app.page.unroute('**/portal');
  await captureScreen(app, 'crash-screen');
});
