import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  pressMenuAction,
  toggleCheckbox,
} from '../../../../dev/testing/interactions';
import {
  buildChecklistItem,
  buildHandover,
  buildJob,
  buildJobStage,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';

const JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const ROOF = buildChecklistItem({ text: 'Roof sheeted' });
const WINDOWS = buildChecklistItem({ text: 'Windows installed' });
const STAGE = buildJobStage({
  jobId: JOB.id,
  name: 'Lock-up',
  plannedStart: '2099-03-02',
  checklist: [ROOF, WINDOWS],
});
const COMPLETE_STAGE = { ...STAGE, state: 'complete' as const, checklist: [{ ...ROOF, done: true }] };

async function openStage(records: RecordSet = {}, role: Role = 'supervisor') {
  const app = await renderApp({ role, records: { job: [JOB], jobStage: [STAGE], ...records } });
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
  await pressButton(/^Lock-up/);
  return app;
}

async function savePlannedFinish(date: string) {
  await pressMenuAction('Change planned dates');
  await pickDate(/^Planned finish/, date);
  await pressButton('Save');
}

describe('checklist', () => {
  test('the first tick starts the stage', async () => {
    await openStage();

    await toggleCheckbox('Roof sheeted');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('a tick is sent with the time of the tap', async () => {
    const { network } = await openStage();

    await toggleCheckbox('Roof sheeted');

    expect(await network.waitForRequestBody(`PUT /stages/${STAGE.id}/checklist/${ROOF.id}`)).toEqual({
      done: true,
      occurredAt: expect.stringMatching(/^\d{4}-.+Z$/),
    });
  });

  test('a tap counts while the previous one is still being stored', async () => {
    await openStage();

    screen.getAllByRole('checkbox').forEach(checkbox => fireEvent.press(checkbox));

    expect(await screen.findByText('Checklist · 2 of 2')).toBeOnTheScreen();
  });

  test('says when a tick could not be stored', async () => {
    const { phone } = await openStage();
    phone.isDiskFull = true;

    await toggleCheckbox('Roof sheeted');

    expect(await screen.findByText(/^That wasn't saved/)).toBeOnTheScreen();
  });

  test('keeps a new item that is being typed when a colleague completes the stage', async () => {
    const { receiveChanges } = await openStage({ jobStage: [{ ...STAGE, checklist: [] }] });
    await pressButton('Add item');
    await fillField('Item', 'Flashings');

    receiveChanges({ jobStage: [{ ...STAGE, checklist: [], state: 'complete' }] });
    await screen.findByText('Go to handover', { includeHiddenElements: true });

    expect(screen.getByLabelText('Item')).toHaveDisplayValue('Flashings');
  });

  test('is read-only for sales', async () => {
    await openStage({}, 'sales');

    expect(screen.getByRole('checkbox', { name: 'Roof sheeted' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Mark stage complete' })).not.toBeOnTheScreen();
  });

  test('is read-only once the stage is complete', async () => {
    await openStage({ jobStage: [COMPLETE_STAGE] });

    expect(screen.getByRole('checkbox', { name: 'Roof sheeted' })).toBeDisabled();
  });
});

describe('completion', () => {
  test('is refused with the names of the unticked items', async () => {
    await openStage({ jobStage: [{ ...STAGE, checklist: [{ ...ROOF, done: true }, WINDOWS] }] });

    await pressButton('Mark stage complete');

    expect(await screen.findByText('Tick 1 more item first')).toBeOnTheScreen();
    expect(screen.getByText('• Windows installed')).toBeOnTheScreen();
  });

  test('of the last stage moves the job to handover without signal', async () => {
    await openStage();
    await toggleCheckbox('Roof sheeted');
    await toggleCheckbox('Windows installed');

    await pressButton('Mark stage complete');
    await pressButton('Back');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Wattlebird/ })).toHaveTextContent(/Handover.*100%/);
  });
});

describe('a complete stage', () => {
  test('leads to the current stage', async () => {
    const fixing = buildJobStage({ jobId: JOB.id, name: 'Fixing', order: 1, checklist: [WINDOWS] });
    await openStage({ jobStage: [COMPLETE_STAGE, fixing] });

    await pressButton('Go to Fixing');

    expect(await screen.findByRole('checkbox', { name: 'Windows installed' })).toBeOnTheScreen();
  });

  test('leads to the handover if no stage is left', async () => {
    await openStage({ jobStage: [COMPLETE_STAGE], handover: [buildHandover({ jobId: JOB.id })] });

    await pressButton('Go to handover');

    expect(await screen.findByRole('button', { name: 'Confirm handover' })).toBeOnTheScreen();
  });
});

test('a photo is filed under the open stage', async () => {
  const frame = buildJobStage({ jobId: JOB.id, name: 'Frame' });
  await openStage({ jobStage: [frame, { ...STAGE, order: 1 }] });

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Stage, Lock-up' })).toBeOnTheScreen();
});

test('a late stage offers to log a delay', async () => {
  await openStage({ jobStage: [{ ...STAGE, plannedStart: '2020-03-02', plannedEnd: '2020-03-13' }] });

  await pressButton('Log a delay');

  expect(await screen.findByRole('heading', { name: 'Log a delay' })).toBeOnTheScreen();
});

test('a delay is logged against the open stage', async () => {
  const frame = buildJobStage({ jobId: JOB.id, name: 'Frame', state: 'in_progress' });
  const lateStage = { ...STAGE, order: 1, plannedStart: '2020-03-02', plannedEnd: '2020-03-13' };
  await openStage({ jobStage: [frame, lateStage] });

  await pressButton('Log a delay');

  expect(await screen.findByRole('button', { name: 'Stage held up, Lock-up' })).toBeOnTheScreen();
});

describe('reopening', () => {
  test('needs a reason', async () => {
    await openStage({ jobStage: [COMPLETE_STAGE] });

    await pressMenuAction('Reopen stage');
    await pressButton('Reopen');

    expect(await screen.findByText('Say why the stage is being reopened')).toBeOnTheScreen();
  });

  test('returns the stage to in progress', async () => {
    await openStage({ jobStage: [COMPLETE_STAGE] });

    await pressMenuAction('Reopen stage');
    await fillField('Reason', 'Failed inspection');
    await pressButton('Reopen');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('is not offered after handover', async () => {
    await openStage({ job: [{ ...JOB, handoverDate: '2020-03-15' }], jobStage: [COMPLETE_STAGE] });

    await pressButton('More options');

    expect(screen.queryByRole('button', { name: 'Reopen stage' })).not.toBeOnTheScreen();
  });
});

describe('planned dates', () => {
  test('refuses a finish before the start', async () => {
    await openStage();

    await savePlannedFinish('2099-03-01');

    expect(await screen.findByText("The finish can't be before the start")).toBeOnTheScreen();
  });

  test('sends only the edited date, with its previous value', async () => {
    const { network } = await openStage();

    await savePlannedFinish('2099-03-13');

    expect(await network.waitForRequestBody(`PATCH /stages/${STAGE.id}`)).toEqual({
      plannedEnd: '2099-03-13',
      expectedValues: { plannedEnd: null },
    });
  });

  test('reopens with the chosen date after a conflict', async () => {
    const { network } = await openStage();
    network.stubRefusal(`PATCH /stages/${STAGE.id}`, 409, 'conflict');
    await savePlannedFinish('2099-03-13');

    await pressButton(/1 change was not sent/);
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Planned finish, Fri 13 Mar 2099' })).toBeOnTheScreen();
  });

  test('a conflict keeps the ticks that were queued behind it', async () => {
    const { network } = await openStage();
    network.setConnected(false);
    network.stubRefusal(`PATCH /stages/${STAGE.id}`, 409, 'conflict');
    await savePlannedFinish('2099-03-13');
    await toggleCheckbox('Roof sheeted');

    network.setConnected(true);

    await screen.findByText('Updated by someone else');
    expect(screen.getByRole('checkbox', { name: 'Roof sheeted' })).toBeChecked();
  });
});
