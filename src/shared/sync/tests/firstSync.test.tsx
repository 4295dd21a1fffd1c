import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../dev/testing/interactions';
import { pauseFirstSync } from '../../../../dev/testing/pauseFirstSync';
import { buildJob, buildLead } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';

const LEAD = buildLead({ status: 'won' });
const RECORDS = { lead: [LEAD], job: [buildJob({ leadId: LEAD.id, address: '14 Wattlebird Rise' })] };

async function renderPausedApp() {
  const app = await renderApp({ role: 'admin' });
  pauseFirstSync(app.network, 'admin', RECORDS);
  app.phone.moveToForeground();
  await screen.findByText(/Loading paused at 40%/);
  return app;
}

test.each(['Receivables', 'Overview'])('%s shows no total of a partial replica', async name => {
  await renderPausedApp();
  await openTab('More');

  await pressButton(new RegExp(`^${name}`));

  expect(await screen.findByText(/adds up all your records/)).toBeOnTheScreen();
});

test('a screen that was waiting appears when the first sync ends', async () => {
  const { receiveChanges } = await renderPausedApp();
  await openTab('More');
  await pressButton(/^Overview/);

  receiveChanges({});

  expect(await screen.findByText('Win rate')).toBeOnTheScreen();
});

test('the Jobs tab does not say that nothing needs attention', async () => {
  await renderPausedApp();

  await openTab('Jobs');

  await screen.findByText(/Wattlebird/);
  expect(screen.queryByText("You're up to date.")).not.toBeOnTheScreen();
});

test('the set-up checklist is not offered before the quotes have arrived', async () => {
  await renderPausedApp();

  expect(screen.queryByText('Get set up')).not.toBeOnTheScreen();
});
