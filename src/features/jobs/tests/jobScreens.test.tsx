import { screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pressButton,
  pressMenuAction,
  selectOption,
} from '../../../../dev/testing/interactions';
import { buildJob, buildJobStage, buildNote, buildQuote } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';

const QUOTE = buildQuote({ status: 'accepted', total: '379327.00' });
const JOB = buildJob({
  address: '14 Wattlebird Rise, Clyde North',
  status: 'construction',
  dueFinish: '2099-03-13',
  quoteId: QUOTE.id,
});
const OTHER_JOB = buildJob({ address: '21 Kurrajong Street, Tarneit', supervisorId: null });
const CLOSED_JOB = {
  ...JOB,
  status: 'closed' as const,
  handoverDate: '2020-03-15',
  maintenanceEndsOn: '2021-03-15',
};
const BASE = buildJobStage({ jobId: JOB.id, name: 'Base', order: 0, state: 'complete' });
const FRAME = buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1, plannedEnd: '2099-03-13' });

async function openJobsTab(records: RecordSet = {}, role: Role = 'supervisor') {
  const app = await renderApp({
    role,
    records: { job: [JOB], jobStage: [BASE, FRAME], quote: [QUOTE], ...records },
  });
  await openTab('Jobs');
  return app;
}

describe('list', () => {
  test('explains where jobs come from when there are none', async () => {
    await openJobsTab({ job: [] });

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });

  test('shows the schedule, current stage and percentage on a card', async () => {
    await openJobsTab();

    expect(await screen.findByRole('button', { name: /Wattlebird/ })).toHaveTextContent(
      /On track.*Frame · due Fri 13 Mar 2099.*50%/,
    );
  });

  test('counts the jobs that are running late', async () => {
    const plannedEnd = '2020-03-13';
    await openJobsTab({ job: [{ ...JOB, dueFinish: plannedEnd }], jobStage: [{ ...FRAME, plannedEnd }] });

    expect(await screen.findByText('1 under way · 1 late')).toBeOnTheScreen();
  });

  test('does not call a job with no due finish on track', async () => {
    await openJobsTab({ job: [{ ...JOB, dueFinish: null }] });

    expect(await screen.findByRole('button', { name: /Wattlebird/ })).toHaveTextContent(/Construction/);
  });

  test("opens on a supervisor's own jobs", async () => {
    await openJobsTab({ job: [JOB, OTHER_JOB] });

    await screen.findByText('14 Wattlebird Rise');
    expect(screen.queryByText('21 Kurrajong Street')).not.toBeOnTheScreen();
  });

  test("lists colleagues' jobs under All", async () => {
    await openJobsTab({ job: [JOB, OTHER_JOB] });

    await selectOption('All 2');

    expect(await screen.findByText('21 Kurrajong Street')).toBeOnTheScreen();
  });

  test('says when a search has no matches', async () => {
    await openJobsTab();

    await pressButton('Search jobs');
    await fillField('Address, customer or job number', 'zebra');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test("shows the accepted quote's total as the contract price", async () => {
    await openJobsTab();

    await pressButton(/Wattlebird/);

    expect(await screen.findByRole('button', { name: /Contract price/ })).toHaveTextContent(/\$379,327\.00/);
  });

  test('offers sales no way to edit the job', async () => {
    await openJobsTab({}, 'sales');
    await pressButton(/Wattlebird/);

    await pressButton('More options');

    expect(screen.queryByRole('button', { name: 'Edit job details' })).not.toBeOnTheScreen();
  });

  test('sends only the edited field, with its previous value', async () => {
    const { network } = await openJobsTab();
    await pressButton(/Wattlebird/);
    await pressMenuAction('Edit job details');

    await fillField('Site address', '16 Wattlebird Rise');
    await pressButton('Save');

    expect(await network.waitForRequestBody(`PATCH /jobs/${JOB.id}`)).toEqual({
      address: '16 Wattlebird Rise',
      expectedValues: { address: '14 Wattlebird Rise, Clyde North' },
    });
  });
});

describe('closed job', () => {
  const DETAIL_ROUTE = `GET /sync/jobs/${JOB.id}`;

  test('loads its stages when opened', async () => {
    const { network } = await openJobsTab({ job: [CLOSED_JOB], jobStage: [] });
    network.stubResponse(DETAIL_ROUTE, { body: { jobStage: [BASE] } });

    await pressButton(/Wattlebird/);

    expect(await screen.findByText('Base')).toBeOnTheScreen();
  });

  test('retries a failed load', async () => {
    const { network } = await openJobsTab({ job: [CLOSED_JOB], jobStage: [] });
    await pressButton(/Wattlebird/);
    await screen.findByText("That didn't load");
    network.stubResponse(DETAIL_ROUTE, { body: { jobStage: [BASE] } });

    await pressButton('Try again');

    expect(await screen.findByText('Base')).toBeOnTheScreen();
  });

  test('does not call its history empty while it cannot load', async () => {
    await openJobsTab({ job: [CLOSED_JOB], jobStage: [] });
    await pressButton(/Wattlebird/);

    await pressMenuAction('History');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  test('shows a note that was added after it was opened', async () => {
    const { network, receiveChanges } = await openJobsTab({ job: [CLOSED_JOB], jobStage: [] });
    network.stubResponse(DETAIL_ROUTE, { body: { jobStage: [BASE] } });
    await pressButton(/Wattlebird/);
    await screen.findByText('Base');

    receiveChanges({ note: [buildNote({ jobId: JOB.id, text: 'House was sold' })] });

    expect(await screen.findByText('House was sold')).toBeOnTheScreen();
  });
});

describe('finish', () => {
  const PLANNED_JOB = { ...JOB, startDate: '2020-03-02', originalFinish: JOB.dueFinish };

  async function openJob(records: RecordSet) {
    await openJobsTab({ job: [PLANNED_JOB], ...records });
    await pressButton(/Wattlebird/);
    await screen.findByText('Expected finish');
  }

  test('says that the expected finish leaves out an overdue stage', async () => {
    await openJob({ jobStage: [{ ...BASE, state: 'in_progress', plannedEnd: '2020-03-06' }, FRAME] });

    expect(screen.getByText(/^The days late include Base being overdue/)).toBeOnTheScreen();
  });

  test('has no explanation when the expected finish includes every day late', async () => {
    await openJob({ jobStage: [BASE, { ...FRAME, plannedEnd: '2099-03-17' }] });

    expect(screen.queryByText(/the days late/i)).not.toBeOnTheScreen();
  });
});
