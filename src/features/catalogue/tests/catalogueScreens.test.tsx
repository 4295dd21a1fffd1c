import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressMenuAction,
  selectOption,
} from '../../../../dev/testing/interactions';
import {
  buildColourCategory,
  buildColourOption,
  buildSelection,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Role, Selection } from '../../../shared/domain/records';

const ROOF = buildColourCategory({ name: 'Roof', order: 0, housePart: 'roof' });
const BRICKS = buildColourCategory({ name: 'Bricks', order: 1 });
const CHARCOAL = buildColourOption({ categoryId: ROOF.id, name: 'Charcoal' });
const CHARCOAL_SELECTION = buildSelection({ categoryId: ROOF.id, optionId: CHARCOAL.id });

async function openCatalogue(role: Role = 'admin', selections: Selection[] = []) {
  const app = await renderApp({
    role,
    records: { colourCategory: [ROOF, BRICKS], colourOption: [CHARCOAL], selection: selections },
  });
  await openTab('More');
  await pressButton(/Colour catalogue/);
  return app;
}

async function openCategory(role?: Role, selections?: Selection[]) {
  const app = await openCatalogue(role, selections);
  await pressButton(/Roof/);
  return app;
}

async function startNewOption() {
  const app = await openCategory();
  await pressButton('Add option');
  await fillField('Name', 'Harbour');
  return app;
}

test('saves the selection deadline', async () => {
  await openCatalogue();
  await pressButton(/Selection deadline/);

  await fillField('Days after contract', '45');
  await pressButton('Save');

  expect(await screen.findByText('45 days after contract')).toBeOnTheScreen();
});

describe('categories', () => {
  test('opens a category that was added without signal', async () => {
    await openCatalogue();
    await pressButton('Add category');

    await fillField('Name', 'Benchtop');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Benchtop' })).toBeOnTheScreen();
  });

  test('sends a cleared house part as null', async () => {
    const { network } = await openCategory();
    await pressMenuAction('Edit category');

    await selectOption('None');
    await pressButton('Save');

    expect(await network.waitForRequestBody(`PATCH /colour-categories/${ROOF.id}`)).toEqual({
      housePart: null,
      expectedValues: { housePart: 'roof' },
    });
  });

  test('sends the new order', async () => {
    const { network } = await openCatalogue();
    await pressButton('Reorder');

    await pressButton('Move Bricks up');
    await pressButton('Save');

    expect(await network.waitForRequestBody('PUT /colour-categories/order')).toEqual({
      ids: [BRICKS.id, ROOF.id],
    });
  });

  test('deletes an unused category after confirmation', async () => {
    await openCategory();

    await pressMenuAction('Delete category');
    await pressButton('Delete');

    expect(await screen.findByText('Categories · 1')).toBeOnTheScreen();
  });

  test('deactivates the options of a category in use instead of deleting it', async () => {
    await openCategory('admin', [CHARCOAL_SELECTION]);

    await pressMenuAction('Delete category');
    await pressButton('Deactivate all options');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  });

  test('is read-only for a sales consultant', async () => {
    await openCategory('sales');

    expect(await screen.findByRole('button', { name: 'Charcoal, Included' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Add option|More options/ })).not.toBeOnTheScreen();
  });
});

describe('options', () => {
  test('normalizes the typed hex and price', async () => {
    const { network } = await startNewOption();

    await fillField('Colour code', '345');
    await fillField('Upgrade price', '$1,250.5');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /colour-options')).toMatchObject({
      hex: '#334455',
      upgradePrice: '1250.50',
    });
  });

  test('fills the hex from the palette', async () => {
    await startNewOption();

    await selectOption('Navy');

    expect(screen.getByLabelText('Colour code')).toHaveDisplayValue('#22344F');
  });

  test.each([
    ['', 'Pick a colour or add a photo'],
    ['blue', 'Enter a code like #3A4048, or pick a colour above'],
  ])('rejects hex=%j without a photo', async (hex, expectedMessage) => {
    await startNewOption();

    await fillField('Colour code', hex);
    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('accepts a photo without a hex', async () => {
    await startNewOption();
    await pressButton('Add photo');
    await pressButton('Take a photo');
    await screen.findByLabelText('Photo 1 of 1');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Harbour, Included' })).toBeOnTheScreen();
  });

  test('reopens with the typed price after a conflict', async () => {
    const { network } = await openCategory();
    network.stubRefusal(`PATCH /colour-options/${CHARCOAL.id}`, 409, 'conflict');
    await pressButton(/Charcoal/);
    await pressButton('Edit option');
    await fillField('Upgrade price', '300');
    await pressButton('Save');

    await pressButton(/1 change was not sent/);
    await pressButton('Try again');

    expect(await screen.findByLabelText('Upgrade price')).toHaveDisplayValue('300.00');
  });

  test('deletes an unused option after confirmation', async () => {
    await openCategory();
    await pressButton(/Charcoal/);

    await pressButton('Delete option');
    await pressButton('Delete');

    expect(await screen.findByText('No options yet')).toBeOnTheScreen();
  });

  test('keeps an option that only a closed job uses, and says why', async () => {
    const { network } = await openCategory();
    network.stubRefusal(`DELETE /colour-options/${CHARCOAL.id}`, 422, 'option_in_use');
    await pressButton(/Charcoal/);

    await pressButton('Delete option');
    await pressButton('Delete');

    await screen.findByText(/past customer has chosen this option.*Deactivate it/);
    expect(await screen.findByRole('button', { name: 'Charcoal, Included' })).toBeOnTheScreen();
  });

  test('deactivates an option in use instead of deleting it', async () => {
    await openCategory('admin', [CHARCOAL_SELECTION]);
    await pressButton(/Charcoal/);

    await pressButton('Delete option');
    await pressButton('Deactivate');

    expect(await screen.findByText('Inactive')).toBeOnTheScreen();
  });
});
