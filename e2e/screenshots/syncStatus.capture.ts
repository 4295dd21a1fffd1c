import type { Route } from '@playwright/test';
import DEMO_ACCOUNTS from '../../dev/demo-accounts.json';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

function refuseRequest(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({ status, json: { code, message: `stubbed refusal with code=${code}` } });
}

test('first load', async ({ openApp, server }) => {
  const app = await openApp();
  const { email, password } = DEMO_ACCOUNTS[0]!;
  const syncUrl = `${server.apiUrl}/sync*`;
  const firstPull = new Promise<Route>(resolve => app.page.route(syncUrl, resolve));
  await app.fillField('E-mail', email);
  await app.fillField('Password', password);
  await app.pressButton('Sign in');
  const firstPullRoute = await firstPull;
  await app.getByText('Getting everything ready…').waitFor();
  await captureScreen(app, 'syncStatus-first-load');

  await app.page.route(syncUrl, route => route.abort());
  await firstPullRoute.abort();
  await app.getByRole('button', 'Try again').waitFor();
  await captureScreen(app, 'syncStatus-first-load-offline');

  // Only a short first page is answered, so the banner keeps its percentage until the second times out.
  await app.page.route(syncUrl, async route => {
    const url = route.request().url();
    if (new URL(url).searchParams.get('snapshot') === 'start') {
      await route.continue({ url: `${url}&limit=150` });
    }
  });
  // The automatic retry can be a minute away by now.
  await app.page.evaluate(() => window.dispatchEvent(new Event('online')));
  await app.getByText(/^Loading your records/).waitFor();
  await captureScreen(app, 'syncStatus-banner-loading');

  await app.getByText(/^Loading paused/).waitFor();
  await captureScreen(app, 'syncStatus-banner-loading-paused');

  await app.openTab('More');
  await app.pressButton(/^Overview/);
  await app.getByText(/^This page adds up all your records/).waitFor();
  await captureScreen(app, 'overview-loading');

  await app.pressButton('Back');
  await app.openTab('Leads');
  await app.pressButton('Add lead');
  await app.fillField('Phone', '0412 345 678');
  await captureScreen(app, 'leads-duplicate-loading', app.getByText(/^Older leads are still loading/));
});

test('changes that are waiting and not sent', async ({ openApp, server }) => {
  const app = await openApp();
  await app.signInToDemo('supervisor');
  await app.openTab('Jobs');
  await app.pressButton(/Priya Nair/);
  await app.pressButton(/^Lock-up/);
  // No write reaches the server, whose data other captures share.
  let handleWrite: (route: Route) => unknown = route => route.abort();
  await app.page.route(`${server.apiUrl}/**`, route =>
    route.request().method() === 'GET' ? route.continue() : handleWrite(route),
  );

  async function reconnect(newHandler: typeof handleWrite): Promise<void> {
    handleWrite = newHandler;
    await app.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  await app.pressButton('Add note');
  await app.fillField('Note', 'Front door is hung. Garage door arrives on Thursday.');
  await app.addPhoto();
  await app.addPhoto();
  await app.pressButton('Save');
  await app.page.getByRole('checkbox').first().click();
  await app.page.getByRole('checkbox').last().click();
  await captureScreen(app, 'syncStatus-banner-offline');

  await app.pressButton(/You're offline/);
  await reconnect(route => refuseRequest(route, 503, 'server_error'));
  await app.getByText(/^Ridgecap is having trouble/).waitFor();
  await captureScreen(app, 'syncStatus-waiting');

  const uploadRoute = await new Promise<Route>(resolve => reconnect(resolve));
  await app.getByText(/^Sending photo 1 of 2/).waitFor();
  await captureScreen(app, 'syncStatus-uploading');

  handleWrite = route => refuseRequest(route, 409, 'conflict');
  await refuseRequest(uploadRoute, 422, 'unsupported_file');
  await app.getByText(/^3 changes were not sent/).waitFor();
  await captureScreen(app, 'syncStatus-not-sent');

  await app.pressButton('Send the rest without it');
  await captureScreen(app, 'syncStatus-send-rest');

  handleWrite = () => {};
  await app.pressButton('Send the rest');
  await app.getByText('Waiting to send · 1').waitFor();
  await app.pressButton('Discard');
  await app.getByText('Discard this change?').waitFor();
  await app.pressButton('Discard');
  await app.getByText('Sending your changes…').waitFor();
  await captureScreen(app, 'syncStatus-banner-sending');
});
