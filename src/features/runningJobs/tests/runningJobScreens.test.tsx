import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  openTab,
  pickDate,
  pressButton,
  toggleCheckbox,
  toggleSwitch,
} from '../../../../dev/testing/interactions';
import { buildJob, buildStageTemplate, COMPANY_ID } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { stubPulls } from '../../../../dev/testing/stubPulls';

const BASE = buildStageTemplate({ name: 'Base', order: 0 });
const FRAME = buildStageTemplate({ name: 'Frame', order: 1 });
const FIXING = buildStageTemplate({ name: 'Fixing', order: 2 });
const SETTINGS = {
  id: COMPANY_ID,
  companyId: COMPANY_ID,
  depositPercent: '10.00',
  stageShares: [
    { stageId: BASE.id, percent: '20.00' },
    { stageId: FRAME.id, percent: '30.00' },
    { stageId: FIXING.id, percent: '40.00' },
  ],
  paymentTermsDays: 14,
  accountName: '',
  bankCode: '',
  accountNumber: '',
  paymentInstructions: '',
};
const ROUTE = 'POST /running-jobs';

async function pressAddHome() {
  await openTab('Jobs');
  await pressButton('Add a home under way');
}

async function fillForm() {
  const records = { billingSettings: [SETTINGS], stageTemplate: [BASE, FRAME, FIXING] };
  const app = await renderApp({ role: 'admin', records });
  await pressAddHome();
  await fillField('Name', 'Ruth Okafor');
  await fillField('E-mail', 'ruth@example.com');
  await fillField('Site address', '3 Grevillea Way');
  await fillField('Contract price', '1,000');
  await pickDate(/^Contract date/, '2024-09-14');
  await toggleCheckbox('Frame');
  await fillField('Already billed', '550');
  return app;
}

test('sends the ticked stage and those before it, with the amounts', async () => {
  const { network } = await fillForm();

  await pressButton('Add job');

  expect(await network.waitForRequestBody(ROUTE)).toMatchObject({
    contractPrice: '1000.00',
    completedTemplateIds: [BASE.id, FRAME.id],
    billedAmount: '550.00',
    paidAmount: '0.00',
  });
});

test('previews the difference before saving', async () => {
  await fillForm();

  expect(screen.getByText(/\$50.* behind the claim schedule/)).toBeOnTheScreen();
});

test('refuses a billed amount above the contract price', async () => {
  await fillForm();
  await fillField('Already billed', '5500');

  await pressButton('Add job');

  expect(await screen.findByText("That's more than the contract price")).toBeOnTheScreen();
});

test('opens the new job, which says that its customer is not invited', async () => {
  const { network } = await fillForm();
  const job = buildJob({ isBackfilled: true, isEmailHeld: true });
  network.stubResponse(ROUTE, { status: 201, body: job });
  stubPulls(network, 'admin', { job: [job] });

  await pressButton('Add job');

  expect(await screen.findByText('Customer not invited yet')).toBeOnTheScreen();
});

test('a retry after a restart sends the same id', async () => {
  const { network, phone } = await fillForm();
  await pressButton('Add job');
  await screen.findByText(/This needs a connection/);
  const firstBody = await network.waitForRequestBody(ROUTE);
  restartApp(phone);
  await pressAddHome();

  await pressButton('Add job');

  await screen.findByText(/This needs a connection/);
  expect(network.listRequests(ROUTE).map(request => request.body)).toEqual([firstBody, firstBody]);
});

test('keeps the values under a new id if an earlier attempt added another home', async () => {
  const { network } = await fillForm();
  network.stubRefusal(ROUTE, 422, 'running_job_differs');
  await pressButton('Add job');
  await screen.findByText(/An earlier try did add a job/);

  await pressButton('Add job');

  await waitFor(() => expect(network.listRequests(ROUTE)).toHaveLength(2));
  const [firstBody, secondBody] = network.listRequests(ROUTE).map(request => request.body as { id: string });
  expect(secondBody).toEqual({ ...firstBody, id: expect.not.stringContaining(firstBody!.id) });
});

test('warns that unchosen colours of an old contract are already overdue', async () => {
  await fillForm();

  await toggleSwitch(/^Colours are chosen/);

  expect(screen.getByText(/overdue straight away/)).toBeOnTheScreen();
});

test('is not offered to a sales consultant', async () => {
  await renderApp({ role: 'sales' });

  await openTab('Jobs');

  expect(screen.queryByRole('button', { name: 'Add a home under way' })).toBeNull();
});
