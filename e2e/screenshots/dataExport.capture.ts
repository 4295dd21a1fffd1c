import { buildExport } from '../../dev/testing/buildExport';
import type { Schemas } from '../../src/shared/api';
import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

type ExportStatus = Schemas['ExportStatus'];

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** The list is stubbed, since a real export cannot be held half-way or made to fail. */
async function captureExports(app: AppPage, name: string, requestedBy: string, statuses: ExportStatus[]) {
  const createdAt = new Date().toISOString();
  const expiresAt = new Date(Date.now() + WEEK_MS).toISOString();
  const items = statuses.map(status => buildExport(status, { requestedBy, createdAt, expiresAt }));
  await app.page.route('**/exports', async route =>
    route.fulfill({ response: await route.fetch(), json: { items, nextOffset: null } }),
  );
  await app.pressButton(/^Export your data/);
  await app.getByText("What's included").waitFor();
  await captureScreen(app, `dataExport-${name}`);
  await app.pressButton('Back');
  await app.page.unrouteAll({ behavior: 'wait' });
}

test('data export', async ({ openApp }) => {
  const app = await openApp();
  const [response] = await Promise.all([
    app.page.waitForResponse('**/auth/login'),
    app.signInToDemo('admin'),
  ]);
  const { memberId } = (await response.json()).membership;
  await app.openTab('More');

  await captureExports(app, 'first', memberId, []);
  await captureExports(app, 'pending', memberId, ['pending']);
  await captureExports(app, 'ready', memberId, ['ready']);
  await captureExports(app, 'failed', memberId, ['failed', 'ready']);

  await app.setOffline(true);
  await app.pressButton(/^Export your data/);
  await app.getByText("That didn't load").waitFor();
  await captureScreen(app, 'dataExport-offline');
});
