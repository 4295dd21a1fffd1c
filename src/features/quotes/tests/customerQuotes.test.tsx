import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton } from '../../../../dev/testing/interactions';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { PortalQuote } from '../../../shared/domain/records';
import { SENT_QUOTE } from './fixtures';

const QUOTE: PortalQuote = { ...SENT_QUOTE, items: SENT_QUOTE.items ?? [] };
const NEXT_VERSION: PortalQuote = { ...QUOTE, id: 'version-2', version: 2 };

async function openCustomerQuotes(portalQuote: PortalQuote[]) {
  const app = await renderApp({ role: 'customer', records: { portalQuote } });
  await openTab('Quotes');
  return app;
}

test('says when there are no quotes', async () => {
  await openCustomerQuotes([]);

  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

test('accepts a quote after confirmation', async () => {
  const { network, receiveChanges } = await openCustomerQuotes([QUOTE]);
  network.stubResponse(`POST /quotes/${QUOTE.id}/accept`, () => {
    receiveChanges({ portalQuote: [{ ...QUOTE, status: 'accepted' }] });
    return { body: {} };
  });

  await pressButton('Accept');
  await pressButton('Accept quote');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
});

test('says that accepting needs a connection', async () => {
  const { network } = await openCustomerQuotes([QUOTE]);
  network.setConnected(false);

  await pressButton('Accept');
  await pressButton('Accept quote');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('does not accept a version that arrives during the confirmation', async () => {
  const { network, receiveChanges } = await openCustomerQuotes([QUOTE]);
  await pressButton('Accept');
  receiveChanges({ portalQuote: [NEXT_VERSION] });
  await screen.findByText('Q-1001 · Version 2', { includeHiddenElements: true });

  await pressButton('Accept quote');

  await network.waitForRequestBody(`POST /quotes/${QUOTE.id}/accept`);
  expect(network.listRequests('POST /quotes/version-2/accept')).toEqual([]);
});

test('requires a reason to decline', async () => {
  await openCustomerQuotes([QUOTE]);

  await pressButton('Decline');
  await pressButton('Decline quote');

  expect(await screen.findByText('Tell your builder why')).toBeOnTheScreen();
});

describe('declining with a reason', () => {
  async function declineQuote() {
    const app = await openCustomerQuotes([QUOTE]);
    await pressButton('Decline');
    await fillField('Reason', 'Over budget');
    await pressButton('Decline quote');
    return app;
  }

  test('sends the reason', async () => {
    const { network } = await declineQuote();

    expect(await network.waitForRequestBody(`POST /quotes/${QUOTE.id}/decline`)).toEqual({
      reason: 'Over budget',
    });
  });

  test('keeps the reason when there is no connection', async () => {
    await declineQuote();

    await screen.findByText(/This needs a connection/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Over budget');
  });
});

test('offers no response to a withdrawn quote', async () => {
  await openCustomerQuotes([{ ...QUOTE, status: 'superseded' }]);

  await screen.findByText('Withdrawn');
  expect(screen.queryByRole('button', { name: /Accept|Decline/ })).not.toBeOnTheScreen();
});

test('leads from a replaced quote to its newer version', async () => {
  const otherQuote = { ...QUOTE, id: 'other-quote', number: 1002 };
  const { receiveChanges } = await openCustomerQuotes([QUOTE, otherQuote]);
  await pressButton(/Q-1001/);

  receiveChanges({ portalQuote: [NEXT_VERSION, otherQuote] });
  await pressButton('View version 2');

  expect(await screen.findByText('Q-1001 · Version 2')).toBeOnTheScreen();
});
