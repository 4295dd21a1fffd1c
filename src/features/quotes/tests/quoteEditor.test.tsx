import { screen, waitFor } from '@testing-library/react-native';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import {
  fillField,
  openTab,
  pressButton,
  pressMenuAction,
  selectOption,
} from '../../../../dev/testing/interactions';
import { buildLineItem } from '../../../../dev/testing/recordBuilders';
import * as lineLabels from '../../lineItems/domain/lineLabels';
import { addItem, DRAFT, LEAD, openCurrentQuote, openQuotesTab, SENT_QUOTE, setDiscount } from './fixtures';

async function openNewQuote() {
  const app = await openQuotesTab({});
  await pressButton('Create your first quote');
  await selectOption('Amara Okafor');
  return app;
}

function buildItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, sort) => ({
    ...buildLineItem({ id: `item-${sort}`, description: `Upgrade ${sort}.`, unitPrice: '10.00' }),
    sort,
  }));
}

describe('items and totals', () => {
  test('totals the items less the discount', async () => {
    await openNewQuote();

    await addItem('Windows', '2', '1,000');
    await addItem('Door', '1', '500');
    await setDiscount('200');

    expect(screen.getByRole('summary')).toHaveTextContent('TotalIncludes GST $209.09$2,300.00');
  });

  test('shows the line total while typing', async () => {
    await openCurrentQuote({ quote: [DRAFT] });
    await pressButton('Add item');

    await fillField('Quantity', '1.5');
    await fillField('Unit price', '10.03');

    expect(await screen.findByText('$15.05')).toBeOnTheScreen();
  });

  test('rejects a negative quantity at its field', async () => {
    await openCurrentQuote({ quote: [DRAFT] });
    await pressButton(/Base house/);

    await fillField('Quantity', '-1');
    await pressButton('Save item');

    expect(await screen.findByText("This can't be less than zero")).toBeOnTheScreen();
  });

  test('moves an item up', async () => {
    const { network } = await openCurrentQuote({ quote: [{ ...DRAFT, items: buildItems(3) }] });
    await pressButton(/Upgrade 2/);

    await pressButton('Move up');
    await pressButton('Save item');
    await pressButton('Save draft');

    expect(await network.waitForRequestBody(`PATCH /quotes/${DRAFT.id}`)).toMatchObject({
      items: [{ id: 'item-0' }, { id: 'item-2' }, { id: 'item-1' }],
    });
  });

  test('removes an item after confirmation', async () => {
    await openCurrentQuote({ quote: [{ ...DRAFT, items: buildItems(2) }] });
    await pressButton(/Upgrade 0/);

    await pressButton('Remove item');
    await pressButton('Remove');

    await screen.findByText('1 item');
    expect(screen.queryByText('Upgrade 0.')).not.toBeOnTheScreen();
  });

  test('re-renders only the edited row of 250', async () => {
    await openCurrentQuote({ quote: [{ ...DRAFT, items: buildItems(250) }] });
    await screen.findByText('250 items');
    // Each row calls formatRate once per render.
    const formatRate = jest.spyOn(lineLabels, 'formatRate');

    await pressButton(/Upgrade 3\./);
    await fillField('Quantity', '7');
    await pressButton('Save item');
    await screen.findByText('7 each × $10.00');

    expect(formatRate.mock.calls.map(([item]) => item.id)).toEqual(['item-3']);
  });
});

