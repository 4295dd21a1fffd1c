import { screen, waitFor } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../dev/testing/interactions';
import { buildLead, buildPriceListItem, buildQuote } from '../../../../dev/testing/recordBuilders';
import { renderApp, restartApp } from '../../../../dev/testing/renderApp';
import type { RecordSet, Role } from '../../../shared/domain/records';
import { listSetupSteps } from '../domain/setupSteps';

const LEAD = buildLead();
const SENT_QUOTE = buildQuote({ leadId: LEAD.id, status: 'sent', sentAt: LEAD.createdAt });

async function openMore(records: RecordSet = {}, role: Role = 'admin') {
  const app = await renderApp({ role, records, company: { address: null } });
  await openTab('More');
  await screen.findByRole('button', { name: /^Staff/ });
  return app;
}

test('the empty Leads tab links to the checklist', async () => {
  await renderApp({ role: 'admin', company: { address: null } });

  await pressButton(/^Get set up/);

  expect(await screen.findByText('0 of 5 steps done')).toBeOnTheScreen();
});

test('progress follows the records', async () => {
  await openMore({ lead: [LEAD], priceListItem: [buildPriceListItem()] });

  expect(await screen.findByText('2 of 5 steps done')).toBeOnTheScreen();
});

test('a step opens its screen', async () => {
  await openMore();

  await pressButton('To do: Add a lead');

  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('the last step opens the draft', () => {
  const draft = buildQuote({ leadId: LEAD.id });

  const steps = listSetupSteps({ company: undefined, hasPrices: false, leads: [LEAD], quotes: [draft] });

  expect(steps.at(-1)?.route).toEqual({
    name: 'QuoteEditor',
    params: { leadId: LEAD.id, quoteId: draft.id },
  });
});

test('it is gone once a quote is sent', async () => {
  const { receiveChanges } = await openMore({ lead: [LEAD] });
  await screen.findByText('Get set up');

  receiveChanges({ quote: [SENT_QUOTE] });

  await waitFor(() => expect(screen.queryByText('Get set up')).toBeNull());
});

test('a home added under way does not finish it', async () => {
  await openMore({ lead: [{ ...LEAD, status: 'won' }], quote: [{ ...SENT_QUOTE, isBackfilled: true }] });

  expect(await screen.findByText('0 of 5 steps done')).toBeOnTheScreen();
});

test('it stays dismissed after a restart', async () => {
  const { phone } = await openMore();
  await pressButton('Hide the set-up checklist');

  restartApp(phone);
  await openTab('More');

  expect(screen.queryByText('Get set up')).toBeNull();
});

test('a sales consultant does not see it', async () => {
  await openMore({}, 'sales');

  expect(screen.queryByText('Get set up')).toBeNull();
});
