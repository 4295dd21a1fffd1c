import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const SEARCH_LABEL = 'Search quotes';
// Chromium's PDF viewer paints with no event that the page can observe.
const PDF_PAINT_DELAY_MS = 15_000;

async function openQuotesTab(app: AppPage, roleOrEmail: string): Promise<AppPage> {
  await app.signInToDemo(roleOrEmail);
  await app.openTab('Quotes');
  return app;
}

async function openQuote(app: AppPage, leadName: string): Promise<void> {
  await app.fillField(SEARCH_LABEL, leadName);
  await app.pressButton(new RegExp(leadName));
}

async function openPdf(app: AppPage): Promise<void> {
  await app.pressButton(/View PDF/);
  await app.page.getByTitle('PDF').waitFor();
  await app.page.waitForTimeout(PDF_PAINT_DELAY_MS);
}

test('quote list and editor', async ({ openApp }) => {
  const app = await openQuotesTab(await openApp(), 'sales');
  await captureScreen(app, 'quotes-list');

  await openQuote(app, 'Tuấn');
  await captureScreen(app, 'quotes-editor');

  await app.pressButton(/Acacia 24/);
  await captureScreen(app, 'quotes-editor-item');

  await app.pressButton('Close');
  await app.pressButton(/^Inclusions and terms/);
  await captureScreen(app, 'quotes-editor-conditions');

  await app.pressButton('Close');
  await app.pressButton(/^What changed/);
  await captureScreen(app, 'quotes-editor-changes');

  await app.pressButton('Close');
  await app.selectOption(/^Site costs/);
  await captureScreen(app, 'quotes-editor-section', app.getByRole('button', 'Add a section'));

  await app.pressButton('Price list');
  await app.fillField('Search the price list', 'kitchen');
  await app.getByRole('checkbox', /Waterfall/).click();
  await captureScreen(app, 'quotes-editor-price-list');

  await app.pressButton('Close');
  await app.pressButton('Options for Site costs');
  await app.pressButton('Reorder sections');
  await captureScreen(app, 'quotes-editor-reorder');

  await app.pressButton('Close');
  await app.pressButton('Edit discount');
  await captureScreen(app, 'quotes-editor-discount');

  await app.pressButton('Close');
  await app.pressButton('Send to customer');
  await captureScreen(app, 'quotes-editor-send');

  await app.pressButton('Close');
  await app.pressButton('More options');
  await captureScreen(app, 'quotes-editor-menu');
});

test('new quote without signal', async ({ openApp }) => {
  const app = await openQuotesTab(await openApp(), 'sales');
  await app.pressButton('New quote');
  await captureScreen(app, 'quotes-new-picker');

  await app.setOffline(true);
  await app.selectOption('José Fernández');
  await captureScreen(app, 'quotes-new-empty');

  await app.pressButton('Add item');
  await app.pressButton('Save item');
  await captureScreen(app, 'quotes-new-item-errors');

  await app.fillField('Description', 'Acacia 24, single storey');
  await app.fillField('Unit price', '368,900');
  await app.pressButton('Save item');
  await app.pressButton('Send to customer');
  await captureScreen(app, 'quotes-new-email');

  await app.fillField('E-mail', 'jose@example.com');
  await app.pressButton('Send quote');
  await app.getByText('Waiting to send').waitFor();
  await captureScreen(app, 'quotes-new-pending');

  await app.pressButton(/View PDF/);
  await captureScreen(app, 'quotes-new-pdf-unsent');
});

test('quote from a house template', async ({ openApp }) => {
  const app = await openQuotesTab(await openApp(), 'sales');
  await app.pressButton('New quote');
  await app.selectOption('Amara Okafor');
  await captureScreen(app, 'quotes-template-choice');

  await app.setOffline(true);
  await app.pressButton(/Acacia 24/);
  await app.selectOption(/^Kitchen/);
  await captureScreen(app, 'quotes-template-applied');

  await app.pressButton(/induction cooktop/);
  await captureScreen(app, 'quotes-template-allowance');
});

test('read-only quotes', async ({ openApp }) => {
  const app = await openQuotesTab(await openApp(), 'sales');
  await openQuote(app, 'Björn');
  await captureScreen(app, 'quotes-view-sent');

  await app.pressButton('Extend the quote');
  await captureScreen(app, 'quotes-view-extend');

  await app.pressButton('Close');
  await app.pressMenuAction('Record acceptance on paper');
  await captureScreen(app, 'quotes-view-paper');

  await app.pressButton('Close');
  await app.pressMenuAction('Change recipient');
  await captureScreen(app, 'quotes-view-recipient');

  await app.pressButton('Close');
  await app.pressButton('Back');
  await openQuote(app, 'Siobhán');
  await app.getByText(/Grevillea 28/).waitFor();
  await captureScreen(app, 'quotes-view-declined');

  await app.pressButton('Back');
  await openQuote(app, 'Omar');
  await captureScreen(app, 'quotes-view-accepted');

  await app.setOffline(true);
  await app.selectOption('Version 1 · Superseded');
  await app.getByRole('button', 'Try again').waitFor();
  await captureScreen(app, 'quotes-view-superseded-offline');

  await app.pressMenuAction('Open the lead');
  await captureScreen(app, 'quotes-view-lead-versions');
});

for (const role of ['admin', 'supervisor']) {
  test(`quotes as ${role}`, async ({ openApp }) => {
    const app = await openQuotesTab(await openApp(), role);
    await captureScreen(app, `quotes-list-${role}`);

    await openQuote(app, 'Tuấn');
    await captureScreen(app, `quotes-draft-${role}`);

    await app.pressButton('Back');
    await openQuote(app, 'Grace');
    await captureScreen(app, `quotes-view-sent-${role}`);

    await openPdf(app);
    await captureScreen(app, `quotes-pdf-${role}`);
  });
}

test("a customer's open quote", async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('mei.lin@example.com');
  await app.pressButton(/^Review your quote/);
  await captureScreen(app, 'quotes-customer-from-home');

  await app.pressButton('Back');
  await app.openTab('Quotes');
  await captureScreen(app, 'quotes-customer-open');

  await app.pressButton(/^Inclusions and terms/);
  await captureScreen(app, 'quotes-customer-conditions');
  await app.pressButton('Close');

  await openPdf(app);
  await captureScreen(app, 'quotes-customer-pdf');

  await app.pressButton('Back');
  await app.setOffline(true);
  await captureScreen(app, 'quotes-customer-offline');

  await app.pressButton('Accept');
  await captureScreen(app, 'quotes-customer-accept');

  await app.pressButton('Cancel');
  await app.pressButton('Decline');
  await captureScreen(app, 'quotes-customer-decline');
});

test("a customer's accepted quote", async ({ openApp }) => {
  const app = await openQuotesTab(await openApp(), 'priya.nair@example.com');
  await captureScreen(app, 'quotes-customer-accepted');
});

test("a customer's several quotes", async ({ openApp }) => {
  const app = await openQuotesTab(await openApp(), 'daniel.osei@example.com');
  await captureScreen(app, 'quotes-customer-several');
});
