import type { AppPage } from '../support/AppPage';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openDemoJob, STAFF_ROLES } from '../support/screenshots/openDemoJob';

async function scrollToTop(app: AppPage, text: string): Promise<void> {
  await app.getByText(text).evaluate(element => element.scrollIntoView());
}

test('the office', async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await app.openTab('More');
  await app.pressButton(/^Receivables.*to issue/);
  await captureScreen(app, 'claims-receivables-overdue', app.getByRole('button', /Lock-up.*Tuiasosopo/));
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
  await app.pressButton(/^Stage template/);
  await app.pressButton(/^Claim schedule/);
  await captureScreen(app, 'claims-company-schedule');
});

test("a new job's schedule", async ({ openApp }) => {
  const app = await openApp();
  await app.signInToDemo('admin');
  await openDemoJob(app, 'Silvereye Street');
  await app.pressButton('Money');
  await captureScreen(app, 'claims-money-new-job');

  await app.pressButton('Variations');
  await captureScreen(app, 'variations-empty');

  await app.pressButton('Back');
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
  await app.pressButton(/^Money/);
  await captureScreen(app, 'claims-customer-money');

  await scrollToTop(app, 'Progress claims');
  await captureScreen(app, 'claims-customer-claims');

  await app.pressButton(/Void$/);
  await captureScreen(app, 'claims-customer-void');

  await app.pressButton('Back');
  await app.pressButton('How to pay');
  await captureScreen(app, 'claims-customer-how-to-pay');

  await app.setOffline(true);
  await app.pressButton(/^View PDF/);
  await app.getByRole('button', 'Try again').waitFor();
  await captureScreen(app, 'claims-customer-pdf-offline');
});

for (const role of STAFF_ROLES) {
  test(`money and variations as ${role}`, async ({ openApp }) => {
    const app = await openApp();
    await app.signInToDemo(role);
    await app.openTab('More');
    await app.pressButton(/^Receivables/);
    await captureScreen(app, `claims-receivables-${role}`);

    await app.pressButton('Back');
    await app.pressButton(/^Payment details/);
    await captureScreen(app, `claims-settings-${role}`);

    await app.pressButton('Back');
    await openDemoJob(app, '14 Wattlebird Rise');
    await app.pressButton('Money');
    await captureScreen(app, `claims-money-${role}`);

    await app.pressButton(/^Frame.*left to pay/);
    await captureScreen(app, `claims-claim-${role}`);

    await app.pressButton(/^View PDF/);
    await app.getByRole('button', /^Share/).waitFor();
    await captureScreen(app, `claims-pdf-${role}`);

    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.pressButton('Variations');
    await captureScreen(app, `variations-list-${role}`);

    await app.pressButton(/Rock removal/);
    await captureScreen(app, `variations-approved-${role}`);

    await app.pressButton('View signed PDF');
    await app.getByRole('button', /^Share/).waitFor();
    await captureScreen(app, `variations-pdf-${role}`);

    await app.pressButton('Back');
    await app.pressButton('Back');
    await app.pressButton(/^Allowances/);
    await captureScreen(app, `variations-allowances-${role}`);

    await app.pressButton('Back');
    await app.pressButton('New variation');
    await captureScreen(app, `variations-new-${role}`);
  });
}
