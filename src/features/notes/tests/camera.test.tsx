import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../dev/testing/interactions';
import { buildJob, buildJobStage } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';

const JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const BASE = buildJobStage({ jobId: JOB.id, name: 'Base', state: 'complete' });
const FRAME = buildJobStage({ jobId: JOB.id, name: 'Frame', order: 1 });

async function navigateToJob() {
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
}

async function openJob() {
  const app = await renderApp({ role: 'supervisor', records: { job: [JOB], jobStage: [BASE, FRAME] } });
  await navigateToJob();
  return app;
}

async function takePhotoAndRestart() {
  const { phone } = await openJob();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
  restartApp(phone);
  await navigateToJob();
}

test('files a photo under the current stage, unshared', async () => {
  const { network } = await openJob();
  network.stubResponse('POST /files', { status: 201, body: {} });

  await pressButton('Take photo');
  await pressButton('Save');

  expect(await network.waitForRequestBody('POST /notes')).toMatchObject({
    stageId: FRAME.id,
    photoPaths: [expect.stringMatching(/^\/files\//)],
    sharedWithCustomer: false,
  });
});

test('takes another photo in one tap', async () => {
  await openJob();
  await pressButton('Take photo');

  await pressButton('Take another');

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('stays on the job when the camera is cancelled', async () => {
  const { phone } = await openJob();
  phone.services.photoPicker.takePhoto = async () => ({ status: 'cancelled' });

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Write note', disabled: false })).toBeOnTheScreen();
});

test('reports an unsaved photo after a restart', async () => {
  await takePhotoAndRestart();

  expect(await screen.findByText("1 photo isn't saved to this job yet.")).toBeOnTheScreen();
});

test('adds a new photo to the unsaved one', async () => {
  await takePhotoAndRestart();

  await pressButton('Take photo');

  expect(await screen.findByRole('button', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('deletes the draft once the note is saved', async () => {
  await openJob();
  await pressButton('Take photo');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Write note' })).toBeOnTheScreen();
});

test('asks before discarding a photo', async () => {
  await openJob();
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
