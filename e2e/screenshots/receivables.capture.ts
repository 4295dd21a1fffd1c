import { createCompany } from '../../dev/testing/arrangeCompany';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

// The demo company always has unpaid claims.
test.use({ isSeeded: false });

test('a company that is owed nothing', async ({ server, signInAs }) => {
  const app = await signInAs((await createCompany(server)).admin);
  await app.openTab('More');
  await app.pressButton(/^Receivables/);
  await captureScreen(app, 'claims-receivables-empty');
});
