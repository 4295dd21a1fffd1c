import { fetchStaffRecords, generateEmail, redeemInvite, type TestUser } from '../dev/testing/arrangeCompany';
import { addDocument, BLANK_PDF } from '../dev/testing/arrangeDocument';
import { type CompanyWithJob, createCompanyWithJob } from '../dev/testing/createCompanyWithJob';
import type { TestServer } from '../dev/testing/startTestServer';
import { buildRequest } from '../src/shared/api';
import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

// The job is planned for August next year: always in the future, and with no public holiday in Victoria.
const YEAR = new Date().getUTCFullYear() + 1;
const FIRST_MONDAY = 1 + ((8 - new Date(`${YEAR}-08-01`).getUTCDay()) % 7);
const START_DATE = `${YEAR}-08-0${FIRST_MONDAY}`;
// Its one stage takes 10 working days, to the second Friday. Two days of rain move that to the Tuesday.
const ORIGINAL_FINISH = `${FIRST_MONDAY + 11} Aug ${YEAR}`;
const DELAYED_FINISH = `${FIRST_MONDAY + 15} Aug ${YEAR}`;

const DELAY_NOTE = 'Too wet to stand the frame';
const MESSAGE = 'The carpenters are back once it dries out.';
const DOWNLOADED_PLAN = /^Floor plan.*On this phone/;

async function addJointOwner(server: TestServer, { sales, job }: CompanyWithJob): Promise<TestUser> {
  const body = { name: 'Chidi Okafor', email: generateEmail('customer') };
  await sales.api.sendRequest(
    buildRequest('post', '/leads/{lead_id}/owners', { path: { lead_id: job.leadId }, body }),
  );
  return redeemInvite(server, body.email);
}

function addSharedPlan({ admin, job }: CompanyWithJob): Promise<void> {
  return addDocument(admin, {
    jobId: job.id,
    title: 'Floor plan',
    category: 'plans',
    sharedWithCustomer: true,
  });
}

async function openJob(app: AppPage): Promise<void> {
  await app.openTab('Jobs');
  await app.pressButton(/14 Wattlebird Rise/);
}

async function waitForPlanDownload(app: AppPage): Promise<void> {
  await app.pressButton(/^Documents/);
  await app.getByRole('button', DOWNLOADED_PLAN).waitFor();
}

/** Counts the documents in the preview's file store. */
function countStoredDocuments(app: AppPage): Promise<number> {
  return app.page.evaluate(async () => {
    const requests = await (await caches.open('files')).keys();
    return requests.filter(request => request.url.includes('/documents/')).length;
  });
}

test('rain logged without signal reaches both owners, with the new finish and a message', async ({
  server,
  signInAs,
}) => {
  test.slow();
  const company = await createCompanyWithJob(server, 1);
  const jointOwner = await addJointOwner(server, company);
  await addSharedPlan(company);
  const [supervisor, ...owners] = await Promise.all([
    signInAs(company.supervisor),
    signInAs(company.customer),
    signInAs(jointOwner),
  ]);

  await test.step('the supervisor plans the job', async () => {
    await openJob(supervisor);
    await supervisor.pressButton(/^Plan this job/);
    await supervisor.pickDate(/^Start on site/, START_DATE);
    await supervisor.pressButton('Plan every stage');

    await expect(supervisor.getByText('On track')).toBeVisible();
    for (const owner of owners) {
      await expect(owner.getByText(ORIGINAL_FINISH)).toBeVisible();
    }
  });

  await test.step('the supervisor opens the plans offline', async () => {
    await waitForPlanDownload(supervisor);
    await supervisor.setOffline(true);
    await supervisor.pressButton(DOWNLOADED_PLAN);

    expect(await supervisor.readOpenPdf()).toBe(BLANK_PDF);
    await supervisor.pressButton('Back');
    await supervisor.pressButton('Back');
  });

  await test.step('the supervisor logs two days of rain offline', async () => {
    await supervisor.pressButton('Schedule');
    await supervisor.pressButton('Log a delay');
    await supervisor.fillField('Working days lost', '2');
    await supervisor.getByRole('switch', 'Tell the customer').click();
    await supervisor.fillField('Note', DELAY_NOTE);
    await supervisor.pressButton('Save');

    await expect(supervisor.getByText('2 days late')).toBeVisible();
    await expect(supervisor.getByText(ORIGINAL_FINISH)).toBeVisible();
    await expect(supervisor.getByText(DELAYED_FINISH)).toBeVisible();
    await supervisor.pressButton('Back');
  });

  await test.step('the supervisor writes a message offline', async () => {
    await supervisor.pressButton('Messages');
    await supervisor.fillField('Message', MESSAGE);
    await supervisor.pressButton('Send message');

    await expect(supervisor.getByText('Waiting to send')).toBeVisible();
    expect(await fetchStaffRecords(company.admin)).toMatchObject({ delay: [], message: [] });
  });

  await test.step('back in signal, both owners see the new finish, its reason and the message', async () => {
    await supervisor.setOffline(false);

    for (const owner of owners) {
      await expect(owner.getByText(DELAYED_FINISH)).toBeVisible();
      await owner.pressButton(/^Messages/);
      await expect(owner.getByText(MESSAGE)).toBeVisible();
      await owner.pressButton('Back');
      await owner.openTab('Progress');
      await expect(owner.getByText(DELAY_NOTE)).toBeVisible();
    }
  });
});

test("an unshared document disappears from the customer's phone", async ({ server, signInAs }) => {
  const company = await createCompanyWithJob(server, 1);
  await addSharedPlan(company);
  const [supervisor, customer] = await Promise.all([
    signInAs(company.supervisor),
    signInAs(company.customer),
  ]);
  await waitForPlanDownload(customer);
  expect(await countStoredDocuments(customer)).toBe(1);

  await openJob(supervisor);
  await supervisor.pressButton('Documents');
  await supervisor.pressButton('Options for Floor plan');
  await supervisor.pressButton('Stop sharing');

  await expect(customer.getByText('No documents yet')).toBeVisible();
  await expect.poll(() => countStoredDocuments(customer)).toBe(0);
});

test("the job disappears from a removed owner's phone only", async ({ server, signInAs }) => {
  const company = await createCompanyWithJob(server, 1);
  const jointOwner = await addJointOwner(server, company);
  await addSharedPlan(company);
  const [sales, remainingOwner, removedOwner] = await Promise.all([
    signInAs(company.sales),
    signInAs(company.customer),
    signInAs(jointOwner),
  ]);
  await expect(removedOwner.getByText('14 Wattlebird Rise')).toBeVisible();
  await expect.poll(() => countStoredDocuments(removedOwner)).toBe(1);

  await openJob(sales);
  await sales.pressMenuAction('Owners');
  await sales.pressButton('Remove Chidi Okafor');
  await sales.pressButton('Remove owner');

  await expect(removedOwner.getByText('14 Wattlebird Rise')).toBeHidden();
  await expect.poll(() => countStoredDocuments(removedOwner)).toBe(0);
  await expect(remainingOwner.getByText('Shared with Chidi Okafor')).toBeHidden();
  await expect(remainingOwner.getByText('14 Wattlebird Rise')).toBeVisible();
});
