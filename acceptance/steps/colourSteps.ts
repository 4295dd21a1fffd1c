import { screen, within } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { addColourCategory } from '../../dev/testing/arrangeCompany';
import { pressButton, selectOption } from '../../dev/testing/interactions';
import { sortBy } from '../../src/shared/lib/collections';
import { world } from '../support/World';

type OptionRow = Record<'category' | 'name' | 'upgradePrice', string>;
type SelectionRow = Record<'category' | 'status' | 'lockedOption', string>;

export const colourSteps: StepDefinitions = ({ given, when, then }) => {
  given('this colour catalogue:', async (rows: OptionRow[]) => {
    for (const categoryName of new Set(rows.map(row => row.category))) {
      const options = rows.filter(row => row.category === categoryName);
      await addColourCategory(world.company.admin, categoryName, options);
    }
  });

  when(/^they choose "([^"]+)" for "([^"]+)"$/, async (optionName: string, categoryName: string) => {
    await selectOption(categoryName);
    await selectOption(optionName);
    await screen.findByRole('radio', { name: optionName, checked: true });
  });

  when('they submit their colours', async () => {
    await pressButton('Review your choices');
    await pressButton('Submit');
  });

  then(/^the category "([^"]+)" is marked "([^"]+)"$/, async (name: string, label: string) => {
    const row = await screen.findByRole('button', { name });
    expect(within(row).getByText(label)).toBeOnTheScreen();
  });

  then(/^they see (\d+) selections marked "([^"]+)"$/, async (count: string, label: string) => {
    expect(await screen.findAllByText(label)).toHaveLength(Number(count));
  });

  then('the server has these selections:', (expectedRows: SelectionRow[]) =>
    world.waitForServer(records => {
      const rows = sortBy(records.colourCategory, category => category.order).flatMap(({ id, name }) =>
        records.selection
          .filter(selection => selection.categoryId === id)
          .map(({ status, lockedOption }) => ({
            category: name,
            status,
            lockedOption: lockedOption?.name ?? '',
          })),
      );
      expect(rows).toEqual(expectedRows);
    }),
  );
};
