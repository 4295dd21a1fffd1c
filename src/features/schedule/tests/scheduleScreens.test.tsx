import { act, screen, waitFor } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressMenuAction,
  selectOption,
  toggleSwitch,
} from '../../../../dev/testing/interactions';
import { buildDelay, buildJob, buildJobStage, buildShutdown } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';
import { PINCH_GESTURE_ID } from '../hooks/useTimeline';

// 2099-03-02 is a Monday.
const UNPLANNED_JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const JOB = {
  ...UNPLANNED_JOB,
  startDate: '2099-03-02',
  originalFinish: '2099-03-13',
  originalDayCount: 10,
  dueFinish: '2099-03-13',
};
const UNPLANNED_BASE = buildJobStage({ jobId: JOB.id, name: 'Base', order: 0, durationDays: 5 });
const UNPLANNED_FRAME = buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1, durationDays: 5 });
const BASE = { ...UNPLANNED_BASE, plannedStart: '2099-03-02', plannedEnd: '2099-03-06' };
const FRAME = { ...UNPLANNED_FRAME, plannedStart: '2099-03-09', plannedEnd: '2099-03-13' };
const DELAY = buildDelay({ jobId: JOB.id, stageId: BASE.id, note: 'Too wet to pour' });
const DELAYED_STAGES = [
  { ...BASE, plannedEnd: '2099-03-10' },
  { ...FRAME, plannedStart: '2099-03-11', plannedEnd: '2099-03-17' },
];

function renderCompany(records: RecordSet = {}, role: Role = 'supervisor') {
  return renderApp({ role, records: { job: [JOB], jobStage: [BASE, FRAME], ...records } });
}

async function openSchedule() {
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
  await pressButton('Schedule');
}

async function logTwoDaysOfRain() {
  await pressButton('Log a delay');
  await fillField('Working days lost', '2');
  await pressButton('Save');
}

async function expectFramePlanned(range: string) {
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Frame' })).toHaveTextContent(`Planned ${range}`, {
      exact: false,
    }),
  );
}

