import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildJob, buildJobStage, buildMember, buildNote } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Note, RecordSet } from '../../../shared/domain/records';
import { groupPhotosByStage, splitIntoRows } from '../domain/photoGroups';

const JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const BASE = buildJobStage({ jobId: JOB.id, name: 'Base', order: 0 });
const FRAME = buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1 });
const AUTHOR = buildMember({ name: 'Niamh Byrne' });

function buildPhotoNote(overrides: Partial<Note>, photoCount = 1) {
  const photoPaths = Array.from({ length: photoCount }, () => `/files/${randomUUID()}`);
  return buildNote({ jobId: JOB.id, authorId: AUTHOR.id, photoPaths, ...overrides });
}

const BASE_NOTE = buildPhotoNote({ stageId: BASE.id, text: 'Slab poured', sharedWithCustomer: true });
const FRAME_NOTE = buildPhotoNote({ stageId: FRAME.id }, 4);

describe('grouping', () => {
  test('lists the latest stage first and general photos last', () => {
    const groups = groupPhotosByStage([buildPhotoNote({}), BASE_NOTE, FRAME_NOTE], [BASE, FRAME], 'General');

    expect(groups.map(group => group.name)).toEqual(['Frame', 'Base', 'General']);
  });

  test('lists the newest photo of a stage first', () => {
    const newerNote = buildPhotoNote({ stageId: BASE.id, createdAt: '2099-01-01T00:00:00.000000Z' });

    const [group] = groupPhotosByStage([BASE_NOTE, newerNote], [BASE], 'General');

    expect(group?.photos.map(photo => photo.note)).toEqual([newerNote, BASE_NOTE]);
  });

  test('splits a group into rows of three', () => {
    const rows = groupPhotosByStage([FRAME_NOTE], [FRAME], 'General').flatMap(splitIntoRows);

    expect(rows.map(row => row.photos.length)).toEqual([3, 1]);
  });
});

describe('staff', () => {
  async function openJob(records: RecordSet = {}) {
    const app = await renderApp({
      role: 'supervisor',
      records: {
        job: [JOB],
        jobStage: [BASE, FRAME],
        member: [AUTHOR],
        note: [BASE_NOTE, FRAME_NOTE],
        ...records,
      },
    });
    await openTab('Jobs');
    return app;
  }

  async function openGallery() {
    await pressButton(/Wattlebird/);
    await pressButton('Photos');
  }

  test('counts all photos and the shared ones', async () => {
    await openJob();

    await openGallery();

    expect(await screen.findByText('5 photos · 1 shared with the customer')).toBeOnTheScreen();
  });

  test('filters by stage', async () => {
    await openJob();
    await openGallery();

    await selectOption('Base');

    expect(screen.getAllByRole('button', { name: / photo, / })).toHaveLength(1);
  });

  test('opens the pressed photo with its caption and author', async () => {
    await openJob();
    await openGallery();

    await pressButton(/^Base photo/);

    expect(await screen.findByLabelText('Photo 5 of 5')).toHaveTextContent(/Slab poured.*Niamh Byrne/);
  });

  test('loads the photos of a closed job', async () => {
    const job = {
      ...JOB,
      status: 'closed' as const,
      handoverDate: '2020-03-15',
      maintenanceEndsOn: '2021-03-15',
    };
    const { network } = await openJob({ job: [job], jobStage: [], note: [] });
    network.stubResponse(`GET /sync/jobs/${JOB.id}`, { body: { jobStage: [BASE], note: [BASE_NOTE] } });

    await openGallery();

    expect(await screen.findByText('Base · 1')).toBeOnTheScreen();
  });

  test('has an empty state', async () => {
    await openJob({ note: [] });

    await openGallery();

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });
});

test('a customer opens the shared photos from Progress, without the camera', async () => {
  await renderApp({
    role: 'customer',
    records: { portalJob: [JOB], portalJobStage: [BASE, FRAME], portalNote: [BASE_NOTE] },
  });
  await openTab('Progress');

  await pressButton('All photos');

  expect(await screen.findByText('Base · 1')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen();
});
