import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import type { StepDefinitions } from 'jest-cucumber';
import { updateCompany } from '../../dev/testing/arrangeCompany';
import { drawSignature } from '../../dev/testing/drawSignature';
import { fillField, pressButton } from '../../dev/testing/interactions';
import type { Job } from '../../src/shared/domain/records';
import { arrangeJobReadyToSign, arrangeSignedHandover, CUSTOMER_NAME } from '../support/arrangeHome';
import { getRecordBy } from '../support/getRecordBy';
import { openJob } from '../support/navigation';
import { world } from '../support/World';

async function fetchJob(): Promise<Job> {
  return getRecordBy((await world.fetchRecords()).job, 'id', world.job.id);
}

export const handoverSteps: StepDefinitions = ({ given, when, then }) => {
  given(/^a maintenance period of (\d+) days$/, (dayCount: string) =>
    updateCompany(world.company.admin, { maintenancePeriodDays: Number(dayCount) }),
  );

  given('a job that is ready to sign', arrangeJobReadyToSign);

  given('a job that was handed over today', () => arrangeSignedHandover(new Date()));

  // Midnight UTC is on the same date in the company's time zone.
  given(/^a job that was handed over on ([\d-]+)$/, (date: string) => arrangeSignedHandover(new Date(date)));

  when('they open the handover', async () => {
    await openJob();
    await pressButton('Handover');
  });

  when('the customer signs it', async () => {
    await drawSignature();
    await fillField("Signer's name", CUSTOMER_NAME);
    await pressButton('Confirm handover');
  });

  then(
    /^maintenance ends (\d+) days after the handover date, on screen and on the server$/,
    async (dayCount: string) => {
      const { handoverDate, maintenanceEndsOn } = await fetchJob();
      const expectedDate = dayjs(handoverDate).add(Number(dayCount), 'day');
      expect(maintenanceEndsOn).toBe(expectedDate.format('YYYY-MM-DD'));
      expect(
        await screen.findByText(`Maintenance cover runs to ${expectedDate.format('D MMM YYYY')}.`),
      ).toBeOnTheScreen();
    },
  );
};
