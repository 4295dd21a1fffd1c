import { screen } from '@testing-library/react-native';
import { fillField, pickDate, pressButton, selectOption } from '../../../../dev/testing/interactions';
import {
  buildJob,
  buildJobStage,
  buildLead,
  buildMember,
  buildStageTemplate,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import type { RecordSet } from '../../../shared/domain/records';

const LEAD = buildLead({ name: 'Priya Nair', status: 'won', siteAddress: '14 Wattlebird Rise, Clyde North' });
const JOB = buildJob({ number: 214, leadId: LEAD.id });
const SUPERVISOR = buildMember({ name: 'Niamh Byrne', role: 'supervisor' });
const CONVERT_ROUTE = `POST /leads/${LEAD.id}/convert`;

async function openConversion(records: RecordSet = {}) {
  const app = await renderApp({
    role: 'sales',
    records: { lead: [LEAD], member: [SUPERVISOR], stageTemplate: [buildStageTemplate()], ...records },
  });
  await pressButton(/Priya Nair/);
  await pressButton('Start the job');
  return app;
}

test('sends the address, contract date and supervisor', async () => {
  const { network } = await openConversion();

  await pickDate(/^Contract date/, '2027-01-11');
  await pressButton(/^Supervisor/);
  await selectOption('Niamh Byrne');
  await pressButton('Create job');

  expect(await network.waitForRequestBody(CONVERT_ROUTE)).toMatchObject({
    address: '14 Wattlebird Rise, Clyde North',
    contractDate: '2027-01-11',
    supervisorId: SUPERVISOR.id,
  });
});

test('replaces the edited form with the new job', async () => {
  const { network } = await openConversion();
  await fillField('Site address', '16 Wattlebird Rise');
  network.stubResponse(CONVERT_ROUTE, { status: 201, body: JOB });
  stubPulls(network, 'sales', { job: [JOB], jobStage: [buildJobStage({ jobId: JOB.id })] });

  await pressButton('Create job');

  expect(await screen.findByRole('heading', { name: 'Job J-0214' })).toBeOnTheScreen();
});

test('opens the job that a colleague created meanwhile', async () => {
  const { receiveChanges } = await openConversion();

  receiveChanges({ job: [JOB] });

  expect(await screen.findByRole('heading', { name: 'Job J-0214' })).toBeOnTheScreen();
});

test('needs a site address', async () => {
  await openConversion({ lead: [{ ...LEAD, siteAddress: null }] });

  await pressButton('Create job');

  expect(await screen.findByText('Enter the site address')).toBeOnTheScreen();
});

test('says that it needs a connection', async () => {
  await openConversion();

  await pressButton('Create job');

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
});

test('does not offer a deactivated supervisor', async () => {
  await openConversion({ member: [{ ...SUPERVISOR, active: false }] });

  await pressButton(/^Supervisor/);

  expect(screen.getByRole('radio')).toHaveAccessibleName('Not assigned yet');
});

test('links to the stage template when every stage is archived', async () => {
  await openConversion({ stageTemplate: [buildStageTemplate({ archived: true })] });

  expect(await screen.findByRole('button', { name: 'Open stage template' })).toBeOnTheScreen();
});