describe('sending', () => {
  test('refuses a quote with no items', async () => {
    await openNewQuote();

    await pressButton('Send to customer');

    expect(await screen.findByText('Add at least one item before sending.')).toBeOnTheScreen();
  });

  test('names the recipient and total before sending', async () => {
    await openCurrentQuote({ quote: [DRAFT] });

    await pressButton('Send to customer');

    expect(await screen.findByText(formatWrappableEmail('amara@example.com'))).toBeOnTheScreen();
    expect(screen.getByRole('summary')).toHaveTextContent(/\$1,000\.00/);
  });

  test('includes unsaved edits in expectedTotal', async () => {
    const { network } = await openCurrentQuote({ quote: [DRAFT] });
    network.stubResponse(`PATCH /quotes/${DRAFT.id}`, { body: DRAFT });
    await setDiscount('200');

    await pressButton('Send to customer');
    await pressButton('Send quote');

    expect(await network.waitForRequestBody(`POST /quotes/${DRAFT.id}/send`)).toEqual({
      expectedTotal: '800.00',
      expectedHideLinePrices: false,
      expectedTerms: { inclusions: '', exclusions: '', terms: '', validUntil: null },
    });
  });

  test('expects the terms that the sender saw', async () => {
    const { network } = await openCurrentQuote({ quote: [{ ...DRAFT, terms: 'Deposit of 5%' }] });

    await pressButton('Send to customer');
    await pressButton('Send quote');

    expect(await network.waitForRequestBody(`POST /quotes/${DRAFT.id}/send`)).toMatchObject({
      expectedTerms: { terms: 'Deposit of 5%' },
    });
  });

  test('expects hidden line prices to still be hidden', async () => {
    const { network } = await openCurrentQuote({ quote: [{ ...DRAFT, hideLinePrices: true }] });

    await pressButton('Send to customer');
    await pressButton('Send quote');

    expect(await network.waitForRequestBody(`POST /quotes/${DRAFT.id}/send`)).toMatchObject({
      expectedHideLinePrices: true,
    });
  });

  describe('to a lead with no e-mail', () => {
    async function enterEmail() {
      const app = await openCurrentQuote({ lead: [{ ...LEAD, email: null }], quote: [DRAFT] });
      await pressButton('Send to customer');
      await fillField('E-mail', 'New@Example.com');
      return app;
    }

    test('saves the typed e-mail on the lead', async () => {
      const { network } = await enterEmail();

      await pressButton('Send quote');

      expect(await network.waitForRequestBody(`PATCH /leads/${LEAD.id}`)).toEqual({
        email: 'new@example.com',
        expectedValues: { email: null },
      });
    });

    test('holds back the send if a colleague entered another e-mail', async () => {
      const { network } = await enterEmail();
      network.stubRefusal(`PATCH /leads/${LEAD.id}`, 409, 'conflict');

      await pressButton('Send quote');

      await screen.findByText(/2 changes were not sent/);
      expect(network.listRequests(`POST /quotes/${DRAFT.id}/send`)).toEqual([]);
    });
  });

  test('sets the lead to quoted without signal', async () => {
    await openNewQuote();
    await addItem('Windows', '2', '1000');

    await pressButton('Send to customer');
    await pressButton('Send quote');
    await screen.findByText('Not e-mailed yet');
    await pressButton('Back');
    await openTab('Leads');

    expect(await screen.findByRole('radio', { name: 'Quoted 1' })).toBeOnTheScreen();
  });

  test('supersedes the previous version', async () => {
    await openCurrentQuote({ quote: [SENT_QUOTE] });
    await pressMenuAction('Duplicate as a new version');

    await pressButton('Send to customer');
    await pressButton('Send quote');

    expect(await screen.findByRole('radio', { name: 'Version 1 · Superseded' })).toBeOnTheScreen();
  });
});

describe('drafts', () => {
  test('gets its number when it syncs', async () => {
    const { network, receiveChanges } = await openNewQuote();
    await pressButton('Save draft');
    const { id } = (await network.waitForRequestBody('POST /quotes')) as { id: string };

    receiveChanges({ quote: [{ ...DRAFT, id, number: 1042 }] });

    expect(await screen.findByRole('heading', { name: 'Quote Q-1042' })).toBeOnTheScreen();
  });

  test('saving twice creates one version', async () => {
    await openNewQuote();

    await pressButton('Save draft');
    await setDiscount('5');
    await pressButton('Save draft');
    await screen.findByText('Draft');

    expect(screen.getByText('1 Test Street · Version 1')).toBeOnTheScreen();
  });

  test('deletes a draft after confirmation', async () => {
    await openCurrentQuote({ quote: [DRAFT] });

    await pressMenuAction('Delete draft');
    await pressButton('Delete');

    await waitFor(() => expect(screen.getByText('Put a price on it')).toBeOnTheScreen());
  });
});

test('moves the edits to "Not sent" if the lead was deleted elsewhere', async () => {
  const { network, receiveChanges } = await openCurrentQuote({ quote: [DRAFT] });
  network.stubRefusal('POST /quotes', 404, 'not_found');
  await setDiscount('200');
  receiveChanges({}, [
    { recordType: 'lead', recordId: DRAFT.leadId },
    { recordType: 'quote', recordId: DRAFT.id },
  ]);

  await pressButton(/^Save( draft)?$/);

  expect(await network.waitForRequestBody('POST /quotes')).toMatchObject({ discount: '200.00' });
  expect(await screen.findByRole('button', { name: /1 change was not sent/ })).toBeOnTheScreen();
});
