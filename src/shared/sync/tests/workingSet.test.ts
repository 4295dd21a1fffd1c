import { FakePhone } from '../../../../dev/fakes/FakePhone';
import { openWorkspace } from '../../../../dev/testing/openWorkspace';
import { buildJob, buildNote, buildQuote, buildSession } from '../../../../dev/testing/recordBuilders';
import { storeSession } from '../../../../dev/testing/storeSession';
import { stubPulls } from '../../../../dev/testing/stubPulls';
import DETAIL_TYPE_VECTOR from '../../../../test-vectors/job-detail-types.json';
import type { RecordSet } from '../../domain/records';
import { JOB_DETAIL_TYPES } from '../workingSet';

const QUOTE = buildQuote({ status: 'accepted' });
const OPEN_JOB = buildJob({ quoteId: QUOTE.id, status: 'maintenance' });
const CLOSED_JOB = { ...OPEN_JOB, status: 'closed' as const };
const NOTE = buildNote({ jobId: OPEN_JOB.id });

async function openReplica(initialRecords: RecordSet) {
  const phone = new FakePhone();
  const sessionManager = await storeSession(phone, buildSession('admin'));
  stubPulls(phone.network, 'admin', initialRecords);
  let workspace = await openWorkspace(phone, sessionManager);
  await workspace.engine.runCycle();
  return {
    getRecords: () => workspace.records,
    loadDetail: (id: string, records: RecordSet) => workspace.puller.pullDetail(id, async () => records),
    async pullChanges(records: RecordSet) {
      stubPulls(phone.network, 'admin', records);
      await workspace.engine.runCycle();
    },
    async restartApp() {
      await workspace.close();
      stubPulls(phone.network, 'admin', {});
      workspace = await openWorkspace(phone, sessionManager);
    },
  };
}

test('agrees with the server on the types of job detail', () => {
  expect(JOB_DETAIL_TYPES).toEqual(DETAIL_TYPE_VECTOR);
});

test('drops the notes of a job when it closes', async () => {
  const replica = await openReplica({ job: [OPEN_JOB], note: [NOTE] });

  await replica.pullChanges({ job: [CLOSED_JOB] });

  expect(replica.getRecords().listRecords('note')).toEqual([]);
});

test('drops the items of the accepted quote when its job closes', async () => {
  const replica = await openReplica({ job: [OPEN_JOB], quote: [QUOTE] });

  await replica.pullChanges({ job: [CLOSED_JOB] });

  expect(replica.getRecords().getRecord('quote', QUOTE.id)).toEqual({ ...QUOTE, items: null });
});

test('ignores a note of a closed job that is not cached', async () => {
  const replica = await openReplica({ job: [CLOSED_JOB] });

  await replica.pullChanges({ note: [NOTE] });

  expect(replica.getRecords().listRecords('note')).toEqual([]);
});

test('updates the cached detail of a closed job after a restart', async () => {
  const replica = await openReplica({ job: [CLOSED_JOB] });
  await replica.loadDetail(CLOSED_JOB.id, { note: [NOTE] });
  await replica.restartApp();

  await replica.pullChanges({ note: [{ ...NOTE, text: 'Edited' }] });

  expect(replica.getRecords().getRecord('note', NOTE.id)?.text).toBe('Edited');
});

test('keeps the cached detail when the closed job changes', async () => {
  const replica = await openReplica({ job: [CLOSED_JOB] });
  await replica.loadDetail(CLOSED_JOB.id, { note: [NOTE] });

  await replica.pullChanges({ job: [{ ...CLOSED_JOB, address: '2 New Street' }] });

  expect(replica.getRecords().listRecords('note')).toEqual([NOTE]);
});

test('keeps the stored items of a quote that arrives without them', async () => {
  const replica = await openReplica({ quote: [{ ...QUOTE, status: 'sent' }] });

  await replica.pullChanges({ quote: [{ ...QUOTE, items: null }] });

  expect(replica.getRecords().getRecord('quote', QUOTE.id)).toEqual(QUOTE);
});

test('drops the items of a quote when it is superseded', async () => {
  const replica = await openReplica({ quote: [{ ...QUOTE, status: 'sent' }] });

  await replica.pullChanges({ quote: [{ ...QUOTE, status: 'superseded', items: null }] });

  expect(replica.getRecords().getRecord('quote', QUOTE.id)?.items).toBeNull();
});

test('keeps the cached items when an old quote changes', async () => {
  const declinedQuote = { ...QUOTE, status: 'declined' as const };
  const replica = await openReplica({ quote: [{ ...declinedQuote, items: null }] });
  await replica.loadDetail(QUOTE.id, { quote: [declinedQuote] });

  await replica.pullChanges({ quote: [{ ...QUOTE, status: 'superseded', items: null }] });

  expect(replica.getRecords().getRecord('quote', QUOTE.id)).toEqual({ ...QUOTE, status: 'superseded' });
});

test("keeps the items of a cached job's quote when the first sync delivers its summary", async () => {
  const replica = await openReplica({ job: [CLOSED_JOB] });
  await replica.loadDetail(CLOSED_JOB.id, { quote: [QUOTE] });

  await replica.pullChanges({ quote: [{ ...QUOTE, items: null }] });

  expect(replica.getRecords().getRecord('quote', QUOTE.id)).toEqual(QUOTE);
});
