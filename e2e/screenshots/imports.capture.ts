import { captureScreen } from '../support/captureScreen';
import { chooseSpreadsheet } from '../support/chooseSpreadsheet';
import { test } from '../support/fixtures';

const ENQUIRIES = [
  'Display village enquiries',
  'First name,Surname,Mobile,Suburb,Source,Budget',
  'Harriet,Stone,491570313,Tarneit,Walk-in,420000',
  'Callum,Reid,0412 345,Officer,Website,',
  'Amara,Okafor,0491 570 006,Wollert,Website,',
  'Noor,Hassan,0491 579 455,Craigieburn,Radio,510000',
  'Isla,Murray,03 5550 1234,Berwick,Referral,',
];

test('import leads', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('sales');
  await app.pressButton('Import a spreadsheet');
  await captureScreen(app, 'imports-file');

  await chooseSpreadsheet(app, 'plans.pdf', ['%PDF-1.7']);
  await app.getByText(/isn't a spreadsheet/).waitFor();
  await captureScreen(app, 'imports-refused');

  await chooseSpreadsheet(app, 'Enquiries March.csv', ENQUIRIES);
  await app.getByText('Check the columns').waitFor();
  await captureScreen(app, 'imports-columns');

  await app.pressButton(/Budget/);
  await captureScreen(app, 'imports-field');

  await app.selectOption("Don't import");
  await app.pressButton('Preview rows');
  await app.getByText('3 leads ready to import').waitFor();
  await captureScreen(app, 'imports-preview');

  // The preview route returns the same report, and leaves the demo company unchanged.
  await app.page.route('**/imports', route => route.continue({ url: `${route.request().url()}/preview` }));
  await app.pressButton('Import 3 leads');
  await app.getByText('3 leads imported').waitFor();
  await captureScreen(app, 'imports-result');
});
