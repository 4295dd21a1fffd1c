import type { StepDefinitions } from 'jest-cucumber';
import { fillField, pressButton } from '../../dev/testing/interactions';
import { buildRequest } from '../../src/shared/api';
import { world } from '../support/World';

export const maintenanceSteps: StepDefinitions = ({ when, then }) => {
  when(/^they raise the request "([^"]+)"$/, async (title: string) => {
    await pressButton('Raise a request');
    await fillField('Title', title);
    await pressButton('Send request');
  });

  then(/^the server has only the open request "([^"]+)"$/, (title: string) =>
    world.waitForServer(records =>
      expect(records.maintenanceRequest).toMatchObject([{ title, status: 'open' }]),
    ),
  );

  // The app refuses before sending, so this sends the request that a phone with a wrong clock would.
  then(/^the server also refuses their request with "([^"]+)"$/, async (message: string) => {
    const body = { jobId: world.job.id, title: 'Tap drips' };
    const response = world.customer.api.sendRequest(buildRequest('post', '/maintenance-requests', { body }));
    await expect(response).rejects.toMatchObject({
      status: 422,
      code: 'maintenance_ended',
      message: expect.stringContaining(message),
    });
  });
};
