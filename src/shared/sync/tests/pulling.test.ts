import { API_RESPONSE_HEADERS } from '../../../../dev/fakes/FakeNetwork';
import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildLead, buildNote, buildQuote, buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import type { Lead, Note } from '../../domain/records';
import type { Workspace } from '../Workspace';

const AMARA = buildLead({ name: 'Amara' });
const SOFIA = buildLead({ name: 'Sofia' });

/** Serves one lead a page. */
function stubPages(phone: FakePhone, leads: Lead[], overrides = {}) {
  phone.network.stubResponse('GET /sync', ({ query }) => {
    const cursor = Number(query.get('cursor'));
    const records = { lead: leads.slice(cursor, cursor + 1) };
    const latestCursor = leads.length;
    return {
      body: {
        epoch: 'first',
        role: 'sales',
        cursor: Math.min(cursor + 1, latestCursor),
        latestCursor,
        records,
        deleted: [],
        ...overrides,
      },
    };
  });
}

function stubSharedNotes(phone: FakePhone, portalNote: Note[]) {
  const headers = { ...API_RESPONSE_HEADERS, etag: `"${portalNote.length}"` };
  phone.network.stubResponse('GET /portal', request =>
    request.headers['If-None-Match'] === headers.etag ? { status: 304 } : { body: { portalNote }, headers },
  );
}

async function openSyncedWorkspace(leads: Lead[]) {
  const phone = new FakePhone();
  stubPages(phone, leads);
  const sessionManager = await storeSession(phone, buildSession('sales'));
  const workspace = await openWorkspace(phone, sessionManager);
  await workspace.engine.runCycle();
  return { phone, sessionManager, workspace };
}

function listLeadNames(workspace: Workspace) {
  return workspace.records.listRecords('lead').map(lead => lead.name);
}

test('pulls every page', async () => {
  const { workspace } = await openSyncedWorkspace([AMARA, SOFIA]);

  expect(listLeadNames(workspace)).toEqual(['Amara', 'Sofia']);
});

test.each([{ epoch: 'restored' }, { role: 'supervisor' }])(
  'rebuilds the replica when a page has %j',
  async overrides => {
    const { phone, workspace } = await openSyncedWorkspace([AMARA]);
    stubPages(phone, [SOFIA], overrides);

    await workspace.engine.runCycle();

    expect(listLeadNames(workspace)).toEqual(['Sofia']);
  },
);

test('a rebuild drops a record whose id is also that of a record of another type', async () => {
  const { phone, workspace } = await openSyncedWorkspace([AMARA]);
  stubPages(phone, [SOFIA], { epoch: 'restored', records: { note: [buildNote({ id: AMARA.id })] } });

  await workspace.engine.runCycle();

  expect(listLeadNames(workspace)).toEqual([]);
});

test('pulls a page again if it could not be stored', async () => {
  const { phone, sessionManager, workspace } = await openSyncedWorkspace([AMARA]);
  stubPages(phone, [AMARA, SOFIA]);
  phone.isDiskFull = true;
  await workspace.engine.requestCycle();
  await workspace.close();
  phone.isDiskFull = false;

  const restartedWorkspace = await openWorkspace(phone, sessionManager);
  await restartedWorkspace.engine.runCycle();

  expect(listLeadNames(restartedWorkspace)).toEqual(['Amara', 'Sofia']);
});

test("drops a record that is missing from a customer's new view", async () => {
  const phone = new FakePhone();
  stubPulls(phone.network, 'customer', { portalNote: [buildNote()] });
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession('customer')));
  await workspace.engine.runCycle();
  stubPulls(phone.network, 'customer', { portalNote: [] });

  await workspace.engine.runCycle();

  expect(workspace.records.listRecords('portalNote')).toEqual([]);
});

test("drops a note that was shared and unshared while a customer's disk was full", async () => {
  const phone = new FakePhone();
  stubSharedNotes(phone, []);
  const workspace = await openWorkspace(phone, await storeSession(phone, buildSession('customer')));
  await workspace.engine.runCycle();
  phone.isDiskFull = true;
  stubSharedNotes(phone, [buildNote()]);
  await workspace.engine.requestCycle();
  stubSharedNotes(phone, []);

  await workspace.engine.requestCycle();

  expect(workspace.records.listRecords('portalNote')).toEqual([]);
});

test('asks to omit unchanged quote items only while it is caught up', async () => {
  const { phone, workspace } = await openSyncedWorkspace([AMARA]);
  const flagsByCursor: Record<string, string | null> = {};
  phone.network.stubResponse('GET /sync', ({ query }) => {
    const cursor = Number(query.get('cursor'));
    flagsByCursor[cursor] = query.get('omitUnchangedItems');
    return {
      body: { epoch: 'first', role: 'sales', cursor: cursor + 1, latestCursor: 3, records: {}, deleted: [] },
    };
  });

  await workspace.engine.runCycle();

  expect(flagsByCursor).toEqual({ 1: 'true', 2: null });
});

test('fetches the unchanged items of a sent quote if the replica lacks them', async () => {
  const { phone, workspace } = await openSyncedWorkspace([AMARA]);
  const quote = buildQuote({ status: 'sent' });
  phone.network.stubResponse('GET /sync', ({ query }) => {
    const records = { quote: [query.has('omitUnchangedItems') ? { ...quote, items: null } : quote] };
    return { body: { epoch: 'first', role: 'sales', cursor: 2, latestCursor: 2, records, deleted: [] } };
  });

  await workspace.engine.runCycle();

  expect(workspace.records.getRecord('quote', quote.id)).toEqual(quote);
});
