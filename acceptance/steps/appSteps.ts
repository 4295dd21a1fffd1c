import { screen } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { openTab, pressButton } from '../../dev/testing/interactions';
import { world } from '../support/World';

export const appSteps: StepDefinitions = ({ given, when, then }) => {
  given('the sales consultant opens the app', () => world.openApp(world.company.sales));

  given('the supervisor opens the app', () => world.openApp(world.company.supervisor));

  given('the customer opens the app', () => world.openApp(world.customer));

  when(/^they open the (\w+) tab$/, openTab);

  when(/^they tap "([^"]+)"$/, pressButton);

  then(/^they are on the (\w+) tab$/, async (name: string) => {
    expect(await screen.findByRole('tab', { name })).toBeSelected();
  });

  then(/^they see "([^"]+)"$/, async (text: string) => {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  then(/^they see the button "([^"]+)"$/, async (name: string) => {
    expect(await screen.findByRole('button', { name })).toBeEnabled();
  });
};
