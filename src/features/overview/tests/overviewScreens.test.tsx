import { screen } from '@testing-library/react-native';
import { openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildJob, buildLead } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { RecordSet } from '../../../shared/domain/records';

const RECENT_LEAD = buildLead({
  name: 'Recent Buyer',
  source: 'referral',
  createdAt: new Date().toISOString(),
});
const OLD_LEAD = buildLead({
  name: 'Old Buyer',
  source: 'referral',
  createdAt: '2019-01-01T00:00:00.000000Z',
});

async function openOverview(records: RecordSet) {
  await renderApp({ role: 'admin', records });
  await openTab('More');
  await pressButton(/^Overview/);
}

test('is hidden from a sales consultant', async () => {
  await renderApp({ role: 'sales' });

  await openTab('More');

  await screen.findByRole('button', { name: /^Updates/ });
  expect(screen.queryByRole('button', { name: /^Overview/ })).not.toBeOnTheScreen();
});

test('explains itself to a company with no leads', async () => {
  await openOverview({});

  expect(await screen.findByText('Nothing to chart yet')).toBeOnTheScreen();
});

test('recounts for the chosen period', async () => {
  await openOverview({ lead: [RECENT_LEAD, OLD_LEAD] });

  await selectOption('All time');

  expect(await screen.findByRole('button', { name: 'Referral, 2 of 2' })).toBeOnTheScreen();
});

test('opens only the leads that a bar counts', async () => {
  await openOverview({ lead: [RECENT_LEAD, OLD_LEAD] });

  await pressButton('Referral, 1 of 1');

  await screen.findByText('1 lead · 12 months');
  expect(screen.getAllByRole('button', { name: /Buyer/ })).toHaveLength(1);
});

test('opens the jobs at a stage', async () => {
  await openOverview({ lead: [RECENT_LEAD], job: [buildJob()] });

  await pressButton('Pre-construction, 1 of 1');

  expect(await screen.findByRole('button', { name: /1 Test Street/ })).toBeOnTheScreen();
});
