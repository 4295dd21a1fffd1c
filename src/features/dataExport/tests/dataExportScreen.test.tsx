import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { FakeNetwork } from '../../../../dev/fakes/FakeNetwork';
import { buildExport } from '../../../../dev/testing/buildExport';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { CompanyExport } from '../domain/companyExport';

const LINK_ROUTE = 'GET /exports/ready-export/link';
const LINK_PATH = '/exports/ready-export/archive?signature=abc';

function stubExports(network: FakeNetwork, items: CompanyExport[]) {
  network.stubResponse('GET /exports', { body: { items, nextOffset: null } });
}

/** Without `exports`, the list request gets no response. */
async function openDataExport(exports?: CompanyExport[]) {
  const app = await renderApp({ role: 'admin' });
  if (exports) {
    stubExports(app.network, exports);
  }
  app.network.stubResponse(LINK_ROUTE, { body: { path: LINK_PATH } });
  await openTab('More');
  await pressButton(/^Export your data/);
  return app;
}

test('shows progress after starting an export', async () => {
  const { network } = await openDataExport([]);
  network.stubResponse('POST /exports', () => {
    stubExports(network, [buildExport('pending')]);
    return { status: 201, body: buildExport('pending') };
  });

  await pressButton('Start export');

  expect(await screen.findByRole('progressbar', { name: 'Export progress' })).toHaveAccessibilityValue({
    now: 40,
  });
});

test('offers the download once a poll finds the export ready', async () => {
  const { network } = await openDataExport([buildExport('pending')]);
  await screen.findByText('Preparing your export');

  stubExports(network, [buildExport('ready')]);

  expect(await screen.findByText('Download ZIP')).toBeOnTheScreen();
});

test.each([
  ['the latest export', [buildExport('ready')], 'Download ZIP'],
  ['the previous export after a failure', [buildExport('failed'), buildExport('ready')], /^Previous export/],
])('opens the link of %s', async (_description, exports, buttonName) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(undefined);
  const { phone } = await openDataExport(exports);

  await pressButton(buttonName);

  await waitFor(() => expect(openUrl).toHaveBeenCalledWith(phone.services.apiUrl + LINK_PATH));
});

test('offers a new export when the shown one has expired', async () => {
  const { network } = await openDataExport([buildExport('ready')]);
  await screen.findByText('Your export is ready');
  network.stubRefusal(LINK_ROUTE, 404, 'not_found');
  stubExports(network, []);

  await pressButton('Download ZIP');

  expect(await screen.findByText('Start export')).toBeOnTheScreen();
});

test('offers a new export after a failure', async () => {
  await openDataExport([buildExport('failed')]);

  expect(await screen.findByText("That export didn't finish")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start a new export' })).toBeEnabled();
});

test('says that starting an export needs a connection', async () => {
  await openDataExport([]);

  await pressButton('Start export');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('loads the exports on retry', async () => {
  const { network } = await openDataExport();
  await screen.findByText("That didn't load");
  stubExports(network, [buildExport('ready')]);

  await pressButton('Try again');

  expect(await screen.findByText('1.4 GB')).toBeOnTheScreen();
});

test('warns that a refused change is not exported', async () => {
  const { network } = await renderApp({ role: 'admin' });
  stubExports(network, []);
  network.stubRefusal('PATCH /company', 409, 'conflict');
  await openTab('More');
  await pressButton(/^Company settings/);
  await pressButton(/^Job defaults/);
  await fillField('Maintenance period', '180');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton(/^Export your data/);

  expect(await screen.findByText(/^1 change on this phone hasn't been sent/)).toBeOnTheScreen();
});

test('is not offered to a sales consultant', async () => {
  await renderApp({ role: 'sales' });

  await openTab('More');

  expect(await screen.findByText('Company settings')).toBeOnTheScreen();
  expect(screen.queryByText('Export your data')).toBeNull();
});
