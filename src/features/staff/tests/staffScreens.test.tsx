import { screen } from '@testing-library/react-native';
import { fillField, openTab, pressButton, selectOption } from '../../../../dev/testing/interactions';
import { buildInvite, buildLead, buildMember } from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import type { RecordSet, Role } from '../../../shared/domain/records';

const AMARA = buildMember({ name: 'Amara Okafor', role: 'sales' });
const EXPIRED_INVITE = buildInvite({ name: 'Dana Haddad', expiresAt: '2020-01-01T00:00:00.000000Z' });

async function openStaff(records: RecordSet = {}, role: Role = 'admin') {
  const { network } = await renderApp({ role, records });
  await openTab('More');
  await pressButton(/^Staff/);
  return network;
}

describe('invites', () => {
  async function submitInvite() {
    await pressButton('Invite staff');
    await fillField('Name', 'Dana Haddad');
    await fillField('E-mail', 'Dana@Example.com');
    await selectOption('Site supervisor');
    await pressButton('Send invite');
  }

  test('sends the name, e-mail and role', async () => {
    const network = await openStaff();

    await submitInvite();

    expect(await network.waitForRequestBody('POST /invites')).toEqual({
      id: expect.any(String),
      name: 'Dana Haddad',
      email: 'dana@example.com',
      role: 'supervisor',
    });
  });

  test('lists an invite once it is sent', async () => {
    const network = await openStaff();
    network.stubResponse('POST /invites', { status: 201 });
    stubPulls(network, 'admin', { invite: [buildInvite({ name: 'Dana Haddad' })] });

    await submitInvite();

    expect(await screen.findByRole('button', { name: /Dana Haddad/ })).toHaveTextContent(/Invited/);
  });

  test('stays on the list when the response arrives after the form was left', async () => {
    const network = await openStaff();
    let sendResponse = () => {};
    network.stubResponse(
      'POST /invites',
      () => new Promise(resolve => (sendResponse = () => resolve({ status: 201 }))),
    );
    await submitInvite();
    await network.waitForRequestBody('POST /invites');
    await pressButton('Back');

    sendResponse();

    await screen.findByText('Invite sent to dana@example.com');
    expect(screen.getByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
  });

  test('says that inviting needs a connection', async () => {
    await openStaff();

    await submitInvite();

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
  });

  test("refuses a member's e-mail", async () => {
    const network = await openStaff();
    network.stubRefusal('POST /invites', 422, 'already_member', { email: 'already_member' });

    await submitInvite();

    expect(await screen.findByText(/already with your company/)).toBeOnTheScreen();
  });

  test('resends an expired invite', async () => {
    const network = await openStaff({ invite: [EXPIRED_INVITE] });

    await pressButton(/Expired/);
    await pressButton('Resend invite');

    expect(await network.waitForRequestBody('POST /invites')).toMatchObject({
      email: 'invited@example.com',
      role: 'sales',
    });
  });

  test('revokes an invite after confirmation', async () => {
    const network = await openStaff({ invite: [EXPIRED_INVITE] });
    network.stubResponse(`DELETE /invites/${EXPIRED_INVITE.id}`, { status: 204 });

    await pressButton(/Dana Haddad/);
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(await screen.findByText('Invite revoked')).toBeOnTheScreen();
  });
});

describe('members', () => {
  const UPDATE_ROUTE = `PATCH /members/${AMARA.id}`;

  async function pressMemberAction(name: RegExp, action: string) {
    await pressButton(name);
    await pressButton(action);
  }

  test('changes a role after confirmation', async () => {
    const network = await openStaff({ member: [AMARA] });

    await pressMemberAction(/Amara Okafor/, 'Change role');
    await selectOption('Admin');
    await pressButton('Change role');

    expect(await network.waitForRequestBody(UPDATE_ROUTE)).toEqual({
      role: 'admin',
      expectedValues: { role: 'sales' },
    });
  });

  test('deactivates after confirmation', async () => {
    const network = await openStaff({ member: [AMARA] });

    await pressMemberAction(/Amara Okafor/, 'Deactivate');
    await pressButton('Deactivate');

    expect(await network.waitForRequestBody(UPDATE_ROUTE)).toEqual({ active: false });
  });

  test('sends nothing when deactivation is cancelled', async () => {
    const network = await openStaff({ member: [AMARA] });

    await pressMemberAction(/Amara Okafor/, 'Deactivate');
    await pressButton('Cancel');

    await screen.findByRole('button', { name: /Amara Okafor/ });
    expect(network.listRequests(UPDATE_ROUTE)).toEqual([]);
  });

  test('lists deactivated members apart', async () => {
    await openStaff({ member: [{ ...AMARA, active: false }] });

    expect(await screen.findByRole('heading', { name: 'Deactivated · 1' })).toBeOnTheScreen();
  });

  test('reactivates after confirmation', async () => {
    const network = await openStaff({ member: [{ ...AMARA, active: false }] });

    await pressMemberAction(/Amara Okafor/, 'Reactivate');
    await pressButton('Reactivate');

    expect(await network.waitForRequestBody(UPDATE_ROUTE)).toEqual({ active: true });
  });

  test("reassigns a deactivated member's leads to the chosen colleague", async () => {
    const colleague = buildMember({ name: 'Marco Bellini' });
    const network = await openStaff({
      member: [{ ...AMARA, active: false }, colleague],
      lead: [buildLead({ assigneeId: AMARA.id })],
    });

    await pressMemberAction(/Has work/, 'Reassign work');
    await pressButton(/^Give leads to/);
    await selectOption('Marco Bellini');
    await pressButton('Reassign');

    expect(await network.waitForRequestBody(`POST /members/${AMARA.id}/reassign`)).toMatchObject({
      leadAssigneeId: colleague.id,
    });
  });

  test('offers no reactivation of a deleted account', async () => {
    await openStaff({ member: [{ ...AMARA, active: false, authUid: null, email: '' }] });

    await screen.findByText(/Deleted their account/);
    expect(screen.queryByRole('button', { name: /Deleted their account/ })).not.toBeOnTheScreen();
  });

  test('blocks deactivating the last admin', async () => {
    await openStaff({ member: [AMARA] });

    await pressMemberAction(/\(you\)/, 'Deactivate');

    expect(await screen.findByText(/Your company needs an admin/)).toBeOnTheScreen();
  });

  test('warns an admin who deactivates themselves', async () => {
    await openStaff({ member: [{ ...AMARA, role: 'admin' }] });

    await pressMemberAction(/\(you\)/, 'Deactivate');

    expect(await screen.findByText('Deactivate yourself?')).toBeOnTheScreen();
  });

  test('offers a supervisor no way to invite', async () => {
    await openStaff({ member: [AMARA] }, 'supervisor');

    await screen.findByText('Amara Okafor');
    expect(screen.queryByRole('button', { name: 'Invite staff' })).not.toBeOnTheScreen();
  });

  test("offers a supervisor only a member's contact actions", async () => {
    await openStaff({ member: [AMARA] }, 'supervisor');

    await pressButton(/Amara Okafor/);

    await screen.findByRole('button', { name: 'E-mail' });
    expect(screen.queryByRole('button', { name: /Change role|Deactivate/ })).not.toBeOnTheScreen();
  });
});
