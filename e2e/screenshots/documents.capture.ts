import { expect } from '@playwright/test';
import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function chooseImage(app: AppPage, name: string): Promise<void> {
  const [chooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.pressButton('Choose a file'),
  ]);
  await chooser.setFiles({ name, mimeType: 'image/png', buffer: await app.page.screenshot() });
}

async function openJobDocuments(app: AppPage, role: string, customerName: RegExp): Promise<void> {
  await app.signInToDemo(role);
  await app.openTab('Jobs');
  await app.pressButton(customerName);
  await app.pressButton('Documents');
}

async function captureViewer(app: AppPage, name: string): Promise<void> {
  await expect(app.getByRole('button', 'Send or print')).toBeVisible();
  await captureScreen(app, name);
  await app.pressButton('Back');
}

test('documents of a supervisor', async ({ openApp }) => {
  const app = await openApp();
  await openJobDocuments(app, 'supervisor', /Priya Nair/);
  await expect(app.getByRole('button', /^Floor plan.*On this phone/)).toBeVisible({ timeout: 30_000 });
  await captureScreen(app, 'documents-list');

  await app.pressButton('Options for Floor plan');
  await captureScreen(app, 'documents-menu');
  await app.pressButton('Revisions');
  await captureScreen(app, 'documents-revisions');
  await app.pressButton(/^Revision 1/);
  await captureViewer(app, 'documents-superseded');
  await app.pressButton('Add new revision');
  await captureScreen(app, 'documents-revision-form');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.setOffline(true);
  await app.pressButton(/^Floor plan/);
  await captureViewer(app, 'documents-viewer');

  await app.pressButton('Add document');
  await app.pressButton('Save');
  await captureScreen(app, 'documents-form-error');
  await chooseImage(app, 'Electrical_plan.png');
  await captureScreen(app, 'documents-form');
  await app.pressButton('Save');
  await captureScreen(app, 'documents-pending');

  await app.pressButton(/^Electrical plan/);
  await captureViewer(app, 'documents-image');

  await app.pressButton('Options for Floor plan');
  await app.pressButton('Rename or move');
  await captureScreen(app, 'documents-edit');
  await app.pressButton('Back');
  await app.pressButton('Options for Floor plan');
  await app.pressButton('Delete document');
  await captureScreen(app, 'documents-delete');
});

test('document of another job without signal', async ({ openApp }) => {
  const app = await openApp();
  await openJobDocuments(app, 'admin', /Fatima Al-Sayed/);
  await app.setOffline(true);
  await app.pressButton(/^Floor plan/);
  await expect(app.getByText('Not on this phone yet')).toBeVisible();
  await captureScreen(app, 'documents-offline');
});

test('document that a colleague deletes', async ({ openApp }) => {
  const [app, colleagueApp] = await Promise.all([openApp(), openApp()]);
  await openJobDocuments(colleagueApp, 'admin', /Priya Nair/);
  await colleagueApp.pressButton('Add document');
  await chooseImage(colleagueApp, 'Fence_sketch.png');
  await colleagueApp.getByText('Fence_sketch.png').waitFor();
  await colleagueApp.pressButton('Save');
  await openJobDocuments(app, 'supervisor', /Priya Nair/);
  await app.pressButton(/^Fence sketch/);

  await colleagueApp.pressButton('Options for Fence sketch');
  await colleagueApp.pressButton('Delete document');
  await colleagueApp.pressButton('Delete');
  await app.getByRole('button', 'Go back').waitFor();
  await captureScreen(app, 'documents-deleted');
});

test('documents of a customer', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('daniel.osei@example.com');
  await captureScreen(app, 'documents-home', app.getByRole('button', /^Documents/));
  await app.pressButton(/^Documents/);
  await expect(app.getByRole('button', /^Colour schedule.*On this phone/)).toBeVisible();
  await captureScreen(app, 'documents-customer');
  await app.pressButton(/^Floor plan/);
  await captureViewer(app, 'documents-customer-viewer');
  await app.pressButton(/^Handover certificate/);
  await captureViewer(app, 'documents-certificate');
});
