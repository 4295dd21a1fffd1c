import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('company settings for an admin', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Company settings/);
  await captureScreen(app, 'company-settings');

  for (const [rowName, sectionName] of [
    [/^Business details/, 'details'],
    [/^Quote defaults/, 'quotes'],
    [/^Job defaults/, 'jobs'],
    [/^Handover checklist/, 'checklist'],
  ] as const) {
    await app.pressButton(rowName);
    await captureScreen(app, `company-settings-${sectionName}`);
    await app.pressButton('Back');
  }

  await app.setOffline(true);
  await app.pressButton(/^Tax and region/);
  await app.fillField('GST or tax rate', '110');
  await app.pressButton('Save');
  await captureScreen(app, 'company-settings-error', app.getField('GST or tax rate'));
});

for (const role of ['sales', 'supervisor']) {
  test(`read-only company screens as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('More');
    await app.pressButton(/^Company settings/);
    await captureScreen(app, `company-settings-${role}`);

    await app.pressButton(role === 'sales' ? /^Quote defaults/ : /^Handover checklist/);
    await captureScreen(app, `company-settings-section-${role}`);

    await app.pressButton('Back');
    await app.pressButton('Back');
    for (const [rowName, screenName] of [
      [/^Staff/, 'staff-list'],
      [/^Stage template/, 'stageTemplates-list'],
    ] as const) {
      await app.pressButton(rowName);
      await captureScreen(app, `${screenName}-${role}`);
      await app.pressButton('Back');
    }

    await app.pressButton(/^Colour catalogue/);
    await captureScreen(app, `catalogue-list-${role}`);

    await app.pressButton(/^Bricks/);
    await captureScreen(app, `catalogue-category-${role}`);
  });
}
