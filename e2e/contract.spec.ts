import { addColourCategory } from '../dev/testing/arrangeCompany';
import { completeStage } from '../dev/testing/arrangeJob';
import { createCompanyWithJob } from '../dev/testing/createCompanyWithJob';
import { buildRequest } from '../src/shared/api';
import type { AppPage } from './support/AppPage';
import { drawSignature } from './support/drawSignature';
import { expect, test } from './support/fixtures';

/** Asserts that each of `apps` has a row with each label and its amount. */
async function expectFigures(apps: AppPage[], amountsByLabel: Record<string, string>): Promise<void> {
  for (const app of apps) {
    for (const [label, amount] of Object.entries(amountsByLabel)) {
      await expect(app.getByText(`${label}${amount}`)).toBeVisible();
    }
  }
}

test('a colour upgrade is signed as a variation, claimed with a stage and paid', async ({
  server,
  signInAs,
}) => {
  test.slow();
  const company = await createCompanyWithJob(server, 1);
  await addColourCategory(company.admin, 'Roof', [
    { name: 'Charcoal', upgradePrice: '0.00' },
    { name: 'Harbour', upgradePrice: '850.00' },
  ]);
  await company.admin.api.sendRequest(
    buildRequest('put', '/claim-schedules/{job_id}', {
      path: { job_id: company.job.id },
      body: { depositPercent: '5', stageShares: [{ stageId: company.stage.id, percent: '95' }] },
    }),
  );
  const [admin, customer] = await Promise.all([signInAs(company.admin), signInAs(company.customer)]);

  await test.step('the customer submits an upgraded roof', async () => {
    await customer.openTab('Colours');
    await customer.selectOption(/^Harbour,/);
    await customer.pressButton('Next');
    await customer.pressButton('Submit');
    await customer.pressButton('Submit and lock');

    await expect(customer.getByText('Your colours are locked in')).toBeVisible();
  });

  await test.step('only the builder sees the drafted variation', async () => {
    await admin.openTab('Jobs');
    await admin.selectOption(/^All/);
    await admin.pressButton(/14 Wattlebird Rise/);
    await admin.pressButton('Money');
    await admin.pressButton('Variations');
    await admin.pressButton(/^Colour upgrades/);
    await customer.openTab('Home');
    await customer.pressButton(/^Money/);
    await customer.pressButton('Variations');

    await expect(admin.getByText('Roof: Harbour')).toBeVisible();
    await expect(customer.getByText('No variations yet')).toBeVisible();
  });

  await test.step('the builder adds two days and sends it', async () => {
    await admin.fillField('Extra working days', '2');
    await admin.pressButton('Send');
    await admin.pressButton('Send to customer');
    await customer.pressButton(/^Colour upgrades/);

    await expectFigures([admin, customer], {
      'This variation': '+$850.00',
      'Extra time': '2 working days',
      'Contract price if approved': '$369,750.00',
    });
  });

  await test.step('the customer signs, which changes the price', async () => {
    await customer.pressButton('Approve');
    await drawSignature(customer);
    await customer.pressButton('Sign and approve');
    for (const app of [admin, customer]) {
      await app.getByRole('button', 'View signed PDF').waitFor();
      await app.pressButton('Back');
      await app.pressButton('Back');
    }

    await expectFigures([admin, customer], {
      'Contract price': '$368,900.00',
      'Approved variations': '$850.00',
      'Current price': '$369,750.00',
    });
  });

  await test.step("the completed stage's claim bills the variation", async () => {
    await completeStage(company.supervisor, company.stage);
    await admin.pressButton(/^Frame/);
    await admin.pressButton('Issue claim');
    await admin.pressButton('Issue and e-mail');
    await admin.getByRole('button', 'Record payment').waitFor();
    await admin.pressButton('Back');

    await expectFigures([admin, customer], { 'Billed so far': '$351,305.00', Owing: '$351,305.00' });
  });

  await test.step('a part payment reduces what is owing', async () => {
    await admin.pressButton(/^Frame/);
    await admin.pressButton('Record payment');
    await admin.fillField('Amount', '300,000');
    await admin.pressButton('Save');
    await admin.getByText('Payment of $300,000.00 recorded').waitFor();
    await admin.pressButton('Back');

    await expectFigures([admin, customer], {
      Paid: '$300,000.00',
      Owing: '$51,305.00',
      'Still to be billed': '$18,445.00',
    });
  });
});
