import { screen } from '@testing-library/react-native';
import type { FakeNetwork } from '../../../../dev/fakes/FakeNetwork';
import { pressButton, selectOption } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { ImportReport } from '../domain/importReport';
import { LEADS_REPORT } from './fixtures';

const PREVIEW_ROUTE = 'POST /imports/preview';

async function openImport(report = LEADS_REPORT) {
  const app = await renderApp({ role: 'sales' });
  app.phone.documentPicker.setDocument('enquiries.xlsx', 'content');
  app.network.stubResponse(PREVIEW_ROUTE, { body: report });
  app.network.stubResponse('POST /imports', { body: report });
  await pressButton('Import a spreadsheet');
  return app;
}

async function waitForOptions(network: FakeNetwork, route: string) {
  const body = (await network.waitForRequestBody(route)) as { get(name: string): string };
  return JSON.parse(body.get('options'));
}

test('previews a failed row with its reason', async () => {
  await openImport();

  await pressButton('Choose a file');
  await pressButton('Preview rows');

  expect(await screen.findByText("“0412 345” isn't one full phone number.")).toBeOnTheScreen();
});

const TOTALS = { amount: '14400.00', mismatchedFileTotal: null };

test.each<[string, Partial<ImportReport>, RegExp]>([
  ['the total', { totals: TOTALS }, /These lines come to \$14,400/],
  [
    'a mismatched file total',
    { totals: { ...TOTALS, mismatchedFileTotal: { rowNumber: 9, amount: '15000.00' } } },
    /not the \$15,000.00 total in row 9/,
  ],
  [
    'an ambiguous price column',
    {
      totals: TOTALS,
      columns: [{ header: 'Cost', sample: '14400', field: 'unitPrice' }],
      ambiguousPriceColumnIndex: 0,
    },
    /“Cost” is read as the price of one/,
  ],
  ['text in an assumed encoding', { uncertainWords: ['mý'] }, /Check these read correctly: mý/],
  [
    'joined address columns',
    {
      columns: [
        { header: 'Lot', sample: '12', field: 'siteAddress' },
        { header: 'Street', sample: 'Myrtle Lane', field: 'siteAddress' },
      ],
    },
    /Joined into the site address: Lot, Street/,
  ],
])('shows a notice for %s', async (_name, changes, expectedText) => {
  await openImport({ ...LEADS_REPORT, ...changes });

  await pressButton('Choose a file');
  await pressButton('Preview rows');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('imports with the changed mapping', async () => {
  const { network } = await openImport();
  await pressButton('Choose a file');

  await pressButton(/Budget/);
  await selectOption('Notes');
  await pressButton('Preview rows');
  await pressButton('Import 1 lead');

  await screen.findByText('1 lead imported');
  expect(await waitForOptions(network, 'POST /imports')).toEqual({
    kind: 'leads',
    mapping: ['name', 'phone', 'notes'],
  });
});

test('discards the mapping when the sheet changes', async () => {
  const { network } = await openImport();
  await pressButton('Choose a file');
  await pressButton(/Budget/);
  await selectOption('Notes');

  await pressButton(/Sheet/);
  await selectOption('February');

  expect(await waitForOptions(network, PREVIEW_ROUTE)).toEqual({ kind: 'leads', sheetIndex: 1 });
});

test('goes back from the preview to the columns', async () => {
  await openImport();
  await pressButton('Choose a file');
  await pressButton('Preview rows');
  await screen.findByText('Column left out: Budget');

  await pressButton('Back');

  expect(await screen.findByText('Check the columns')).toBeOnTheScreen();
});

test('counts the rows that are neither imported nor refused', async () => {
  await openImport({ ...LEADS_REPORT, rows: [{ ...LEADS_REPORT.rows[0]!, outcome: 'skipped' }] });
  await pressButton('Choose a file');

  await pressButton('Preview rows');

  expect(await screen.findByText(/1 row is skipped or already there/)).toBeOnTheScreen();
});

test('blocks the preview while a required column is missing', async () => {
  await openImport({ ...LEADS_REPORT, missingFields: ['name'] });

  await pressButton('Choose a file');

  expect(await screen.findByRole('button', { name: 'Preview rows' })).toBeDisabled();
});

test('says how to fix a refused file', async () => {
  const { network } = await openImport();
  network.stubRefusal(PREVIEW_ROUTE, 422, 'import_legacy_workbook');

  await pressButton('Choose a file');

  expect(await screen.findByText(/Save it as .xlsx or CSV/)).toBeOnTheScreen();
});

test('refuses a file over 10 MB without uploading it', async () => {
  const { network, phone } = await openImport();
  phone.documentPicker.setDocument('enquiries.csv', 'a'.repeat(10 * 1024 * 1024 + 1));

  await pressButton('Choose a file');

  await screen.findByText(/That file is over 10 MB/);
  expect(network.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('retries an import that failed without signal', async () => {
  const { network } = await openImport();
  await pressButton('Choose a file');
  await pressButton('Preview rows');
  network.stubResponse('POST /imports', () => Promise.reject(new Error('timeout')));
  await pressButton('Import 1 lead');
  await screen.findByText(/This needs a connection/);

  network.stubResponse('POST /imports', { body: LEADS_REPORT });
  await pressButton('Import 1 lead');

  expect(await screen.findByText('1 lead imported')).toBeOnTheScreen();
});
