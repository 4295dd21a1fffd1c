import { screen } from '@testing-library/react-native';
import { openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import {
  buildColourCategory,
  buildColourOption,
  buildJob,
  buildJobStage,
  buildMaintenanceRequest,
  buildSelection,
  buildVariation,
  CURRENT_MEMBER_ID,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';
import { DEPOSIT, DRAFT_DEPOSIT, JOB as CLAIM_JOB, SCHEDULE } from '../../claims/tests/fixtures';

const JOB = { ...CLAIM_JOB, contractDate: '2020-01-01' };
const OTHER_JOB = buildJob({ address: '21 Kurrajong Street', supervisorId: null });
const LATE_STAGE = buildJobStage({ jobId: JOB.id, name: 'Frame', plannedEnd: '2020-03-13' });
const OTHER_LATE_STAGE = buildJobStage({ jobId: OTHER_JOB.id, name: 'Base', plannedEnd: '2020-02-13' });
const CATEGORY = buildColourCategory();
const OPEN_COLOURS = {
  colourCategory: [CATEGORY],
  colourOption: [buildColourOption({ categoryId: CATEGORY.id })],
  selection: [buildSelection({ jobId: JOB.id, categoryId: CATEGORY.id })],
};
const REQUEST = buildMaintenanceRequest({ jobId: JOB.id });

async function openJobsTab(records: RecordSet, role: Role = 'admin') {
  await renderApp({ role, records: { job: [JOB, OTHER_JOB], ...records } });
  await openTab('Jobs');
}

test.each<[string, RecordSet]>([
  ['1 Late stage', { jobStage: [LATE_STAGE] }],
  ['1 Overdue colours', OPEN_COLOURS],
  ['1 Variation waiting', { variation: [buildVariation({ jobId: JOB.id, status: 'sent' })] }],
  ['1 Claim to issue', { claimSchedule: [SCHEDULE], claim: [DRAFT_DEPOSIT] }],
  ['1 Overdue claim', { claimSchedule: [SCHEDULE], claim: [DEPOSIT] }],
  ['1 Urgent request', { maintenanceRequest: [{ ...REQUEST, priority: 'urgent' }] }],
  ['1 Unassigned request', { maintenanceRequest: [REQUEST] }],
])('shows only "%s" for its records', async (name, records) => {
  await openJobsTab(records);

  expect(await screen.findByRole('button', { name: /^1 [A-Z]/ })).toHaveAccessibleName(name);
});

test.each<[string, RecordSet, Role]>([
  ['a complete stage', { jobStage: [{ ...LATE_STAGE, state: 'complete' }] }, 'admin'],
  ['colours after handover', { ...OPEN_COLOURS, job: [{ ...JOB, handoverDate: '2021-01-01' }] }, 'admin'],
  ['a manual draft variation', { variation: [buildVariation({ jobId: JOB.id, status: 'draft' })] }, 'admin'],
  ['a resolved request', { maintenanceRequest: [{ ...REQUEST, status: 'resolved' }] }, 'admin'],
  ['a claim, for a supervisor', { claimSchedule: [SCHEDULE], claim: [DEPOSIT] }, 'supervisor'],
  ['a late stage, for sales', { jobStage: [LATE_STAGE] }, 'sales'],
  ["a colleague's job, under My jobs", { jobStage: [OTHER_LATE_STAGE] }, 'supervisor'],
])('omits %s', async (_, records, role) => {
  await openJobsTab(records, role);

  expect(await screen.findByText("You're up to date.")).toBeOnTheScreen();
});

test("includes colleagues' jobs under All", async () => {
  await openJobsTab({ jobStage: [OTHER_LATE_STAGE] }, 'supervisor');

  await selectOption('All 2');

  expect(await screen.findByRole('button', { name: '1 Late stage' })).toBeOnTheScreen();
});

test("includes an urgent request assigned to the member on a colleague's job", async () => {
  const request = buildMaintenanceRequest({
    jobId: OTHER_JOB.id,
    priority: 'urgent',
    assigneeId: CURRENT_MEMBER_ID,
  });

  await openJobsTab({ maintenanceRequest: [request] }, 'supervisor');

  expect(await screen.findByRole('button', { name: '1 Urgent request' })).toBeOnTheScreen();
});

test('opens the record of a tile with one item', async () => {
  await openJobsTab({ jobStage: [LATE_STAGE] });

  await pressButton('1 Late stage');

  expect(await screen.findByRole('button', { name: 'Mark stage complete' })).toBeOnTheScreen();
});

test('lists the records of a tile with several items, oldest first', async () => {
  await openJobsTab({ jobStage: [LATE_STAGE, OTHER_LATE_STAGE], maintenanceRequest: [REQUEST] });

  await pressButton('2 Late stages');

  const rows = await screen.findAllByRole('button', { name: /Kurrajong|Wattlebird/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/21 Kurrajong Street/);
});
