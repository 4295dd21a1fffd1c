import type { Route } from '@playwright/test';
import { ApiProcess } from '../dev/testing/ApiProcess';
import {
  createCompany,
  fetchStaffRecords,
  generateEmail,
  TEST_PASSWORD,
} from '../dev/testing/arrangeCompany';
import { createLead } from '../dev/testing/arrangeJob';
import { createCompanyWithJob } from '../dev/testing/createCompanyWithJob';
import { buildRequest } from '../src/shared/api';
import type { AppPage } from './support/AppPage';
import { test as base, expect } from './support/fixtures';

// Covers the engine's longest backoff, and then a long queue.
const DRAIN_TIMEOUT_MS = 120_000;

const test = base.extend<{
  apiProcess: ApiProcess;
}>({
  apiProcess: async ({ server }, provide) => {
    const apiProcess = new ApiProcess(server);
    await apiProcess.startProcess();
    await provide(apiProcess);
    await apiProcess.killProcess();
  },
});

async function openStage(app: AppPage): Promise<void> {
  await app.openTab('Jobs');
  await app.pressButton(/14 Wattlebird Rise/);
  await app.pressButton(/^Frame/);
}

async function tickItems(app: AppPage, itemNumbers: number[]): Promise<void> {
  for (const itemNumber of itemNumbers) {
    await app.getByText(`Item ${itemNumber}`).click();
  }
}

async function addPhotoNotes(app: AppPage, texts: string[]): Promise<void> {
  for (const text of texts) {
    await app.pressButton('Add note');
    await app.fillField('Note', text);
    await app.addPhoto();
    await app.getByRole('button', 'Photo 1 of 1').waitFor();
    await app.pressButton('Save');
  }
}

async function expectPendingCount(app: AppPage, count: number): Promise<void> {
  await expect(app.getByRole('status', /waiting to send$/)).toHaveText(String(count));
}

