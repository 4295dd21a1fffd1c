// The steps of faultSchedules.test.ts: what a member does, and what goes wrong.
import fc from 'fast-check';
import type { MemoryApiServer } from '../../../../dev/fakes/api/MemoryApiServer';
import { SAMPLE_PNG_BASE64 } from '../../../../dev/fakes/FakePhone';
import { type FaultyPhone, NETWORK_OUTCOMES } from '../../../../dev/testing/FaultyPhone';
import { buildLead } from '../../../../dev/testing/recordBuilders';
import { setStageChecklistItem } from '../../../features/jobs/application/stageMutations';
import { createLead, updateLead } from '../../../features/leads/application/leadMutations';
import { createNote } from '../../../features/notes/application/noteMutations';
import type { ApiRequest } from '../../api';
import type { JobStage, Lead } from '../../domain/records';
import { sortBy } from '../../lib/collections';
import { generateId } from '../../lib/generateId';
import type { MutationDefinition } from '../MutationDefinition';
import type { Workspace } from '../Workspace';

export const CHECKLIST_LENGTH = 3;

export interface StepContext {
  server: MemoryApiServer;
  stage: JobStage;
  phone: FaultyPhone;
  workspace: Workspace;
  /** The request of every action that the app has reported as saved. */
  savedRequests: Set<string>;
  /** Unique to the step. Every request contains it, so that no two are equal. */
  now: string;
}

export interface Step {
  runStep(context: StepContext): unknown;
}

export function formatRequest({ url, body }: ApiRequest) {
  return `${url} ${JSON.stringify(body)}`;
}

async function saveAction<Payload>(
  { workspace, savedRequests, now }: StepContext,
  definition: MutationDefinition<Payload>,
  payload: NoInfer<Payload>,
  rejectionId?: string,
) {
  await workspace.enqueueMutation(definition, payload, { rejectionId });
  savedRequests.add(
    formatRequest(definition.buildRequest(payload, { ...workspace.membership, createdAt: now })),
  );
}

function editLead(context: StepContext, lead: Lead, field: 'name' | 'notes', rejectionId?: string) {
  const patch = { changes: { [field]: context.now }, expectedValues: { [field]: lead[field] } };
  return saveAction(context, updateLead, { id: lead.id, patch }, rejectionId);
}

/** `toString` is what fast-check prints for a failing schedule. */
function defineStep<Value>(
  name: string,
  weight: number,
  values: fc.Arbitrary<Value>,
  runStep: (context: StepContext, value: Value) => unknown,
): fc.WeightedArbitrary<Step> {
  return {
    weight,
    arbitrary: values.map(value => ({
      runStep: (context: StepContext) => runStep(context, value),
      toString: () => `${name}(${JSON.stringify(value)})`,
    })),
  };
}

const NO_VALUE = fc.constant(null);

const MEMBER_STEPS = [
  defineStep('createLead', 1, NO_VALUE, context => {
    const lead = buildLead({ name: context.now });
    return saveAction(context, createLead, { id: lead.id, fields: lead });
  }),

  defineStep(
    'editLead',
    6,
    fc.tuple(fc.constantFrom(0, -1), fc.constantFrom('name', 'notes')),
    (context, [index, field]) => {
      const leads = sortBy(context.workspace.records.listRecords('lead'), lead => lead.createdAt);
      return editLead(context, leads.at(index)!, field);
    },
  ),

  defineStep(
    'setChecklistItem',
    2,
    fc.tuple(fc.nat(CHECKLIST_LENGTH - 1), fc.boolean()),
    (context, [index, isDone]) => {
      const { id, checklist } = context.stage;
      return saveAction(context, setStageChecklistItem, { id, itemId: checklist[index]!.id, isDone });
    },
  ),

  defineStep('createNote', 2, fc.nat(3), async (context, photoCount) => {
    const { workspace, stage, now } = context;
    const photoPaths = await Promise.all(
      Array.from({ length: photoCount }, () => workspace.files.importBase64Image(SAMPLE_PNG_BASE64)),
    );
    const fields = { text: now, photoPaths, stageId: stage.id, sharedWithCustomer: false };
    await saveAction(context, createNote, {
      id: generateId(),
      jobId: stage.jobId,
      fields,
      coordinates: null,
      occurredAt: now,
    });
  }),

  defineStep('retypeConflictingEdit', 3, NO_VALUE, async context => {
    const { queue, records } = context.workspace;
    const entry = queue.listEntries('rejected').find(({ rejection }) => rejection?.code === 'conflict');
    if (entry) {
      await editLead(context, records.getRecord('lead', entry.targetId)!, 'name', entry.id);
      context.savedRequests.delete(formatRequest(entry.request));
    }
  }),

  defineStep('setFirstEntryAside', 1, NO_VALUE, async ({ workspace: { queue } }) => {
    const [entry] = queue.listEntries('pending');
    if (entry) {
      await queue.rejectEntry(entry.id, { code: 'set_aside', message: '' });
    }
  }),

  defineStep('waitForCycle', 5, NO_VALUE, ({ workspace }) => workspace.engine.requestCycle()),
];

const FAULT_STEPS = [
  defineStep(
    'failRequests',
    3,
    fc.array(fc.constantFrom(...NETWORK_OUTCOMES), { minLength: 1, maxLength: 6 }),
    ({ phone }, outcomes) => {
      phone.networkOutcomes = [...outcomes];
    },
  ),

  defineStep('killAfterWrites', 3, fc.oneof(fc.nat(1), fc.nat(10)), ({ phone }, writeCount) => {
    phone.remainingWriteCount = writeCount;
  }),

  defineStep('setConnected', 1, fc.boolean(), ({ phone }, isConnected) => phone.setConnected(isConnected)),

  defineStep('expireTokens', 1, fc.constantFrom('access', 'all'), ({ server: { database } }, scope) => {
    database.accountsByAccessToken.clear();
    if (scope === 'all') {
      database.accountsByRefreshToken.clear();
    }
  }),
];

export const stepArbitrary = fc.oneof(...MEMBER_STEPS, ...FAULT_STEPS);
