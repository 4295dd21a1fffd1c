import { screen } from '@testing-library/react-native';
import { fillField, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildDefect, buildMaintenanceRequest } from '../../../../dev/testing/recordBuilders';
import { JOB, openHandover, SIGNED_RECORDS } from './openHandover';

const DEFECT = buildDefect({ jobId: JOB.id, description: 'Paint run on skirting', area: 'Bedroom 2' });

async function openDefect() {
  const app = await openHandover({ defect: [DEFECT] });
  await pressButton(/Paint run on skirting/);
  return app;
}

test('requires a description', async () => {
  await openHandover();

  await pressButton('Add defect');
  await pressButton('Save');

  expect(await screen.findByText('Describe the defect')).toBeOnTheScreen();
});

test('sends a new defect with its area and photo', async () => {
  const { network } = await openHandover();
  network.stubResponse('POST /files', { body: {} });

  await pressButton('Add defect');
  await fillField('Description', 'Door catches');
  await selectOption('Laundry');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  await screen.findByLabelText('Photo 1 of 1');
  await pressButton('Save');

  expect(await network.waitForRequestBody('POST /defects')).toEqual({
    id: expect.any(String),
    jobId: JOB.id,
    description: 'Door catches',
    area: 'Laundry',
    photoPaths: [expect.stringMatching(/^\/files\//)],
  });
});

test('starts another defect in the same area', async () => {
  await openHandover();
  await pressButton('Add defect');
  await fillField('Description', 'Door catches');
  await selectOption('Laundry');

  await pressButton('Save and add another');
  await screen.findByText('Defect added');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Area')).toHaveDisplayValue('Laundry');
});

test('closes on Save after a refused attempt to add another', async () => {
  await openHandover();
  await pressButton('Add defect');
  await pressButton('Save and add another');
  await fillField('Description', 'Door catches');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Door catches/ })).toBeOnTheScreen();
});

test('reopens a refused defect with its description', async () => {
  const { network } = await openHandover();
  network.stubRefusal('POST /defects', 403, 'forbidden');
  await pressButton('Add defect');
  await fillField('Description', 'Door catches');
  await pressButton('Save');

  await pressButton(/1 change was not sent/);
  await pressButton('Try again');

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Door catches');
});

test('sends only the edited field, with its previous value', async () => {
  const { network } = await openDefect();

  await pressButton('Edit');
  await fillField('Area', 'Bedroom 3');
  await pressButton('Save');

  expect(await network.waitForRequestBody(`PATCH /defects/${DEFECT.id}`)).toEqual({
    area: 'Bedroom 3',
    expectedValues: { area: 'Bedroom 2' },
  });
});

test('marks a defect fixed without signal', async () => {
  await openDefect();

  await pressButton('Mark fixed');

  expect(await screen.findByText('Bedroom 2 · Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText('Fixed')).toBeOnTheScreen();
});

test('deletes a defect after confirmation', async () => {
  await openDefect();

  await pressButton('Delete');
  await screen.findByText('Delete this defect?');
  await pressButton('Delete');

  expect(await screen.findByText(/No defects recorded/)).toBeOnTheScreen();
});

test('shows the customer a defect without actions', async () => {
  await openHandover({ defect: [DEFECT] }, 'customer');

  await pressButton(/Paint run on skirting/);

  await screen.findByRole('heading', { name: 'Defect' });
  expect(screen.queryByRole('button', { name: /Mark fixed|Edit|Delete/ })).not.toBeOnTheScreen();
});

test('opens the request that a defect became', async () => {
  const request = buildMaintenanceRequest({ jobId: JOB.id, title: 'Repaint skirting' });
  await openHandover({
    ...SIGNED_RECORDS,
    defect: [{ ...DEFECT, requestId: request.id }],
    maintenanceRequest: [request],
  });

  await pressButton(/Now a request/);

  expect(await screen.findByRole('heading', { name: 'Repaint skirting' })).toBeOnTheScreen();
});
