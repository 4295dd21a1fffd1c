import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressMenuAction,
  toggleCheckbox,
} from '../../../../dev/testing/interactions';
import {
  buildHouseTemplate,
  buildLineItem,
  buildPriceListItem,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../shared/domain/records';

const FACADE = buildLineItem({ description: 'Gable facade' });
const TEMPLATE = buildHouseTemplate({ items: [buildLineItem(), FACADE] });

async function openTemplates(role: Role = 'sales') {
  const app = await renderApp({
    role,
    records: { houseTemplate: [TEMPLATE], priceListItem: [buildPriceListItem()] },
  });
  await openTab('More');
  await pressButton(/^House templates/);
  return app;
}

test('builds a template from the price list without signal', async () => {
  await openTemplates();

  await pressButton('New template');
  await fillField('Template name', 'Hakea 21');
  await pressButton('Price list');
  await toggleCheckbox('Concrete piers');
  await pressButton('Add 1 item');
  await pressButton('Save template');

  expect(await screen.findByRole('button', { name: /Hakea 21/ })).toHaveTextContent(/1 item · \$118\.50/);
});

test('offers to set up an empty price list', async () => {
  await renderApp({ role: 'sales' });
  await openTab('More');
  await pressButton(/^House templates/);
  await pressButton('New template');

  await pressButton('Price list');
  await pressButton('Add your prices');

  expect(await screen.findByRole('heading', { name: 'Price it once' })).toBeOnTheScreen();
});

test('a template needs a name', async () => {
  await openTemplates();
  await pressButton('New template');

  await pressButton('Save template');

  expect(await screen.findByText('Name this template')).toBeOnTheScreen();
});

test('removing a line sends only the items', async () => {
  const { network } = await openTemplates();
  await pressButton(/Acacia 24/);

  await pressButton(/Base house/);
  await pressButton('Remove item');
  await pressButton('Remove');
  await pressButton('Save template');

  expect(await network.waitForRequestBody(`PATCH /house-templates/${TEMPLATE.id}`)).toEqual({
    items: [FACADE],
    expectedValues: { items: TEMPLATE.items },
  });
});

test('retrying a refused template keeps the edit queued behind it', async () => {
  const { network, phone } = await openTemplates();
  await pressButton('New template');
  await fillField('Template name', 'Hakea 21');
  await pressButton('Save template');
  await pressButton(/Hakea 21/);
  await fillField('Template name', 'Hakea 23');
  await pressButton('Save template');
  network.stubRefusal('POST /house-templates', 422, 'invalid_input');
  phone.moveToForeground();
  await pressButton(/not sent/);
  network.setConnected(false);

  await pressButton('Try again');
  await pressButton('Save template');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Hakea 23/ })).toBeOnTheScreen();
});

test('leaving with an edited line asks first', async () => {
  await openTemplates();
  await pressButton(/Acacia 24/);
  await pressButton(/Gable facade/);
  await fillField('Quantity', '2');
  await pressButton('Save item');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes a template after confirmation', async () => {
  await openTemplates();
  await pressButton(/Acacia 24/);

  await pressMenuAction('Delete template');
  await pressButton('Delete');

  expect(await screen.findByText('Quote a whole house in a minute')).toBeOnTheScreen();
});

test('a supervisor has no controls that edit', async () => {
  await openTemplates('supervisor');

  await pressButton(/Acacia 24/);
  await screen.findByText('Gable facade');

  expect(screen.queryByRole('button', { name: /Gable facade|Save template/ })).not.toBeOnTheScreen();
});
