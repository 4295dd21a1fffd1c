import { screen } from '@testing-library/react-native';
import type { StepDefinitions } from 'jest-cucumber';
import { fillField, pressButton } from '../../dev/testing/interactions';
import { arrangeLead, arrangeWonLead, CUSTOMER_NAME } from '../support/arrangeHome';
import { world } from '../support/World';

export const leadSteps: StepDefinitions = ({ given, when, then }) => {
  given('a lead', () => arrangeLead());

  given('a won lead', arrangeWonLead);

  when(/^they save a new lead with only the name "([^"]+)"$/, async (name: string) => {
    await pressButton('Add your first lead');
    await fillField('Name', name);
    await pressButton('Save');
  });

  when(/^they add the phone "([^"]+)" and save$/, async (phone: string) => {
    await fillField('Phone', phone);
    await pressButton('Save');
  });

  then(/^the lead is listed as "([^"]+)"$/, async (status: string) => {
    const row = await screen.findByRole('button', { name: new RegExp(CUSTOMER_NAME) });
    expect(row).toHaveTextContent(new RegExp(status));
  });

  then(/^the server has the lead "([^"]+)" with the phone "([^"]+)"$/, (name: string, phone: string) =>
    world.waitForServer(({ lead }) => expect(lead).toMatchObject([{ name, phone }])),
  );

  then(/^the server has the lead with the status "([^"]+)"$/, (status: string) =>
    world.waitForServer(({ lead }) => expect(lead).toMatchObject([{ status }])),
  );
};
