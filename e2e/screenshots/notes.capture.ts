import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('note without signal', async ({ openApp }) => {
  const app = await openApp();
  await app.page.context().grantPermissions(['geolocation']);
  await app.page.context().setGeolocation({ latitude: -38.1, longitude: 145.34 });
  await app.signInToDemo('supervisor');
  await app.openTab('Jobs');
  await app.pressButton(/Priya Nair/);
  await app.pressButton(/^Lock-up/);
  await app.pressButton('Add note');
  await captureScreen(app, 'notes-form');

  await app.setOffline(true);
  await app.pressButton('Save');
  await captureScreen(app, 'notes-form-error');

  await app.fillField('Note', 'Front door is hung. Garage door arrives on Thursday.');
  await app.addPhoto();
  await app.getByRole('switch', 'Share with customer').click();
  await captureScreen(app, 'notes-form-filled');

  await app.pressButton('Save');
  await captureScreen(app, 'notes-pending', app.getByText('Waiting to send'));

  await app.getByRole('button', 'Note options').first().click();
  await captureScreen(app, 'notes-menu');

  await app.pressButton('Edit note');
  await captureScreen(app, 'notes-edit');

  await app.pressButton('Back');
  await app.getByRole('button', 'Note options').first().click();
  await app.pressButton('Delete note');
  await captureScreen(app, 'notes-delete');
});
