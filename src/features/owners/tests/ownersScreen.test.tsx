import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, pressMenuAction } from '../../../../dev/testing/interactions';
import {
  buildInvite,
  buildJob,
  buildLead,
  buildMember,
  buildQuote,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../shared/domain/records';

const PRIYA = buildMember({ role: 'customer', name: 'Priya Nair', email: 'priya@example.com' });
const SAM = buildMember({ role: 'customer', name: 'Sam Lee', email: 'sam@example.com', authUid: null });
const LEAD = buildLead({ name: PRIYA.name, status: 'won' });

async function openJobOwners(jointOwnerId: string | null, role: Role = 'admin') {
  const owners = { leadId: LEAD.id, customerMemberId: PRIYA.id, jointOwnerId };
  const app = await renderApp({
    role,
    records: {
      member: [PRIYA, SAM],
      invite: [buildInvite({ email: SAM.email, role: 'customer' })],
      lead: [{ ...LEAD, jointOwnerId }],
      quote: [buildQuote({ ...owners, status: 'accepted' })],
      job: [buildJob(owners)],
    },
  });
  await openTab('Jobs');
  await pressButton(/1 Test Street/);
  await pressMenuAction('Owners');
  return app;
}

async function addSam() {
  await pressButton('Add a joint owner');
  await fillField('Name', SAM.name);
  await fillField('E-mail', SAM.email);
  await pressButton('Add owner');
}

test('adds a joint owner from the job', async () => {
  const { network } = await openJobOwners(null);
  network.stubResponse(`POST /leads/${LEAD.id}/owners`, { body: LEAD });

  await addSam();

  expect(await network.waitForRequestBody(`POST /leads/${LEAD.id}/owners`)).toEqual({
    name: 'Sam Lee',
    email: 'sam@example.com',
  });
});

test("the lead's row opens the form without a second tap", async () => {
  await renderApp({ role: 'sales', records: { lead: [buildLead({ name: PRIYA.name })] } });
  await pressButton(/Priya Nair/);

  await pressButton(/^Add a joint owner/);

  expect(await screen.findByRole('button', { name: 'Add owner' })).toBeOnTheScreen();
});

test('shows a refused e-mail at its field', async () => {
  const { network } = await openJobOwners(null);
  const body = { code: 'already_owner', message: '', fields: { email: 'already_owner' } };
  network.stubResponse(`POST /leads/${LEAD.id}/owners`, { status: 422, body });

  await addSam();

  expect(await screen.findByText(/already belongs to an owner/)).toBeOnTheScreen();
});

test('keeps the typed owner without a connection', async () => {
  const { network } = await openJobOwners(null);
  network.setConnected(false);

  await addSam();

  expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

test('resends the invite of the owner who has not joined', async () => {
  const { network } = await openJobOwners(SAM.id);
  network.stubResponse(`POST /members/${SAM.id}/invite`, { body: {} });

  await pressButton('Resend invite');

  expect(await screen.findByText('New invite sent to sam@example.com')).toBeOnTheScreen();
});

test('removes the first owner after saying who becomes the contact', async () => {
  const { network } = await openJobOwners(SAM.id);
  network.stubResponse(`DELETE /leads/${LEAD.id}/owners/${PRIYA.id}`, { status: 204 });

  await pressButton('Remove Priya Nair');
  expect(await screen.findByText(/still stands\. Sam Lee becomes the contact/)).toBeOnTheScreen();
  await pressButton('Remove owner');

  expect(await screen.findByText('Priya Nair was removed')).toBeOnTheScreen();
});

test('does not offer to remove a sole owner', async () => {
  await openJobOwners(null);

  expect(await screen.findByText('Has joined the app')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
});

test('shows a supervisor the owners without controls', async () => {
  await openJobOwners(SAM.id, 'supervisor');

  expect(await screen.findByText('Invited, not joined yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Remove|Resend)/ })).toBeNull();
});

test('says that a joint owner of an unquoted lead has not been e-mailed', async () => {
  const lead = buildLead({ jointOwnerId: SAM.id });
  await renderApp({ role: 'sales', records: { member: [SAM], lead: [lead] } });
  await openTab('Leads');
  await pressButton(/Test Buyer/);

  await pressButton(/Sam Lee/);

  expect(await screen.findAllByText('Not e-mailed yet')).toHaveLength(2);
});
