import type { StepDefinitions } from 'jest-cucumber';
import { pressButton } from '../../dev/testing/interactions';
import { arrangeJob } from '../support/arrangeHome';
import { openLead } from '../support/navigation';
import { world } from '../support/World';

export const jobSteps: StepDefinitions = ({ given, when, then }) => {
  given('a job', arrangeJob);

  when('they convert the lead to a job', async () => {
    await openLead();
    await pressButton('Start the job');
    await pressButton('Create job');
  });

  then(/^the server has the job with the status "([^"]+)"$/, (status: string) =>
    world.waitForServer(({ job }) => expect(job).toMatchObject([{ status }])),
  );
};
