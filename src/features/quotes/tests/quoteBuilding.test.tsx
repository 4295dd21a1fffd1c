import { screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressMenuAction,
  selectOption,
  toggleCheckbox,
  toggleSwitch,
} from '../../../../dev/testing/interactions';
import {
  buildHouseTemplate,
  buildLineItem,
  buildPriceListItem,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { DRAFT, LEAD, openCurrentQuote } from './fixtures';

const PATCH_ROUTE = `PATCH /quotes/${DRAFT.id}`;
const PIERS = buildPriceListItem({ code: 'S-10' });
const SECTIONED_DRAFT = {
  ...DRAFT,
  items: ['Site', 'Kitchen'].map((section, sort) => ({ ...buildLineItem({ section }), sort })),
};

async function addPiersFromPriceList() {
  const app = await openCurrentQuote({ quote: [DRAFT], priceListItem: [PIERS] });
  await pressButton('Price list');
  await fillField('Search the price list', 's-10');
  await toggleCheckbox('Concrete piers');
  await pressButton('Add 1 item');
  return app;
}

test('four taps send a 150-line quote from a saved lead, without signal', async () => {
  const items = Array.from({ length: 150 }, () => buildLineItem());
  const records = { lead: [LEAD], houseTemplate: [buildHouseTemplate({ items })] };
  const { network } = await renderApp({ role: 'sales', records });
  await pressButton(/Amara Okafor/);
  network.setConnected(false);

  await pressButton('Create a quote');
  await pressButton(/Acacia 24/);
  await pressButton('Send to customer');
  await pressButton('Send quote');

  await screen.findByText('Not e-mailed yet');
  expect(screen.getByText('150 items')).toBeOnTheScreen();
});

test('a line from the price list takes its section and price', async () => {
  const { network } = await addPiersFromPriceList();

  await pressButton('Save draft');

  expect(await network.waitForRequestBody(PATCH_ROUTE)).toMatchObject({
    items: [{ section: '' }, { section: 'Site costs', qty: '1.000', unitPrice: '118.50' }],
  });
});

test('a price list change does not alter the quote', async () => {
  const { receiveChanges } = await addPiersFromPriceList();

  receiveChanges({ priceListItem: [{ ...PIERS, unitPrice: '200.00' }], lead: [{ ...LEAD, name: 'Synced' }] });
  await screen.findByRole('heading', { name: 'Synced' });

  expect(screen.getByText('1 m × $118.50')).toBeOnTheScreen();
});

test('a credit in a new section reduces the total', async () => {
  await openCurrentQuote({ quote: [DRAFT] });

  await pressButton('Add a section');
  await fillField('Section name', 'Credits');
  await pressButton('Add its first item');
  await fillField('Description', 'No carpet');
  await fillField('Unit price', '250');
  await selectOption('Credit');
  await pressButton('Save item');

  expect(await screen.findByRole('summary')).toHaveTextContent(/\$750\.00/);
});

test('renames a section', async () => {
  await openCurrentQuote({ quote: [SECTIONED_DRAFT] });

  await pressButton('Options for Site');
  await pressButton('Rename section');
  await fillField('Section name', 'Earthworks');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Earthworks' })).toBeOnTheScreen();
});

test('reorders sections with buttons', async () => {
  const { network } = await openCurrentQuote({ quote: [SECTIONED_DRAFT] });

  await pressButton('Options for Site');
  await pressButton('Reorder sections');
  await pressButton('Move Kitchen up');
  await pressButton('Save');
  await pressButton('Save draft');

  expect(await network.waitForRequestBody(PATCH_ROUTE)).toMatchObject({
    items: [{ section: 'Kitchen' }, { section: 'Site' }],
  });
});

test('sends only the edited conditions', async () => {
  const { network } = await openCurrentQuote({ quote: [DRAFT] });

  await pressButton(/Inclusions and terms/);
  await fillField('Inclusions', 'Blinds');
  await selectOption('Terms');
  await toggleSwitch('Hide line prices');
  await pressButton('Done');
  await pressButton('Save draft');

  expect(await network.waitForRequestBody(PATCH_ROUTE)).toEqual({
    inclusions: 'Blinds',
    hideLinePrices: true,
    expectedValues: { inclusions: '', hideLinePrices: false },
  });
});

test('refuses to send a draft whose date has passed', async () => {
  await openCurrentQuote({ quote: [{ ...DRAFT, validUntil: '2020-01-01' }] });

  await pressButton('Send to customer');

  expect(await screen.findByText(/date has passed/)).toBeOnTheScreen();
});

test('saves a quote as a template', async () => {
  const item = buildLineItem();
  const { network } = await openCurrentQuote({
    quote: [{ ...DRAFT, items: [{ ...item, sort: 0 }], inclusions: 'Blinds', terms: 'Net 7' }],
  });

  await pressMenuAction('Save as a house template');
  await fillField('Template name', 'Hakea 21');
  await pressButton('Save template');

  expect(await network.waitForRequestBody('POST /house-templates')).toEqual({
    id: expect.any(String),
    name: 'Hakea 21',
    items: [item],
    inclusions: 'Blinds',
    exclusions: '',
  });
});