/** Opens "Your changes", runs `reconnect`, and returns once nothing is waiting or in "Not sent". */
async function drainQueue(app: AppPage, reconnect = () => app.setOffline(false)): Promise<void> {
  await app.pressButton(/You're offline/);
  await reconnect();
  await expect(app.getByText('Everything is sent')).toBeVisible({ timeout: DRAIN_TIMEOUT_MS });
  await app.pressButton('Back');
}

function listNumbers(count: number): number[] {
  return Array.from({ length: count }, (_item, index) => index + 1);
}

test('sends a lead, its quote and the send that were all made offline', async ({ server, signInAs }) => {
  const { sales } = await createCompany(server);
  const customerEmail = generateEmail('customer');
  const app = await signInAs(sales);
  await app.setOffline(true);

  await app.pressButton('Add your first lead');
  await app.fillField('Name', 'Sofia Russo');
  await app.fillField('E-mail', customerEmail);
  await app.pressButton('Save');
  await app.pressButton('Create a quote');
  await app.pressButton('Add item');
  await app.fillField('Description', 'Banksia 28');
  await app.fillField('Unit price', '412,500');
  await app.pressButton('Save item');
  await app.pressButton('Send to customer');
  await app.pressButton('Send quote');
  await expectPendingCount(app, 3);
  await drainQueue(app);

  expect(await fetchStaffRecords(sales)).toMatchObject({
    lead: [{ name: 'Sofia Russo', status: 'quoted' }],
    quote: [{ status: 'sent', total: '412500.00', snapshot: { customerEmail } }],
  });
});

test('keeps 50 ticks and 20 photo notes through a restart', async ({ server, signInAs }) => {
  test.slow();
  const { supervisor } = await createCompanyWithJob(server, 50);
  const noteTexts = listNumbers(20).map(number => `Wall ${number} is braced`);
  const app = await signInAs(supervisor);
  // An offline page cannot reload its own code, so only the API is cut off.
  await app.page.route(`${server.apiUrl}/**`, route => route.abort());
  await openStage(app);
  await tickItems(app, listNumbers(50));
  await addPhotoNotes(app, noteTexts);
  await expectPendingCount(app, 70);

  await app.page.reload();
  await openStage(app);
  await expect(app.getByText('Checklist · 50 of 50')).toBeVisible();
  await expectPendingCount(app, 70);
  await drainQueue(app, () => app.page.unrouteAll());

  const { jobStage, note } = await fetchStaffRecords(supervisor);
  expect(jobStage[0]?.checklist.filter(item => item.done)).toHaveLength(50);
  expect(note.map(({ text }) => text).sort()).toEqual(noteTexts.sort());
  expect(new Set(note.flatMap(({ photoPaths }) => photoPaths)).size).toBe(20);
});

test('merges the ticks of two people on different items', async ({ server, signInAs }) => {
  const { admin, supervisor } = await createCompanyWithJob(server, 3);
  const apps = await Promise.all([signInAs(admin), signInAs(supervisor)]);
  for (const [index, app] of apps.entries()) {
    await app.setOffline(true);
    await openStage(app);
    await tickItems(app, [index + 1]);
    await expectPendingCount(app, 1);
  }

  await Promise.all(apps.map(app => drainQueue(app)));

  for (const app of apps) {
    await expect(app.getByText('Checklist · 2 of 3')).toBeVisible();
  }
});

test("keeps the server's copy and the typed text after a same-field conflict", async ({
  server,
  signInAs,
}) => {
  const { admin, sales } = await createCompany(server);
  const lead = await createLead(sales, { name: 'Sofia Russo', phone: '0412 345 678' });
  const app = await signInAs(sales);
  await app.setOffline(true);
  await app.pressButton(/Sofia Russo/);
  await app.pressMenuAction('Edit lead');
  await app.fillField('Notes', 'Wants a double garage');
  await app.pressButton('Save');
  await expectPendingCount(app, 1);
  await admin.api.sendRequest(
    buildRequest('patch', '/leads/{lead_id}', {
      path: { lead_id: lead.id },
      body: { notes: 'Wants a carport' },
    }),
  );

  await app.setOffline(false);

  await expect(app.getByText('Updated by someone else')).toBeVisible();
  await expect(app.getByText('Wants a carport')).toBeVisible();
  await app.pressButton(/1 change was not sent/);
  await expect(app.getByText('Wants a double garage')).toBeVisible();
});

test('applies each change once when the server is killed mid-drain', async ({
  server,
  apiProcess,
  signInAs,
}) => {
  const { supervisor } = await createCompanyWithJob(server, 2);
  const app = await signInAs(supervisor, apiProcess.apiUrl);
  await app.setOffline(true);
  await openStage(app);
  await tickItems(app, [1, 2]);
  await addPhotoNotes(app, ['Roof trusses are up', 'Walls are plumb']);
  await expectPendingCount(app, 4);
  // The process dies after committing the first note, and before the app has the response.
  const noteRoute = new Promise<Route>(resolve =>
    app.page.route(`${apiProcess.apiUrl}/notes`, resolve, { times: 1 }),
  );
  await app.setOffline(false);
  const route = await noteRoute;
  expect((await route.fetch()).status()).toBe(201);
  await apiProcess.killProcess();
  await route.abort();
  await expectPendingCount(app, 2);

  await drainQueue(app, () => apiProcess.startProcess());

  const { jobStage, note } = await fetchStaffRecords(supervisor);
  expect(jobStage[0]?.checklist.map(item => item.done)).toEqual([true, true]);
  expect(note.map(({ text, photoPaths }) => [text, photoPaths.length]).sort()).toEqual([
    ['Roof trusses are up', 1],
    ['Walls are plumb', 1],
  ]);
});

test("removes an unshared note from the customer's phone", async ({ server, signInAs }) => {
  const { supervisor, customer, job, stage } = await createCompanyWithJob(server, 1);
  const body = { jobId: job.id, stageId: stage.id, text: 'Walls are plumb', sharedWithCustomer: true };
  await supervisor.api.sendRequest(buildRequest('post', '/notes', { body }));
  const [supervisorApp, customerApp] = await Promise.all([signInAs(supervisor), signInAs(customer)]);
  await customerApp.openTab('Progress');
  await expect(customerApp.getByText('Walls are plumb')).toBeVisible();

  await supervisorApp.setOffline(true);
  await openStage(supervisorApp);
  await supervisorApp.pressButton('Note options');
  await supervisorApp.pressButton('Stop sharing');
  await expectPendingCount(supervisorApp, 1);
  await drainQueue(supervisorApp);

  await expect(customerApp.getByText('Walls are plumb')).toBeHidden();
});

test('signals a change on one server process to a socket on another', async ({
  server,
  apiProcess,
  openApp,
}) => {
  const { admin, sales } = await createCompany(server);
  const app = await openApp(apiProcess.apiUrl);
  const frames: unknown[] = [];
  app.page.on('websocket', socket => {
    if (socket.url().endsWith('/live')) {
      socket.on('framereceived', ({ payload }) => frames.push(JSON.parse(String(payload))));
    }
  });
  await app.signIn(sales.email, TEST_PASSWORD);
  // The server signals once on every connect.
  await expect.poll(() => frames.splice(0)).not.toEqual([]);

  await createLead(admin, { name: 'Sofia Russo', phone: '0412 345 678' });

  await expect.poll(() => frames).toContainEqual({ type: 'records_changed' });
  await expect(app.getByRole('button', /Sofia Russo/)).toBeVisible();
});
