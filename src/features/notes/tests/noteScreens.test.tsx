import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { fillField, openTab, pressButton, toggleSwitch } from '../../../../dev/testing/interactions';
import { buildJob, buildJobStage, buildMember, buildNote } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { Note, Role } from '../../../shared/domain/records';

const JOB = buildJob({ address: '14 Wattlebird Rise, Clyde North' });
const STAGE = buildJobStage({ jobId: JOB.id, name: 'Base' });
const COLLEAGUE = buildMember({ name: 'Niamh Byrne' });
const OWN_NOTE = buildNote({ jobId: JOB.id, text: 'Gate is locked' });
const COLLEAGUE_NOTE = { ...OWN_NOTE, authorId: COLLEAGUE.id };

async function navigateToJob() {
  await openTab('Jobs');
  await pressButton(/Wattlebird/);
}

async function openJob(notes: Note[] = [], role: Role = 'supervisor') {
  const app = await renderApp({
    role,
    records: { job: [JOB], jobStage: [STAGE], member: [COLLEAGUE], note: notes },
  });
  await navigateToJob();
  return app;
}

async function writeNote(text: string) {
  await pressButton('Write note');
  await fillField('Note', text);
}

async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Photo 1 of 1' });
}

describe('new note', () => {
  test('is filed under the current stage, and is not shared by default', async () => {
    const { network } = await openJob();

    await writeNote('Slab is down');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /notes')).toMatchObject({
      text: 'Slab is down',
      stageId: STAGE.id,
      sharedWithCustomer: false,
    });
  });

  test('can be shared with the customer', async () => {
    const { network } = await openJob();

    await writeNote('Slab is down');
    await toggleSwitch('Share with customer');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /notes')).toMatchObject({ sharedWithCustomer: true });
  });

  test('needs text or a photo', async () => {
    await openJob();

    await writeNote('  ');
    await pressButton('Save');

    expect(await screen.findByText('Write a note or add a photo')).toBeOnTheScreen();
  });

  test('stops asking for content once a photo is added', async () => {
    await openJob();
    await pressButton('Add note');
    await pressButton('Save');

    await takePhoto();

    await waitFor(() => expect(screen.queryByText('Write a note or add a photo')).not.toBeOnTheScreen());
  });

  test('cannot be saved while picked photos are loading', async () => {
    const { phone } = await openJob();
    phone.services.photoPicker.choosePhotos = () => new Promise(() => {});
    await writeNote('Slab is down');

    await pressButton('Add photo');
    await pressButton(/^Choose from/);

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('can be saved after the photo picker fails', async () => {
    const { phone, network } = await openJob();
    phone.services.photoPicker.choosePhotos = () => Promise.reject(new Error('the picker failed'));
    await writeNote('Slab is down');
    await pressButton('Add photo');
    await pressButton(/^Choose from/);

    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /notes')).toMatchObject({ text: 'Slab is down' });
  });

  test('restores a photo after a restart', async () => {
    const { phone } = await openJob();
    await pressButton('Add note');
    await takePhoto();

    restartApp(phone);
    await navigateToJob();
    await pressButton('Add note');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('starts its stage', async () => {
    await openJob();

    await writeNote('Slab is down');
    await pressButton('Save');

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });

  test('with only a photo waits to send without signal', async () => {
    await openJob();

    await pressButton('Add note');
    await takePhoto();
    await pressButton('Save');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('reopens with its text and photo after a refusal', async () => {
    const { network } = await openJob();
    network.stubResponse('POST /files', { status: 201, body: {} });
    network.stubRefusal('POST /notes', 422, 'invalid_input');
    await writeNote('Slab is down');
    await takePhoto();
    await pressButton('Save');

    await pressButton(/1 change was not sent/);
    await pressButton('Try again');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Slab is down');
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('restores typed text after a restart', async () => {
    const { phone } = await openJob();
    await writeNote('Slab is down');

    restartApp(phone);
    await navigateToJob();
    await pressButton('Finish note');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Slab is down');
  });
});

describe('location', () => {
  test('is saved when permitted', async () => {
    const { network } = await openJob();

    await writeNote('Slab is down');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /notes')).toMatchObject({ lat: -38.1, lng: 145.34 });
  });

  test('is omitted when denied', async () => {
    const { network, phone } = await openJob();
    phone.grantedPermissions.location = false;

    await writeNote('Slab is down');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /notes')).not.toHaveProperty('lat');
  });

  test('is not requested again after a denial', async () => {
    const { phone } = await openJob();
    phone.grantedPermissions.location = false;
    await writeNote('Slab is down');
    await pressButton('Save');

    await writeNote('Frame is delivered');

    expect(phone.permissionRequests).toEqual(['location']);
  });

  test('does not delay a note while there is no fix', async () => {
    const { network, phone } = await openJob();
    phone.services.locationProvider.getCoordinates = () => new Promise(() => {});

    await writeNote('Slab is down');
    await pressButton('Save');

    expect(await network.waitForRequestBody('POST /notes')).not.toHaveProperty('lat');
  });
});

describe('saved note', () => {
  test("sales can share a colleague's note", async () => {
    await openJob([COLLEAGUE_NOTE], 'sales');

    await pressButton('Note options');
    await pressButton('Share with customer');

    expect(await screen.findByText('Shared with customer')).toBeOnTheScreen();
  });

  test('can be unshared', async () => {
    const { network } = await openJob([{ ...OWN_NOTE, sharedWithCustomer: true }]);

    await pressButton('Note options');
    await pressButton('Stop sharing');

    expect(await network.waitForRequestBody(`PATCH /notes/${OWN_NOTE.id}`)).toEqual({
      sharedWithCustomer: false,
    });
  });

  test("a supervisor cannot edit or delete a colleague's note", async () => {
    await openJob([COLLEAGUE_NOTE]);

    await pressButton('Note options');

    expect(screen.queryByRole('button', { name: /Edit note|Delete note/ })).not.toBeOnTheScreen();
  });

  test('sends edited text with its previous value', async () => {
    const { network } = await openJob([OWN_NOTE]);
    await pressButton('Note options');
    await pressButton('Edit note');

    await fillField('Note', 'Gate is open');
    await pressButton('Save');

    expect(await network.waitForRequestBody(`PATCH /notes/${OWN_NOTE.id}`)).toEqual({
      text: 'Gate is open',
      expectedValues: { text: 'Gate is locked' },
    });
  });

  test("an admin deletes a colleague's note after confirmation", async () => {
    await openJob([COLLEAGUE_NOTE], 'admin');

    await pressButton('Note options');
    await pressButton('Delete note');
    await pressButton('Delete');

    await waitFor(() =>
      expect(screen.queryByText('Gate is locked', { includeHiddenElements: true })).toBeNull(),
    );
  });
});

test('shares a photo from the viewer', async () => {
  const { phone } = await openJob();
  await writeNote('Slab is down');
  await takePhoto();
  await pressButton('Photo 1 of 1');

  await pressButton('Share photo');

  await waitFor(() =>
    expect(phone.sharedFiles).toMatchObject([{ fileName: 'photo-1.jpg', mimeType: 'image/jpeg' }]),
  );
});

test("opens a note's location in the maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await openJob([{ ...OWN_NOTE, lat: -38.1, lng: 145.34 }]);

  await pressButton('Note options');
  await pressButton('Show on the map');

  expect(openUrl).toHaveBeenCalledWith('maps:?q=-38.1%2C145.34');
});
