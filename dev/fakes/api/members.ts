import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import type { Invite, Member } from '../../../src/shared/domain/records';
import { createAccount, sendCode, startSession } from './accounts';
import { defineRoute } from './defineRoute';
import { checkRule } from './errors';
import type { RequestContext } from './RequestContext';

const INVITE_LIFETIME_DAYS = 7;

type MemberFields = Pick<Member, 'companyId' | 'email' | 'name' | 'role'>;

export function getOrCreateMember(
  { records }: RequestContext,
  { companyId, email, name, role }: MemberFields,
): Member {
  const member = records.listRecordsBy('member', 'email', email)[0] ?? {
    id: randomUUID(),
    companyId,
    email,
    name,
    role,
    authUid: null,
    phone: null,
    active: true,
    emailNotifications: true,
    updatesReadAt: null,
  };
  records.insertRecord('member', member);
  return member;
}

export function sendInvite(
  context: RequestContext,
  { companyId, email, name, role }: MemberFields,
  id: string = randomUUID(),
): Invite {
  const expiresAt = dayjs(context.now).add(INVITE_LIFETIME_DAYS, 'day').toISOString();
  const invite = { id, companyId, email, name, role, expiresAt, usedAt: null, createdAt: context.now };
  context.records.insertRecord('invite', invite);
  sendCode(context.database, email);
  return invite;
}

export const memberRoutes = [
  defineRoute('post', '/invites', (context, { body: { id, email, name, role } }) => {
    context.checkPermission('manageCompany');
    return sendInvite(context, { companyId: context.company.id, email, name: name ?? '', role }, id);
  }),

  defineRoute('post', '/auth/invite/redeem', (context, { body }) => {
    const invite = context.records.listRecordsBy('invite', 'email', body.email).at(-1);
    checkRule(invite, 'invalid_code', `email=${body.email} has no invite`);
    const account = createAccount(context.database, { ...body, name: invite.name });
    context.records.updateRecord('invite', invite.id, { usedAt: context.now });
    context.records.updateRecord('member', getOrCreateMember(context, invite).id, { authUid: account.id });
    return startSession(context, account);
  }),
];
