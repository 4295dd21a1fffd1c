import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../../../../dev/testing/interactions';
import { buildJob, buildMember } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Role } from '../../../shared/domain/records';

const CUSTOMER = buildMember({ role: 'customer', email: 'ruth@example.com', authUid: null });
const JOB = buildJob({ address: '3 Grevillea Way', customerMemberId: CUSTOMER.id, isEmailHeld: true });

async function openJob(role: Role) {
  const app = await renderApp({ role, records: { job: [JOB], member: [CUSTOMER] } });
  await openTab('Jobs');
  await pressButton(/3 Grevillea Way/);
  return app;
}

test('an admin invites the customer from the job', async () => {
  const { network } = await openJob('admin');
  network.stubResponse(`POST /jobs/${JOB.id}/portal-invite`, { body: { ...JOB, isEmailHeld: false } });

  await pressButton('Invite to the portal');
  await pressButton('Send invite');

  expect(await screen.findByText('Invite sent to ruth@example.com')).toBeOnTheScreen();
});

test('a supervisor sees the hold but cannot end it', async () => {
  await openJob('supervisor');

  expect(await screen.findByText(/An admin can invite them/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite to the portal' })).toBeNull();
});
