import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('editing the stage template', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Stage template/);
  await captureScreen(app, 'stageTemplates-list');

  await app.pressButton('Reorder');
  await captureScreen(app, 'stageTemplates-reorder');

  await app.pressButton('Close');
  await app.pressButton(/^2 Base/);
  await app.pressButton('Edit stage');
  await app.pressButton('Add item');
  await app.page.keyboard.type('Slab surveyed');
  await app.pressButton('More options, Slab surveyed');
  await app.pressButton('Move Slab surveyed up');
  await captureScreen(app, 'stageTemplates-form');

  await app.setOffline(true);
  await app.pressButton('Save');
  await app.pressButton(/^2 Base/);
  await app.pressButton('Delete stage');
  await captureScreen(app, 'stageTemplates-in-use');

  await app.pressButton('Archive stage');
  // The archived stage is past the rows that the list has rendered.
  await app.getByRole('button', /^2 Frame/).hover();
  await app.page.mouse.wheel(0, 2000);
  await app.pressButton(/^Base/);
  await captureScreen(app, 'stageTemplates-menu');

  await app.pressButton('Close');
  await captureScreen(app, 'stageTemplates-archived', app.getByRole('button', /^Base/));
});
