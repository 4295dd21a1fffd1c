import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import type { RouteTarget } from '../../../shared/navigation';
import {
  getJobStreet,
  type MutationDefinition,
  type Patch,
  type QueueEntry,
  toPatchBody,
} from '../../../shared/sync';
import { calculateSubtotal, describeLines } from '../../lineItems';
import { isPending } from '../domain/variationRules';
import type { VariationFields } from '../domain/variationSchema';

interface Target {
  id: string;
  jobId: string;
}

interface CostPayload extends Target {
  itemId: string;
  description: string;
  actualCost: string;
  expectedCost: string | null;
}

function joinTypedText({ reason, items = [], extraWorkingDays }: Partial<VariationFields>): string {
  const extraTime = extraWorkingDays && t('variations:dayCount', { count: extraWorkingDays });
  return [reason, ...describeLines(items), extraTime].filter(Boolean).join('\n');
}

function getEditorRoute({ id, jobId }: Target, rejectionId: string): RouteTarget {
  return { name: 'VariationEditor', params: { jobId, variationId: id, rejectionId } };
}

export const createVariation: MutationDefinition<Target & { changes: VariationFields }> = {
  type: 'variation.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, jobId, changes }) =>
    buildRequest('post', '/variations', { body: { id, jobId, ...changes } }),
  applyLocally(records, { id, jobId, changes }, { companyId, createdAt }) {
    const numbers = records.listRecordsBy('variation', 'jobId', jobId).map(({ number }) => number);
    records.insertRecord('variation', {
      ...changes,
      id,
      companyId,
      jobId,
      // A prediction: the server assigns the number.
      number: Math.max(0, ...numbers) + 1,
      status: 'draft',
      source: 'manual',
      allowanceItemId: null,
      total: calculateSubtotal(changes.items),
      sentAt: null,
      respondedAt: null,
      respondedBy: null,
      declineReason: null,
      signerName: null,
      signaturePath: null,
      priceAfterApproval: null,
      createdAt,
    });
  },
  describeChange: (records, { jobId, changes }) => ({
    title: t('variations:changes.create', { address: getJobStreet(records, jobId) }),
    text: joinTypedText(changes),
  }),
  getRetryRoute: getEditorRoute,
};

export const updateVariation: MutationDefinition<Target & Patch<VariationFields>> = {
  type: 'variation.update',
  getTargetId: ({ id }) => id,
  buildRequest: payload =>
    buildRequest('patch', '/variations/{variation_id}', {
      path: { variation_id: payload.id },
      body: toPatchBody(payload),
    }),
  applyLocally(records, { id, changes }) {
    const variation = records.getRecord('variation', id);
    if (variation?.status === 'draft') {
      const total = calculateSubtotal(changes.items ?? variation.items);
      records.updateRecord('variation', id, { ...changes, total });
    }
  },
  describeChange: (records, { jobId, changes }) => ({
    title: t('variations:changes.update', { address: getJobStreet(records, jobId) }),
    text: joinTypedText(changes),
  }),
  getRetryRoute: getEditorRoute,
};

export const sendVariation: MutationDefinition<Target & { expectedTotal: string }> = {
  type: 'variation.send',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, expectedTotal }) =>
    buildRequest('post', '/variations/{variation_id}/send', {
      path: { variation_id: id },
      body: { expectedTotal },
    }),
  applyLocally(records, { id }, { createdAt }) {
    if (records.getRecord('variation', id)?.status === 'draft') {
      records.updateRecord('variation', id, { status: 'sent', sentAt: createdAt });
    }
  },
  describeChange: (records, { jobId }) => ({
    title: t('variations:changes.send', { address: getJobStreet(records, jobId) }),
  }),
  getRetryRoute: getEditorRoute,
};

export const withdrawVariation: MutationDefinition<Target> = {
  type: 'variation.withdraw',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) =>
    buildRequest('post', '/variations/{variation_id}/withdraw', { path: { variation_id: id } }),
  applyLocally(records, { id }) {
    const variation = records.getRecord('variation', id);
    if (variation && isPending(variation)) {
      records.updateRecord('variation', id, { status: 'withdrawn' });
    }
  },
  describeChange: (records, { jobId }) => ({
    title: t('variations:changes.withdraw', { address: getJobStreet(records, jobId) }),
  }),
};

/** The local effect is the cost alone. The variation that the server drafts arrives with the next pull. */
export const saveAllowanceCost: MutationDefinition<CostPayload> = {
  type: 'allowanceCost.save',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, jobId, itemId, actualCost, expectedCost }) =>
    buildRequest('post', '/allowance-costs', {
      body: { id, jobId, itemId, actualCost, expectedValues: { actualCost: expectedCost } },
    }),
  applyLocally(records, { id, jobId, itemId, actualCost }, { companyId, memberId, createdAt }) {
    const values = { actualCost, recordedBy: memberId, recordedAt: createdAt };
    const storedCost = records
      .listRecordsBy('allowanceCost', 'jobId', jobId)
      .find(cost => cost.itemId === itemId);
    if (storedCost) {
      records.updateRecord('allowanceCost', storedCost.id, values);
    } else {
      const marginPercent = records.getRecord('company', companyId)?.allowanceMarginPercent ?? '0';
      records.insertRecord('allowanceCost', { id, companyId, jobId, itemId, marginPercent, ...values });
    }
  },
  describeChange: (records, { jobId, description, actualCost }) => ({
    title: t('variations:changes.saveCost', { address: getJobStreet(records, jobId) }),
    text: joinDetails(description, actualCost),
  }),
  getRetryRoute: ({ jobId }, rejectionId) => ({ name: 'JobAllowances', params: { jobId, rejectionId } }),
};

/** The values typed last, across a refused save and the saves that were queued behind it. */
export function collectRejectedFields(
  entries: readonly QueueEntry[],
  rejectionId: string,
): Partial<VariationFields> {
  return entries
    .filter(entry => entry.rejection?.id === rejectionId)
    .reduce(
      (fields, { payload }) => ({ ...fields, ...(payload as Partial<Patch<VariationFields>>).changes }),
      {},
    );
}

export const variationMutations = [
  createVariation,
  updateVariation,
  sendVariation,
  withdrawVariation,
  saveAllowanceCost,
];
