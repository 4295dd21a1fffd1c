// Arranges accounts and a company through the API. Addresses are unique, so tests can share a server.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { ApiClient, buildRequest, HttpClient, type Schemas } from '../../src/shared/api';
import { readEmailCode } from './readEmailCode';
import type { ServerAddress } from './ServerAddress';

export const TEST_PASSWORD = 'ridgecap-test-password';

export interface TestUser {
  email: string;
  session: Schemas['Session'];
  api: ApiClient;
}

export interface TestCompany {
  admin: TestUser;
  sales: TestUser;
  supervisor: TestUser;
}

export function generateEmail(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.com`;
}

function createHttpClient({ apiUrl, adapter }: ServerAddress): HttpClient {
  return new HttpClient(apiUrl, adapter ?? axios.getAdapter('fetch'));
}

function createTestUser(server: ServerAddress, session: Schemas['Session']): TestUser {
  const { email } = session.account;
  const api = new ApiClient(createHttpClient(server), {
    getAccessToken: () => session.accessToken,
    refreshAccessToken: () => Promise.reject(new Error(`the access token of email=${email} was rejected`)),
  });
  return { email, session, api };
}

export async function registerAccount(server: ServerAddress): Promise<TestUser> {
  const http = createHttpClient(server);
  const email = generateEmail('admin');
  await http.sendRequest(buildRequest('post', '/auth/register/code', { body: { email } }));
  const body = {
    email,
    code: await readEmailCode(server, email),
    name: 'Test Admin',
    password: TEST_PASSWORD,
  };
  return createTestUser(server, await http.sendRequest(buildRequest('post', '/auth/register', { body })));
}

export async function signIn(server: ServerAddress, email: string): Promise<TestUser> {
  const request = buildRequest('post', '/auth/login', { body: { email, password: TEST_PASSWORD } });
  return createTestUser(server, await createHttpClient(server).sendRequest(request));
}

export async function redeemInvite(server: ServerAddress, email: string): Promise<TestUser> {
  const body = { email, code: await readEmailCode(server, email), password: TEST_PASSWORD };
  const request = buildRequest('post', '/auth/invite/redeem', { body });
  return createTestUser(server, await createHttpClient(server).sendRequest(request));
}

export async function addStaffMember(
  server: ServerAddress,
  admin: TestUser,
  role: Schemas['InviteCreate']['role'],
  name: string,
): Promise<TestUser> {
  const email = generateEmail(role);
  await admin.api.sendRequest(buildRequest('post', '/invites', { body: { email, name, role } }));
  return redeemInvite(server, email);
}

/** Creates a company with one member in each staff role, and no stages or colours. */
export async function createCompany(server: ServerAddress): Promise<TestCompany> {
  const { api } = await registerAccount(server);
  const body: Schemas['CompanyCreate'] = {
    name: 'Banksia Homes',
    currency: 'AUD',
    region: 'VIC',
    timezone: 'Australia/Melbourne',
    useStarterStages: false,
    useStarterColours: false,
  };
  const admin = createTestUser(server, await api.sendRequest(buildRequest('post', '/companies', { body })));
  const [sales, supervisor] = await Promise.all([
    addStaffMember(server, admin, 'sales', 'Test Consultant'),
    addStaffMember(server, admin, 'supervisor', 'Test Supervisor'),
  ]);
  return { admin, sales, supervisor };
}

export async function updateCompany({ api }: TestUser, body: Schemas['CompanyUpdate']): Promise<void> {
  await api.sendRequest(buildRequest('patch', '/company', { body }));
}

export async function addStageTemplate({ api }: TestUser, name: string, checklist: string[]): Promise<void> {
  await api.sendRequest(buildRequest('post', '/stage-templates', { body: { name, checklist } }));
}

export async function addColourCategory(
  { api }: TestUser,
  name: string,
  options: Pick<Schemas['ColourOptionCreate'], 'name' | 'upgradePrice'>[],
): Promise<void> {
  const category = await api.sendRequest(buildRequest('post', '/colour-categories', { body: { name } }));
  for (const option of options) {
    const body = {
      name: option.name,
      upgradePrice: option.upgradePrice,
      categoryId: category.id,
      hex: '#8B8983',
    };
    await api.sendRequest(buildRequest('post', '/colour-options', { body }));
  }
}

/** Resolves to the first sync page, which holds every record of a small company. */
export async function fetchStaffRecords({ api }: TestUser): Promise<Schemas['StaffRecords']> {
  return (await api.sendRequest(buildRequest('get', '/sync', { query: { cursor: 0 } }))).records;
}
