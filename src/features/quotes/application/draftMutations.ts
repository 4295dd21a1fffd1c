import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { isZero } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, type QueueEntry, toPatchBody } from '../../../shared/sync';
import { describeLines } from '../../lineItems';
import { type QuoteFields, toQuoteFields, toRecordFields } from '../domain/quoteFields';
import { predictNextVersion } from '../domain/quoteVersions';
import { getCustomerName, getEditorRoute, type QuoteTarget } from './quoteTarget';

type CreatePayload = QuoteTarget & { fields: QuoteFields };
type UpdatePayload = QuoteTarget & { patch: Patch<QuoteFields> };

function joinTypedText({
  items = [],
  discount = '0',
  inclusions,
  exclusions,
  terms,
}: Partial<QuoteFields>): string {
  const discountLine = isZero(discount) ? null : joinDetails(t('quotes:totals.discount'), discount);
  return [...describeLines(items), discountLine, inclusions, exclusions, terms].filter(Boolean).join('\n');
}

export const createQuote: MutationDefinition<CreatePayload> = {
  type: 'quote.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, leadId, fields }) =>
    buildRequest('post', '/quotes', { body: { id, leadId, ...fields } }),
  applyLocally(records, { id, leadId, fields }, { companyId, memberId, createdAt }) {
    records.insertRecord('quote', {
      ...toRecordFields(fields),
      ...predictNextVersion(records.listRecordsBy('quote', 'leadId', leadId)),
      id,
      companyId,
      leadId,
      status: 'draft',
      snapshot: null,
      sentAt: null,
      respondedAt: null,
      declineReason: null,
      acceptedByName: null,
      paperSignedOn: null,
      paperPhotoPath: null,
      paperRecordedBy: null,
      customerMemberId: null,
      jointOwnerId: null,
      isBackfilled: false,
      respondedBy: null,
      createdBy: memberId,
      createdAt,
    });
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.create', { name: getCustomerName(records, payload) }),
    text: joinTypedText(payload.fields),
  }),
  getRetryRoute: getEditorRoute,
};

export const updateQuote: MutationDefinition<UpdatePayload> = {
  type: 'quote.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/quotes/{quote_id}', { path: { quote_id: id }, body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }) {
    const quote = records.getRecord('quote', id);
    if (quote?.status === 'draft') {
      records.updateRecord('quote', id, toRecordFields({ ...toQuoteFields(quote), ...patch.changes }));
    }
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.update', { name: getCustomerName(records, payload) }),
    text: joinTypedText(payload.patch.changes),
  }),
  getRetryRoute: getEditorRoute,
};

export const deleteQuote: MutationDefinition<QuoteTarget> = {
  type: 'quote.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/quotes/{quote_id}', { path: { quote_id: id } }),
  applyLocally(records, { id }) {
    if (records.getRecord('quote', id)?.status === 'draft') {
      records.deleteRecord('quote', id);
    }
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.delete', { name: getCustomerName(records, payload) }),
  }),
};

/** Merges the refused save and the saves queued behind it, which gives the values that were typed last. */
export function mergeRejectedChanges(
  entries: readonly QueueEntry[],
  rejectionId: string,
): Partial<QuoteFields> {
  const changes: Partial<QuoteFields> = {};
  for (const { type, payload } of entries.filter(entry => entry.rejection?.id === rejectionId)) {
    if (type === createQuote.type) {
      Object.assign(changes, (payload as CreatePayload).fields);
    } else if (type === updateQuote.type) {
      Object.assign(changes, (payload as UpdatePayload).patch.changes);
    }
  }
  return changes;
}