describe('planning', () => {
  test('a start date plans every stage', async () => {
    await renderCompany({ job: [UNPLANNED_JOB], jobStage: [UNPLANNED_BASE, UNPLANNED_FRAME] });
    await openSchedule();

    await pressButton(/^Plan this job/);
    await pickDate(/^Start on site/, '2099-03-02');
    await pressButton('Plan every stage');

    await expectFramePlanned('9–13 Mar');
  });

  test('a longer stage moves the later ones', async () => {
    await renderCompany();
    await openSchedule();

    await pressButton(/^Base/);
    await pressButton('Change working days');
    await fillField('Working days', '7');
    await pressButton('Save');

    await expectFramePlanned('11–17 Mar');
  });

  test('a new start pins only the start, and moves the later stages', async () => {
    const { network } = await renderCompany();
    await openSchedule();

    await pressButton(/^Base/);
    await pressButton('Change planned dates');
    await pickDate(/^Planned start/, '2099-03-09');
    await pressButton('Save');

    await expectFramePlanned('16–20 Mar');
    expect(await network.waitForRequestBody(`PATCH /stages/${BASE.id}`)).toEqual({
      plannedStart: '2099-03-09',
      expectedValues: { plannedStart: '2099-03-02' },
    });
  });

  test('an unpinned stage follows the one before it', async () => {
    const dates = { plannedStart: '2099-03-16', plannedEnd: '2099-03-20', pinnedStart: '2099-03-16' };
    await renderCompany({ jobStage: [BASE, { ...FRAME, ...dates }] });
    await openSchedule();

    await pressButton(/^Frame/);
    await pressButton('Unpin dates');

    await expectFramePlanned('9–13 Mar');
  });

  test('correcting the start date of a job under way leaves it on track', async () => {
    await renderCompany({ job: [{ ...JOB, status: 'construction' }] });
    await openSchedule();

    await pressMenuAction('Change start date');
    await pickDate(/^Start on site/, '2099-03-09');
    await pressButton('Save');

    await expectFramePlanned('16–20 Mar');
    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  test('reopening a stage that was complete when the job was added moves no dates', async () => {
    const frame = { ...FRAME, plannedStart: '2099-03-02', plannedEnd: '2099-03-06' };
    await renderCompany({ jobStage: [{ ...UNPLANNED_BASE, state: 'complete' }, frame] });
    await openSchedule();
    await pressButton(/^Base/);
    await pressButton('Open the stage');
    await pressMenuAction('Reopen stage');
    await fillField('Reason', 'Cracked slab');
    await pressButton('Reopen');
    await pressButton('Back');

    await logTwoDaysOfRain();

    await expectFramePlanned('2–10 Mar');
  });

  test('sales cannot log a delay', async () => {
    await renderCompany({}, 'sales');

    await openSchedule();

    await screen.findByText('No delays');
    expect(screen.queryByRole('button', { name: 'Log a delay' })).not.toBeOnTheScreen();
  });
});

describe('delays', () => {
  test('the form shows the new finish before saving', async () => {
    await renderCompany();
    await openSchedule();

    await pressButton('Log a delay');

    expect(await screen.findByText('The finish moves from 13 Mar 2099 to 16 Mar 2099.')).toBeOnTheScreen();
  });

  test('a new delay is for the stage that work has reached, not for rework', async () => {
    await renderCompany({ jobStage: [{ ...UNPLANNED_BASE, state: 'in_progress', durationDays: 0 }, FRAME] });
    await openSchedule();

    await pressButton('Log a delay');

    expect(await screen.findByRole('button', { name: /^Stage held up.*Frame/ })).toBeOnTheScreen();
  });

  test('the plus button adds a day without the keyboard', async () => {
    await renderCompany();
    await openSchedule();
    await pressButton('Log a delay');

    await pressButton('One day more');

    expect(await screen.findByText('The finish moves from 13 Mar 2099 to 17 Mar 2099.')).toBeOnTheScreen();
  });

  test('a queued delay makes the job late, also after a restart', async () => {
    const { phone } = await renderCompany();
    await openSchedule();
    await logTwoDaysOfRain();
    await screen.findByText('+2 days');

    restartApp(phone);
    await openTab('Jobs');

    expect(await screen.findByText('2 days late')).toBeOnTheScreen();
  });

  test('a delay that is both queued and pulled moves the dates once', async () => {
    const { network, receiveChanges } = await renderCompany();
    await openSchedule();
    await logTwoDaysOfRain();
    const { id } = (await network.waitForRequestBody('POST /delays')) as { id: string };

    receiveChanges({ delay: [{ ...DELAY, id }], jobStage: DELAYED_STAGES });

    await screen.findByText(/Too wet to pour/);
    await expectFramePlanned('11–17 Mar');
  });

  test('sharing sends only that field', async () => {
    const { network } = await renderCompany({ delay: [DELAY], jobStage: DELAYED_STAGES });
    await openSchedule();

    await pressButton(/^Rain/);
    await toggleSwitch(/^Tell the customer/);
    await pressButton('Save');

    expect(await network.waitForRequestBody(`PATCH /delays/${DELAY.id}`)).toEqual({
      sharedWithCustomer: true,
      expectedValues: { sharedWithCustomer: false },
    });
  });

  test('deleting a delay restores the dates', async () => {
    await renderCompany({ delay: [DELAY], jobStage: DELAYED_STAGES });
    await openSchedule();

    await pressButton(/^Rain/);
    await pressMenuAction('Delete delay');
    await pressButton('Delete');

    await expectFramePlanned('9–13 Mar');
  });

  test('a customer reads a shared delay on Progress', async () => {
    const records = { portalJob: [JOB], portalJobStage: DELAYED_STAGES, portalDelay: [DELAY] };
    await renderApp({ role: 'customer', records });

    await openTab('Progress');

    expect(await screen.findByText(/Too wet to pour/)).toBeOnTheScreen();
  });
});

test('a job with no start date cannot swap a pinned finish for working days', async () => {
  const pinnedBase = { ...BASE, pinnedStart: BASE.plannedStart, pinnedEnd: BASE.plannedEnd };
  await renderCompany({ job: [UNPLANNED_JOB], jobStage: [pinnedBase, UNPLANNED_FRAME] });
  await openSchedule();

  await pressButton(/^Base/);

  await screen.findByRole('button', { name: 'Change planned dates' });
  expect(screen.queryByRole('button', { name: 'Change working days' })).not.toBeOnTheScreen();
});

describe('chart', () => {
  async function openChart() {
    await openTab('Jobs');
    await pressButton('Site schedule');
  }

  test("a row opens its job's schedule", async () => {
    await renderCompany();
    await openChart();

    await pressButton('Starts 2 Mar 2099 · home done 13 Mar 2099');

    expect(await screen.findByText('Start on site 2 Mar 2099')).toBeOnTheScreen();
  });

  test('lists a job with no finish after the planned ones', async () => {
    const unplannedJob = buildJob({ address: '21 Kurrajong Street, Tarneit' });
    await renderCompany({ job: [unplannedJob, JOB] });
    await openChart();
    await screen.findByRole('radio', { name: 'Months', checked: true });

    const streets = screen.getAllByText(/Wattlebird|Kurrajong/).map(text => text.props.children);

    expect(streets).toEqual(['14 Wattlebird Rise', '21 Kurrajong Street']);
  });

  test('zooming to weeks labels each Monday', async () => {
    await renderCompany();
    await openChart();

    await selectOption('Weeks');

    expect(await screen.findAllByText(/^Mon \d+$/, { includeHiddenElements: true })).not.toHaveLength(0);
  });

  test.each([
    [2, 'Weeks'],
    [1.1, 'Months'],
    [0.5, 'Fit'],
  ])('a pinch with a scale of %d zooms to %s', async (scale, expected) => {
    await renderCompany();
    await openChart();
    await screen.findByRole('radio', { name: 'Months', checked: true });
    const pinch = createGestureController(PINCH_GESTURE_ID);

    await act(async () => {
      pinch.begin();
      pinch.activate();
      pinch.end({ scale });
    });

    expect(await screen.findByRole('radio', { name: expected, checked: true })).toBeOnTheScreen();
  });

  test('the late filter leaves out a job that is on track', async () => {
    await renderCompany();
    await openChart();

    await selectOption('Late 0');

    expect(await screen.findByText('Everything is on track')).toBeOnTheScreen();
  });
});

describe('shutdowns', () => {
  async function addShutdown(startDate: string, endDate: string) {
    await openTab('More');
    await pressButton(/^Non-working days/);
    await pressButton('Add a shutdown');
    await fillField('Name', 'Training');
    await pickDate(/^First day off/, startDate);
    await pickDate(/^Last day off/, endDate);
    await pressButton('Save');
  }

  test('a new shutdown replans active jobs', async () => {
    await renderCompany({}, 'admin');

    await addShutdown('2099-03-05', '2099-03-06');
    await screen.findByText('Waiting to send');
    await pressButton('Back');
    await openSchedule();

    await expectFramePlanned('11–17 Mar');
  });

  test('a new shutdown leaves a job that has not started on track', async () => {
    await renderCompany({ job: [{ ...JOB, status: 'pre_construction' }] }, 'admin');

    await addShutdown('2099-03-05', '2099-03-06');
    await screen.findByText('Waiting to send');
    await pressButton('Back');
    await openSchedule();

    expect(await screen.findByText('On track')).toBeOnTheScreen();
  });

  test('a new shutdown leaves a job under way on track', async () => {
    await renderCompany({ job: [{ ...JOB, status: 'construction' }] }, 'admin');

    await addShutdown('2099-03-05', '2099-03-06');
    await screen.findByText('Waiting to send');
    await pressButton('Back');
    await openSchedule();

    await screen.findByText(/^Shutdowns don't count as late, so the job is due on 17 Mar 2099/);
    expect(screen.getByText('On track')).toBeOnTheScreen();
  });

  test('the last day follows a later first day', async () => {
    await renderCompany({}, 'admin');
    await openTab('More');
    await pressButton(/^Non-working days/);
    await pressButton('Add a shutdown');

    await pickDate(/^First day off/, '2099-03-05');

    expect(await screen.findByRole('button', { name: /^Last day off.*5 Mar 2099/ })).toBeOnTheScreen();
  });

  test('a shutdown cannot end before it starts', async () => {
    await renderCompany({}, 'admin');

    await addShutdown('2099-03-05', '2099-03-04');

    expect(await screen.findByText("The finish can't be before the start")).toBeOnTheScreen();
  });

  test('a supervisor can read shutdowns but not add one', async () => {
    await renderCompany({ shutdown: [buildShutdown()] });

    await openTab('More');
    await pressButton(/^Non-working days/);

    await screen.findByText('Christmas break');
    expect(screen.queryByRole('button', { name: 'Add a shutdown' })).not.toBeOnTheScreen();
  });
});
