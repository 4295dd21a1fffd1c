import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/interactions';
import { pauseFirstSync } from '../../../../dev/testing/pauseFirstSync';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { addItem, DRAFT, LEAD, openCurrentQuote, SENT_QUOTE, setDiscount } from './fixtures';

async function continueDraftFromLead() {
  await pressButton(/Amara Okafor/);
  await pressButton('Continue the draft');
}

async function openEditedDraft() {
  const app = await openCurrentQuote({ quote: [DRAFT] });
  await addItem('Solar system', '1', '6490');
  return app;
}

test('discards unsaved items after confirmation', async () => {
  await openEditedDraft();

  await pressButton('Back');
  await pressButton('Discard');
  await pressButton(/Amara Okafor/);

  expect(await screen.findByText('1 item')).toBeOnTheScreen();
});

test('restores a new quote after a restart', async () => {
  const { phone } = await renderApp({ role: 'sales', records: { lead: [LEAD] } });
  await pressButton(/Amara Okafor/);
  await pressButton('Create a quote');
  await addItem('Solar system', '1', '6490');

  restartApp(phone);
  await continueDraftFromLead();

  expect(await screen.findByText('Solar system')).toBeOnTheScreen();
});

test('a restored edit expects the values that it was made against', async () => {
  const { phone, network, receiveChanges } = await openCurrentQuote({ quote: [DRAFT] });
  await setDiscount('200');
  receiveChanges({ quote: [{ ...DRAFT, number: 1042, discount: '50.00' }] });
  await screen.findByText('Quote Q-1042');

  restartApp(phone);
  await continueDraftFromLead();
  await pressButton('Save draft');

  expect(await network.waitForRequestBody(`PATCH /quotes/${DRAFT.id}`)).toEqual({
    discount: '200.00',
    expectedValues: { discount: '0.00' },
  });
});

test('a restored edit waits for the first sync to deliver its quote', async () => {
  const { phone, network } = await openCurrentQuote({ quote: [DRAFT] });
  await setDiscount('200');
  pauseFirstSync(network, 'sales', { lead: [LEAD] });

  restartApp(phone);
  await screen.findByText(/Loading paused/);
  await continueDraftFromLead();

  expect(await screen.findByText('Still loading your records')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save draft' })).not.toBeOnTheScreen();
});

test("merges a colleague's discount with unsaved items", async () => {
  const { receiveChanges } = await openEditedDraft();

  receiveChanges({ quote: [{ ...DRAFT, discount: '90.00' }] });

  expect(await screen.findByText('$7,400.00')).toBeOnTheScreen();
});

test.each([
  { action: 'sends', records: { quote: [SENT_QUOTE] }, deleted: [] },
  { action: 'deletes', records: {}, deleted: [{ recordType: 'quote' as const, recordId: DRAFT.id }] },
])('saves as a new version after a colleague $action the draft', async ({ records, deleted }) => {
  const { network, receiveChanges } = await openEditedDraft();
  receiveChanges(records, deleted);
  await screen.findByText(/Your work is still here/);

  await pressButton('Save draft');

  expect(await network.waitForRequestBody('POST /quotes')).toMatchObject({
    items: [{ description: 'Base house' }, { description: 'Solar system' }],
  });
});

test('keeps the items when the phone cannot store the save', async () => {
  const { phone } = await openEditedDraft();
  phone.isDiskFull = true;

  await pressButton('Save draft');

  await screen.findByText(/That wasn't saved/);
  expect(screen.getByText('Solar system')).toBeOnTheScreen();
});

test('reopens a refused save with the saves that were queued behind it', async () => {
  const { network, phone } = await openEditedDraft();
  await pressButton('Save draft');
  await setDiscount('90');
  await pressButton('Save draft');
  network.stubRefusal(`PATCH /quotes/${DRAFT.id}`, 409, 'conflict');
  phone.moveToForeground();

  await pressButton(/2 changes were not sent/);
  await pressButton('Try again');

  expect(await screen.findByText('$7,400.00')).toBeOnTheScreen();
});
