import { createCompany, fetchStaffRecords, generateEmail } from '../dev/testing/arrangeCompany';
import { createLead } from '../dev/testing/arrangeJob';
import type { AppPage } from './support/AppPage';
import { chooseSpreadsheet } from './support/chooseSpreadsheet';
import { expect, test } from './support/fixtures';

const MAX_TAP_COUNT = 8;

const PRICE_LIST = [
  'Banksia Homes price list',
  '',
  'Code;Item;UOM;Sell price',
  ';Upgrades;;',
  'U1;Stone benchtop;each;$1,250.50',
  'U2;Floor tiles;m²;$85.00',
  'U3;Pool fence;m;POA',
];

const TENDER = [
  'Description,Qty,Unit,Rate,Total',
  'Base house,,,,',
  ...Array.from({ length: 149 }, (_, index) => `Item ${index + 1},2,each,"$1,000.00","$2,000.00"`),
  'Total,,,,"$298,000.00"',
];

async function previewSpreadsheet(app: AppPage, lines: string[]): Promise<void> {
  await chooseSpreadsheet(app, 'spreadsheet.csv', lines);
  await app.pressButton('Preview rows');
}

/** A virtualised list renders its last rows only once they are near. */
async function scrollUntilRendered(app: AppPage, buttonName: string): Promise<void> {
  await app.getByText('Item 1').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    expect(await app.getByRole('button', buttonName).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

/** Counts in the page, so that no helper can hide a tap. */
async function countTaps({ page }: AppPage, performSteps: () => Promise<void>): Promise<number> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  await performSteps();
  return (await counter.jsonValue()).tapCount;
}

test('a consultant imports prices, builds a template and quotes a whole house', async ({
  server,
  signInAs,
}) => {
  test.slow();
  const { sales } = await createCompany(server);
  await createLead(sales, { name: 'Mei Lin', email: generateEmail('mei') });
  const buyer = await createLead(sales, { name: 'Amara Okafor', email: generateEmail('amara') });
  const app = await signInAs(sales);

  await test.step('import the price list', async () => {
    await app.openTab('More');
    await app.pressButton(/^Price list/);
    await app.pressButton('Import a spreadsheet');
    await previewSpreadsheet(app, PRICE_LIST);
    await expect(app.getByText("Price “POA” isn't a number.")).toBeVisible();
    await app.pressButton('Import 2 items');
    await app.pressButton('Done');

    await expect(app.getByRole('button', /Stone benchtop/)).toContainText('$1,250.50');
  });

  await test.step('build a template from an imported tender and the price list', async () => {
    await app.pressButton('Back');
    await app.openTab('Leads');
    await app.pressButton(/Mei Lin/);
    await app.pressButton('Create a quote');
    await app.pressMenuAction('Import from a spreadsheet');
    await previewSpreadsheet(app, TENDER);
    await expect(app.getByText('These lines come to $298,000.00.')).toBeVisible();
    await app.pressButton('Import 149 lines');
    await app.pressButton('Done');
    await expect(app.getByText('Item 1')).toBeVisible();

    await scrollUntilRendered(app, 'Price list');
    await app.pressButton('Price list');
    await app.getByRole('checkbox', /Stone benchtop/).click();
    await app.pressButton('Add 1 item');
    await app.pressMenuAction('Save as a house template');
    await app.fillField('Template name', 'Acacia 24');
    await app.pressButton('Save template');

    await expect.poll(async () => (await fetchStaffRecords(sales)).houseTemplate[0]?.items.length).toBe(150);
  });

  await test.step('send a 150-line quote from a saved lead', async () => {
    await app.page.reload();

    const tapCount = await countTaps(app, async () => {
      await app.pressButton(/Amara Okafor/);
      await app.pressButton('Create a quote');
      await app.pressButton(/Acacia 24/);
      await app.pressButton('Send to customer');
      await app.pressButton('Send quote');
    });

    await expect(app.getByText('Sent')).toBeVisible();
    const quote = (await fetchStaffRecords(sales)).quote.find(({ leadId }) => leadId === buyer.id);
    expect(quote).toMatchObject({ status: 'sent', total: '299250.50' });
    expect(quote?.items).toHaveLength(150);
    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });
});
