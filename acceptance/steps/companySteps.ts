import type { StepDefinitions } from 'jest-cucumber';
import { createCompany, fetchStaffRecords, registerAccount, signIn } from '../../dev/testing/arrangeCompany';
import { fillField, pressButton } from '../../dev/testing/interactions';
import { world } from '../support/World';

export const companySteps: StepDefinitions = ({ given, when, then }) => {
  given('a company', async () => {
    world.company = await createCompany(world.server);
  });

  given('a new admin with no company opens the app', async () => {
    world.newAdmin = await registerAccount(world.server);
    await world.openApp(world.newAdmin);
  });

  when(/^they set up the company "([^"]+)"$/, async (name: string) => {
    await fillField('Company name', name);
    await pressButton('Create company');
    await pressButton('Continue to Leads');
  });

  then(/^the server has the company "([^"]+)" with no leads$/, async (name: string) => {
    const admin = await signIn(world.server, world.newAdmin.email);
    expect(await fetchStaffRecords(admin)).toMatchObject({ company: [{ name }], lead: [] });
  });
};
