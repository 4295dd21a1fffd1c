import { screen, within } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { fillField, pressButton } from '../../dev/testing/interactions';
import { sortBy } from '../../src/shared/lib/collections';
import { arrangeCustomerAccount, arrangeSentQuote } from '../support/arrangeHome';
import { openLead } from '../support/navigation';
import { world } from '../support/World';

type ItemRow = Record<'description' | 'quantity' | 'unitPrice', string>;
type QuoteRow = Record<'version' | 'status' | 'total', string>;

async function addItem({ description, quantity, unitPrice }: ItemRow): Promise<void> {
  await pressButton('Add item');
  await fillField('Description', description);
  await fillField('Quantity', quantity);
  await fillField('Unit price', unitPrice);
  await pressButton('Save item');
}

export const quoteSteps: StepDefinitions = ({ given, when, then }) => {
  given('a customer with a sent quote', arrangeSentQuote);

  given('the customer has redeemed their invite', arrangeCustomerAccount);

  when('they start a quote with these items:', async (items: ItemRow[]) => {
    await openLead();
    await pressButton('Create a quote');
    for (const item of items) {
      await addItem(item);
    }
  });

  when(/^they add a discount of "([^"]+)"$/, async (discount: string) => {
    await pressButton('Add discount');
    await fillField('Discount', discount);
    await pressButton('Apply discount');
  });

  when('they send the quote', async () => {
    await pressButton('Send to customer');
    await pressButton('Send quote');
  });

  when('they duplicate the quote as a new version', () => pressButton('Revise the quote'));

  then(/^the quote's total shows "([^"]+)"$/, async (total: string) => {
    const banner = await screen.findByRole('summary', { name: 'Total' });
    expect(await within(banner).findByText(total)).toBeOnTheScreen();
  });

  then(/^they see version (\d+) and no other$/, async (version: string) => {
    // findByText fails if more than one element matches.
    expect(await screen.findByText(/Version \d+/)).toHaveTextContent(new RegExp(`Version ${version}\\b`));
  });

  then('the server has these quotes:', (expectedRows: QuoteRow[]) =>
    world.waitForServer(records => {
      const quotes = sortBy(records.quote, quote => quote.version);
      const rows = quotes.map(({ version, status, total }) => ({ version: String(version), status, total }));
      expect(rows).toEqual(expectedRows);
    }),
  );
};
