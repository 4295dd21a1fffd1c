import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressMenuAction,
  selectOption,
} from '../../../../dev/testing/interactions';
import { buildPriceListItem } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../shared/domain/records';

const PIERS = buildPriceListItem({ code: 'S-10' });

async function openPriceList(role: Role = 'sales') {
  const app = await renderApp({ role, records: { priceListItem: [PIERS] } });
  await openTab('More');
  await pressButton(/^Price list/);
  return app;
}

async function addPrice(code: string) {
  await pressButton('Add a price');
  await fillField('Description', 'Alfresco');
  await fillField('Unit price', '$1,250.5');
  await fillField('Code', code);
  await pressButton('Save');
}

test('lists a new price without signal', async () => {
  await openPriceList();

  await addPrice('U-1');

  expect(await screen.findByRole('button', { name: /Alfresco/ })).toHaveTextContent(/\$1,250\.50/);
});

test('filters a long list by section', async () => {
  const upgrades = Array.from({ length: 12 }, () =>
    buildPriceListItem({ section: 'Upgrades', description: 'Alfresco' }),
  );
  await renderApp({
    role: 'sales',
    records: { priceListItem: [{ ...PIERS, section: 'Site costs' }, ...upgrades] },
  });
  await openTab('More');
  await pressButton(/^Price list/);

  await selectOption('Site costs 1');

  await screen.findByText('Concrete piers');
  expect(screen.queryByText('Alfresco')).not.toBeOnTheScreen();
});

test('refuses a code that is in use', async () => {
  await openPriceList();

  await addPrice('s-10');

  expect(await screen.findByText('Another price already has this code')).toBeOnTheScreen();
});

test('an edit sends only the changed field', async () => {
  const { network } = await openPriceList();
  await pressButton(/Concrete piers/);

  await fillField('Unit price', '125');
  await pressButton('Save');

  expect(await network.waitForRequestBody(`PATCH /price-list-items/${PIERS.id}`)).toEqual({
    unitPrice: '125.00',
    expectedValues: { unitPrice: '118.50' },
  });
});

test('retrying a refused price keeps the edit queued behind it', async () => {
  const { network, phone } = await openPriceList();
  await addPrice('U-1');
  await pressButton(/Alfresco/);
  await fillField('Unit price', '1400');
  await pressButton('Save');
  network.stubRefusal('POST /price-list-items', 422, 'price_list_code_in_use');
  phone.moveToForeground();
  await pressButton(/not sent/);
  network.setConnected(false);

  await pressButton('Try again');
  await fillField('Code', 'U-2');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Alfresco/ })).toHaveTextContent(/\$1,400\.00/);
});

test('deleting an edited price returns to the list', async () => {
  await openPriceList();
  await pressButton(/Concrete piers/);
  await fillField('Unit price', '125');

  await pressMenuAction('Delete price');
  await pressButton('Delete');

  expect(await screen.findByRole('heading', { name: 'Price it once' })).toBeOnTheScreen();
});

test('a supervisor has no controls that edit', async () => {
  await openPriceList('supervisor');
  await screen.findByText('Concrete piers');

  expect(screen.queryByRole('button', { name: /Concrete piers|Add a price/ })).not.toBeOnTheScreen();
});
