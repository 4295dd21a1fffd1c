import fc from 'fast-check';
import { MemoryApiServer } from '../../../../dev/fakes/api/MemoryApiServer';
import { addStaffMember } from '../../../../dev/testing/arrangeCompany';
import { createCompanyWithJob } from '../../../../dev/testing/createCompanyWithJob';
import { FaultyPhone } from '../../../../dev/testing/FaultyPhone';
import { sortBy } from '../../lib/collections';
import { StorageError } from '../../storage/StorageError';
import type { RecordReader } from '../RecordTables';
import { CHECKLIST_LENGTH, formatRequest, type Step, stepArbitrary } from './faultSteps';

// Set FAULT_SEED to explore other schedules.
const SEED = Number(process.env.FAULT_SEED ?? 1);
const SCHEDULE_COUNT = 200;
const TIMEOUT_MS = 300_000;

/** Each step runs on the phone at its index, while both phones sync in the background. */
const scheduleArbitrary = fc.array(fc.tuple(fc.nat(1), stepArbitrary), { maxLength: 60, size: 'max' });

function listAllRecords(records: RecordReader) {
  const types = ['lead', 'job', 'jobStage', 'note'] as const;
  return types.map(type => sortBy<{ id: string }>(records.listRecords(type), record => record.id));
}

async function runSchedule(schedule: [number, Step][]) {
  const server = new MemoryApiServer();
  const { admin, stage } = await createCompanyWithJob(server, CHECKLIST_LENGTH);
  const members = [admin, await addStaffMember(server, admin, 'admin', 'Second Admin')].map(({ email }) => ({
    phone: new FaultyPhone(server, email),
    savedRequests: new Set<string>(),
  }));
  for (const { phone } of members) {
    await drainQueue(phone);
  }

  for (const [index, step] of schedule) {
    const member = members[index]!;
    const workspace = await member.phone.ensureWorkspace();
    jest.advanceTimersByTime(1);
    try {
      await step.runStep({ ...member, server, stage, workspace, now: new Date().toISOString() });
    } catch (error) {
      // The process was killed before the app could report the action as saved.
      if (!(error instanceof StorageError)) {
        throw error;
      }
    }
  }
  return { server, members };
}

/** Ends the faults, and sends what is waiting or was set aside. */
async function drainQueue(phone: FaultyPhone) {
  phone.clearFaults();
  // This cycle finds out whether the session has expired.
  await (await phone.ensureWorkspace()).engine.requestCycle();
  const { queue, engine } = await phone.ensureWorkspace();
  await engine.runCycle();
  // The server may have applied an entry that was set aside. Behind another refusal, it would stay listed.
  for (const { id, rejection } of queue.listEntries('rejected')) {
    if (rejection?.id === id && rejection.code === 'set_aside') {
      await queue.retryRejection(id);
      await engine.runCycle();
    }
  }
}

// Backoff has random jitter, so a timer that fired would make a seed irreproducible.
jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

test(
  'under faults, each action is applied once or listed in "Not sent", and both replicas equal the server',
  async () => {
    const property = fc.asyncProperty(scheduleArbitrary, async schedule => {
      jest.clearAllTimers();
      const { server, members } = await runSchedule(schedule);

      // The second round delivers what the other phone sent in the first.
      for (const { phone } of [...members, ...members]) {
        await drainQueue(phone);
      }

      for (const { phone, savedRequests } of members) {
        // A cold start without signal shows only what is stored.
        await phone.killApp();
        phone.setConnected(false);
        const { queue, records } = await phone.ensureWorkspace();
        const entries = queue.entries.getValue();
        const notSentRequests = entries.map(entry => formatRequest(entry.request));
        expect(entries.filter(entry => entry.rejection?.code !== 'conflict')).toEqual([]);
        expect([...phone.appliedRequests, ...notSentRequests].sort()).toEqual([...savedRequests].sort());
        expect(listAllRecords(records)).toEqual(listAllRecords(server.database.records));
        await phone.killApp();
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT, includeErrorInReport: true });
  },
  TIMEOUT_MS,
);
