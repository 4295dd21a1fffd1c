import { randomBytes, randomUUID } from 'node:crypto';
import type { Schemas } from '../../../src/shared/api';
import type { Account, Database } from './Database';
import { defineRoute } from './defineRoute';
import { checkRule, createError } from './errors';
import type { RequestContext } from './RequestContext';

export function sendCode(database: Database, email: string): void {
  const code = randomBytes(4).toString('hex').toUpperCase();
  database.codesByEmail.set(email, code);
  database.emails.push({ to: email, text: code });
}

export function createAccount(database: Database, { code, ...fields }: Schemas['AccountRegister']): Account {
  const { email } = fields;
  checkRule(database.codesByEmail.get(email) === code, 'invalid_code', `code was not sent to email=${email}`);
  database.codesByEmail.delete(email);
  const account = { ...fields, id: randomUUID() };
  database.accountsByEmail.set(email, account);
  return account;
}

export function startSession(context: RequestContext, account: Account): Schemas['Session'] {
  const accessToken = randomUUID();
  const refreshToken = randomUUID();
  context.database.accountsByAccessToken.set(accessToken, account);
  context.database.accountsByRefreshToken.set(refreshToken, account);
  const memberships = context.records.listRecordsBy('member', 'authUid', account.id).map(member => ({
    memberId: member.id,
    companyId: member.companyId,
    companyName: context.getRecord('company', member.companyId).name,
    role: member.role,
  }));
  return {
    account: { id: account.id, email: account.email, name: account.name },
    membership: memberships[0] ?? null,
    memberships,
    accessToken,
    refreshToken,
  };
}

export const accountRoutes = [
  defineRoute('post', '/auth/register/code', ({ database }, { body }) => sendCode(database, body.email)),

  defineRoute('post', '/auth/register', (context, { body }) =>
    startSession(context, createAccount(context.database, body)),
  ),

  defineRoute('post', '/auth/login', (context, { body }) => {
    const account = context.database.accountsByEmail.get(body.email);
    if (account?.password !== body.password) {
      throw createError(401, 'invalid_credentials', 'no account has this email and password');
    }
    return startSession(context, account);
  }),

  defineRoute('post', '/auth/refresh', (context, { body }) => {
    const account = context.database.accountsByRefreshToken.get(body.refreshToken);
    if (!account) {
      throw createError(401, 'invalid_token', 'refreshToken is not known');
    }
    return startSession(context, account);
  }),
];
