import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openJob(app: AppPage, customerName: RegExp): Promise<void> {
  await app.openTab('Jobs');
  await app.selectOption(/^All/);
  await app.pressButton(customerName);
}

async function scrollToTop(app: AppPage, text: string): Promise<void> {
  await app.getByText(text).evaluate(element => element.scrollIntoView());
}

test('the office', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Receivables.*to issue/);
  await captureScreen(app, 'claims-receivables');

  await app.pressButton(/Lock-up.*Tuiasosopo/);
  await captureScreen(app, 'claims-overdue');

  await app.pressMenuAction('Void and reissue');
  await captureScreen(app, 'claims-void-sheet');

  await app.pressButton('Close');
  await app.pressButton('Record payment');
  await app.fillField('Amount', '20,000');
  await captureScreen(app, 'claims-payment-form');

  await app.setOffline(true);
  await app.pressButton('Save');
  await app.getByText('Waiting to send').waitFor();
  await app.pressButton('Back');
  await app.pressButton('Export for accountant');
  await captureScreen(app, 'claims-export');

  await app.pressButton('Close');
  await app.pressButton('Back');
  await app.pressButton(/^Payment details/);
  await captureScreen(app, 'claims-settings');

  await app.pressButton('Back');
  await app.pressButton(/^Stage template/);
  await captureScreen(app, 'claims-stage-template');

  await app.pressButton(/^Claim schedule/);
  await captureScreen(app, 'claims-company-schedule');
});

test("a new job's schedule", async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await openJob(app, /Hana Kobayashi/);
  await captureScreen(app, 'claims-job');

  await app.pressButton('Money');
  await captureScreen(app, 'claims-money-new-job');

  await app.pressButton('Review next claim');
  await captureScreen(app, 'claims-draft');

  await app.pressButton('Back');
  await app.pressMenuAction('Edit claim schedule');
  await app.fillField('Deposit percentage', '2.5');
  await captureScreen(app, 'claims-job-schedule');
});

test("the customer's money", async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('priya.nair@example.com');
  await scrollToTop(app, 'Needs you');
  await captureScreen(app, 'claims-customer-home');

  await app.pressButton(/^Current price/);
  await captureScreen(app, 'claims-customer-money');

  await scrollToTop(app, 'Progress claims');
  await captureScreen(app, 'claims-customer-claims');

  await app.pressButton(/Void$/);
  await captureScreen(app, 'claims-customer-void');
});

test('an unpaid balance at handover', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('zoe.papadopoulos@example.com');
  await app.pressButton(/^Sign your handover/);
  await captureScreen(app, 'claims-handover');
});
