import { randomUUID } from 'node:crypto';
import { createQuote, updateQuote } from '../../../src/features/quotes/application/draftMutations';
import { sendQuote } from '../../../src/features/quotes/application/sendMutations';
import {
  buildBlankQuote,
  type QuoteFields,
  toQuoteFields,
} from '../../../src/features/quotes/domain/quoteFields';
import { findSendError } from '../../../src/features/quotes/domain/quoteRules';
import { UNASSIGNED_NUMBER } from '../../../src/features/quotes/domain/quoteVersions';
import type { Schemas } from '../../../src/shared/api';
import type { Quote } from '../../../src/shared/domain/records';
import { defineRoute } from './defineRoute';
import { checkRule, createError } from './errors';
import { getOrCreateMember, sendInvite } from './members';
import type { RequestContext } from './RequestContext';

const FIRST_QUOTE_NUMBER = 1001;

function buildItems(items: Schemas['QuoteItemCreate'][]): QuoteFields['items'] {
  return items.map(item => ({ id: randomUUID(), unit: '', section: '', kind: 'standard', ...item }));
}

function getNextQuoteNumber({ records }: RequestContext): number {
  return Math.max(FIRST_QUOTE_NUMBER, ...records.listRecords('quote').map(quote => quote.number + 1));
}

function checkCanSend({ records }: RequestContext, quote: Quote, body: Schemas['QuoteSend']): void {
  const { id, leadId, status, total, hideLinePrices } = quote;
  const { expectedTotal, expectedHideLinePrices } = body;
  checkRule(total === (expectedTotal ?? total), 'quote_total_changed', `quote ${id} has total=${total}`);
  checkRule(
    hideLinePrices === (expectedHideLinePrices ?? hideLinePrices),
    'quote_price_visibility_changed',
    `quote ${id} has hideLinePrices=${hideLinePrices}`,
  );
  checkRule(status === 'draft', 'quote_not_draft', `quote ${id} has status=${status}`);
  const code = findSendError(toQuoteFields(quote), records.listRecordsBy('quote', 'leadId', leadId), quote);
  if (code) {
    throw createError(422, code, `quote ${id} cannot be sent`);
  }
}

export const quoteRoutes = [
  defineRoute('post', '/quotes', (context, { body }) => {
    context.checkPermission('manageSales');
    const { id = randomUUID(), leadId, items = [], ...otherFields } = body;
    const fields = {
      ...buildBlankQuote(context.company, context.today),
      ...otherFields,
      items: buildItems(items),
    };
    context.applyMutation(createQuote, { id, leadId, fields });
    if (context.getRecord('quote', id).number === UNASSIGNED_NUMBER) {
      context.records.updateRecord('quote', id, { number: getNextQuoteNumber(context) });
    }
    return context.getRecord('quote', id);
  }),

  defineRoute('patch', '/quotes/{quote_id}', (context, { path, body }) => {
    context.checkPermission('manageSales');
    const { id, leadId, status, items, discount } = context.getRecord('quote', path.quote_id);
    checkRule(status === 'draft', 'quote_not_draft', `quote ${id} has status=${status}`);
    const changes = { items: buildItems(body.items ?? items ?? []), discount: body.discount ?? discount };
    context.applyMutation(updateQuote, { id, leadId, patch: { changes, expectedValues: {} } });
    return context.getRecord('quote', id);
  }),

  defineRoute('post', '/quotes/{quote_id}/send', (context, { path, body }) => {
    context.checkPermission('manageSales');
    const quote = context.getRecord('quote', path.quote_id);
    const { id, leadId } = quote;
    const { companyId, email, name } = context.getRecord('lead', leadId);
    checkCanSend(context, quote, body ?? {});
    checkRule(email, 'lead_email_required', `lead ${leadId} has email=null`);
    const customer = getOrCreateMember(context, { companyId, email, name, role: 'customer' });
    if (context.records.listRecordsBy('invite', 'email', email).length === 0) {
      sendInvite(context, customer);
    }
    context.applyMutation(sendQuote, { id, leadId });
    context.records.updateRecord('quote', id, { customerMemberId: customer.id });
    return context.getRecord('quote', id);
  }),

  defineRoute('post', '/quotes/{quote_id}/accept', (context, { path }) => {
    const { id, leadId, status, items, customerMemberId } = context.getRecord('quote', path.quote_id);
    if (customerMemberId !== context.actor.id) {
      throw createError(404, 'not_found', `quote ${id} was not sent to member ${context.actor.id}`);
    }
    checkRule(status === 'sent', 'quote_not_sent', `quote ${id} has status=${status}`);
    context.records.updateRecord('quote', id, { status: 'accepted', respondedAt: context.now });
    context.records.updateRecord('lead', leadId, { status: 'won', updatedAt: context.now });
    return { ...context.getRecord('quote', id), items: items ?? [] };
  }),
];
