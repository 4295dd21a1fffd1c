import { screen } from '@testing-library/react-native';
import { openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildJob, buildJobStage, buildNote } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const JOB = buildJob({ number: 2, status: 'construction' });
const BASE = buildJobStage({ jobId: JOB.id, name: 'Base', order: 0, state: 'in_progress' });
const FRAME = buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1, plannedEnd: '2099-06-18' });
const BASE_NOTES = [1, 2, 3, 4].map(day =>
  buildNote({ jobId: JOB.id, stageId: BASE.id, text: `Day ${day}`, createdAt: `2020-03-0${day}T00:00:00Z` }),
);

async function openProgress(records: RecordSet = {}) {
  const app = await renderApp({
    role: 'customer',
    records: { portalJob: [JOB], portalJobStage: [BASE, FRAME], ...records },
  });
  await openTab('Progress');
  return app;
}

test('explains the tab before there is a job', async () => {
  await openProgress({ portalJob: [], portalJobStage: [] });

  expect(await screen.findByText('Watch your home go up')).toBeOnTheScreen();
});

test('updates the percentage when a stage is completed', async () => {
  const { receiveChanges } = await openProgress();

  receiveChanges({ portalJobStage: [{ ...BASE, state: 'complete' }, FRAME] });

  expect(await screen.findByText('50% complete')).toBeOnTheScreen();
});

test('shows the expected finish', async () => {
  await openProgress();

  expect(await screen.findByText('Expected finish 18 Jun 2099')).toBeOnTheScreen();
});

test('does not show an expected finish that has passed', async () => {
  await openProgress({ portalJobStage: [{ ...FRAME, plannedEnd: '2020-06-18' }] });

  expect(await screen.findByText('Your builder will confirm the finish date')).toBeOnTheScreen();
});

test('shows a shared note that belongs to no stage', async () => {
  await openProgress({ portalNote: [buildNote({ jobId: JOB.id, text: 'Permit approved' })] });

  expect(await screen.findByText('Permit approved')).toBeOnTheScreen();
});

test("expands a complete stage's notes on request", async () => {
  await openProgress({ portalJobStage: [{ ...BASE, state: 'complete' }], portalNote: BASE_NOTES });

  await pressButton('Read 4 updates');

  expect(await screen.findByText('Day 4')).toBeOnTheScreen();
});

test('previews the photos of the latest complete stage only', async () => {
  await openProgress({
    portalJobStage: [BASE, FRAME].map(stage => ({ ...stage, state: 'complete' })),
    portalNote: [
      buildNote({ jobId: JOB.id, stageId: BASE.id, photoPaths: ['/files/slab', '/files/mesh'] }),
      buildNote({ jobId: JOB.id, stageId: FRAME.id, photoPaths: ['/files/truss'] }),
    ],
  });

  expect(await screen.findAllByRole('button', { name: /^Photo \d/ })).toHaveLength(1);
});

test("shows a stage's earlier notes on request", async () => {
  await openProgress({ portalNote: BASE_NOTES });

  await pressButton('Show earlier updates');

  expect(await screen.findByText('Day 1')).toBeOnTheScreen();
});

test('keeps a photo open when its stage is completed', async () => {
  const note = buildNote({ jobId: JOB.id, stageId: BASE.id, photoPaths: ['/files/slab'] });
  const { receiveChanges } = await openProgress({ portalNote: [note] });
  await pressButton('Photo 1 of 1');

  receiveChanges({ portalJobStage: [{ ...BASE, state: 'complete' }, FRAME] });
  await screen.findByText('50% complete', { includeHiddenElements: true });

  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test("switches to another of the customer's jobs", async () => {
  const olderJob = buildJob({
    number: 1,
    address: '5 Bellbird Avenue, Cranbourne',
    handoverDate: '2020-03-15',
  });
  await openProgress({ portalJob: [JOB, olderJob] });

  await selectOption('5 Bellbird Avenue');

  expect(await screen.findByText('Handed over 15 Mar 2020')).toBeOnTheScreen();
});
