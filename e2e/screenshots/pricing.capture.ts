import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

for (const role of ['admin', 'sales', 'supervisor']) {
  test(`house templates and the price list as ${role}`, async ({ openApp }) => {
    const canEdit = role !== 'supervisor';
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('More');
    await app.pressButton(/^Price list/);
    await captureScreen(app, `pricing-list-${role}`);

    if (canEdit) {
      await app.fillField('Search by name or code', 'retaining');
      await app.pressButton(/retaining wall/);
      await captureScreen(app, `pricing-list-item-${role}`);
      await app.pressButton('Back');
    }

    await app.pressButton('Back');
    await app.pressButton(/^House templates/);
    await captureScreen(app, `pricing-templates-${role}`);

    await app.pressButton(/Acacia 24/);
    await app.getByRole('radio', /^Base house/).waitFor();
    await captureScreen(app, `pricing-template-${role}`);

    if (canEdit) {
      await app.pressMenuAction('Save as a new template');
      await captureScreen(app, `pricing-template-copy-${role}`);
    }
  });
}
