import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildQuote } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Quote, Role } from '../../../shared/domain/records';

const SENT_QUOTE = buildQuote({ status: 'sent', sentAt: '2026-11-03T00:00:00.000000Z' });

async function openSettings(role: Role, sectionName: RegExp, quotes: Quote[] = []) {
  const { network } = await renderApp({ role, records: { quote: quotes } });
  await openTab('More');
  await pressButton(/^Company settings/);
  await pressButton(sectionName);
  return network;
}

async function selectNewZealand() {
  await pressButton(/^Country/);
  await selectOption('New Zealand');
}

test('sends only the edited field, with its previous value', async () => {
  const network = await openSettings('admin', /^Job defaults/);

  await fillField('Maintenance period', '180');
  await pressButton('Save');

  expect(await network.waitForRequestBody('PATCH /company')).toEqual({
    maintenancePeriodDays: 180,
    expectedValues: { maintenancePeriodDays: 365 },
  });
});

test('shows a name saved without signal', async () => {
  await openSettings('admin', /^Business details/);

  await fillField('Company name', 'Ironbark Homes');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Ironbark Homes' })).toBeOnTheScreen();
});

test('adds an item to the handover checklist', async () => {
  const network = await openSettings('admin', /^Handover checklist/);

  await pressButton('Add item');
  await fillField('Things to tick off 2', 'Meter readings taken');
  await pressButton('Save');

  expect(await network.waitForRequestBody('PATCH /company')).toMatchObject({
    handoverChecklist: ['Keys and remotes', 'Meter readings taken'],
  });
});

test('parses the phone with the newly selected country', async () => {
  await openSettings('admin', /^Tax and region/);
  await selectNewZealand();
  await pressButton('Save');

  await pressButton(/^Business details/);
  await fillField('Phone', '021 123 4567');
  await pressButton('Save');

  expect(await screen.findByText(/\+64 21 123 4567/)).toBeOnTheScreen();
});

test('locks the currency once a quote has been sent', async () => {
  await openSettings('admin', /^Tax and region/, [SENT_QUOTE]);

  await screen.findByText("The currency can't change now that a quote has been sent.");
  expect(screen.queryByRole('button', { name: /^Currency/ })).not.toBeOnTheScreen();
});

test('keeps a locked currency when the country changes', async () => {
  const network = await openSettings('admin', /^Tax and region/, [SENT_QUOTE]);

  await selectNewZealand();
  await pressButton('Save');

  expect(await network.waitForRequestBody('PATCH /company')).not.toHaveProperty('currency');
});

test('reopens with the typed values after a conflict', async () => {
  const network = await openSettings('admin', /^Business details/);
  network.stubRefusal('PATCH /company', 409, 'conflict');
  await fillField('Office address', '2 Test Street');
  await pressButton('Save');

  await pressButton(/1 change was not sent/);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Office address')).toHaveDisplayValue('2 Test Street');
});

test('describes a queued change in words, not codes', async () => {
  const network = await openSettings('admin', /^Tax and region/);
  network.stubRefusal('PATCH /company', 409, 'conflict');
  await selectNewZealand();
  await pressButton('Save');

  await pressButton(/1 change was not sent/);

  expect(await screen.findByText(/Country: New Zealand.*Time zone: Auckland time/s)).toBeOnTheScreen();
});

test.each(['110', '-1', 'ten', ''])('states the range of the tax rate for "%s"', async taxRate => {
  await openSettings('admin', /^Tax and region/);

  await fillField('GST or tax rate', taxRate);
  await pressButton('Save');

  expect(await screen.findByText('Enter a percentage from 0 to 100')).toBeOnTheScreen();
});

test('is read-only for a supervisor', async () => {
  await openSettings('supervisor', /^Job defaults/);

  await screen.findByText('365 days after handover');
  expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
});

test('lists each standard inclusion separately for sales', async () => {
  await renderApp({ role: 'sales', company: { quoteInclusions: 'Driveway\nFloor coverings' } });
  await openTab('More');
  await pressButton(/^Company settings/);

  await pressButton(/^Quote defaults/);

  expect(await screen.findByText('Floor coverings')).toBeOnTheScreen();
});

test('lists the handover checklist for a supervisor', async () => {
  await openSettings('supervisor', /^Handover checklist/);

  expect(await screen.findByText('Keys and remotes')).toBeOnTheScreen();
});
