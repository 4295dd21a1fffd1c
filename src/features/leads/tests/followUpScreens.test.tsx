import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressMenuAction, selectOption } from '../../../../dev/testing/interactions';
import { pauseFirstSync } from '../../../../dev/testing/pauseFirstSync';
import { buildLead, buildMember } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../shared/domain/records';

const AMARA = buildLead({ name: 'Amara Okafor', email: 'amara@example.com', followUpOn: '2020-01-01' });
const AISHA = buildMember({ name: 'Aisha Rahman', role: 'sales' });

function openList(role: Role = 'sales') {
  return renderApp({ role, records: { lead: [AMARA], member: [AISHA] } });
}

async function openLead(role?: Role) {
  const app = await openList(role);
  await pressButton(/Amara Okafor/);
  return app;
}

test("counts an overdue lead among today's follow-ups", async () => {
  await openList();

  expect(await screen.findByText('1 to follow up today')).toBeOnTheScreen();
});

test('logs a call without signal in two taps', async () => {
  await openLead();

  await pressButton('Log call');
  await pressButton('Save call');

  expect(await screen.findByText('Spoke on the phone')).toBeOnTheScreen();
  expect(screen.getByText('Follow up in 3 days')).toBeOnTheScreen();
});

test('moves the follow-up with a quick choice', async () => {
  await openLead();

  await pressButton(/Follow-up \d+ days overdue/);
  await selectOption('Tomorrow');

  expect(await screen.findByText('Follow up tomorrow')).toBeOnTheScreen();
});

test('assigns another consultant', async () => {
  const { network } = await openLead();

  await pressButton(/Consultant/);
  await selectOption('Aisha Rahman');

  expect(await network.waitForRequestBody(`PATCH /leads/${AMARA.id}`)).toMatchObject({
    assigneeId: AISHA.id,
  });
});

test('sends the reason for a lost lead', async () => {
  const { network } = await openLead();
  await pressMenuAction('Change status');
  await selectOption('Lost');

  await selectOption('Price');
  await fillField('What happened', 'Over budget');
  await pressButton('Mark as lost');

  expect(await network.waitForRequestBody(`PATCH /leads/${AMARA.id}`)).toMatchObject({
    status: 'lost',
    lostReason: 'Price: Over budget',
  });
});

test.each([
  ['Phone', '0412 345 678'],
  ['E-mail', 'AMARA@example.com'],
])('links to the lead that has the same %s', async (label, text) => {
  await openList();
  await pressButton('Add lead');

  await fillField(label, text);
  await pressButton(/Amara Okafor has the same/);

  expect(await screen.findByRole('heading', { name: 'Amara Okafor' })).toBeOnTheScreen();
});

test('says that the duplicate check is incomplete during a first sync', async () => {
  const { network, phone } = await openList();
  pauseFirstSync(network, 'sales', { lead: [AMARA] });
  phone.moveToForeground();
  await screen.findByText(/Loading paused/);
  await pressButton('Add lead');

  await fillField('Phone', '0491 570 156');

  expect(await screen.findByText(/^Older leads are still loading/)).toBeOnTheScreen();
});

test('offers a supervisor no way to log a call', async () => {
  await openLead('supervisor');

  await screen.findByText('Lead added');

  expect(screen.queryByRole('button', { name: 'Log call' })).not.toBeOnTheScreen();
});
