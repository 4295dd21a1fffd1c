import { t } from 'i18next';
import { buildRequest, type Schemas } from '../../../shared/api';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import type { MutationDefinition } from '../../../shared/sync';
import { findRecipientEmail, findRecipientId } from '../domain/recipient';
import { getCustomerName, getDetailRoute, getEditorRoute, type QuoteTarget } from './quoteTarget';

export const addLeadEmail: MutationDefinition<QuoteTarget & { email: string }> = {
  type: 'quote.addLeadEmail',
  // The target is the quote, so that a refusal also holds back the send that named `email`.
  getTargetId: ({ id }) => id,
  buildRequest: ({ leadId, email }) =>
    buildRequest('patch', '/leads/{lead_id}', {
      path: { lead_id: leadId },
      body: { email, expectedValues: { email: null } },
    }),
  applyLocally(records, { leadId, email }) {
    records.updateRecord('lead', leadId, { email });
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.addEmail', { name: getCustomerName(records, payload) }),
    text: payload.email,
  }),
  getRetryRoute: getEditorRoute,
};

export const sendQuote: MutationDefinition<QuoteTarget & Schemas['QuoteSend']> = {
  type: 'quote.send',
  getTargetId: ({ id }) => id,
  // After a refused correction of the lead's e-mail, the quote would go to the old address.
  getDependencyIds: ({ leadId }) => [leadId],
  buildRequest: ({ id, expectedTotal, expectedHideLinePrices, expectedTerms }) =>
    buildRequest('post', '/quotes/{quote_id}/send', {
      path: { quote_id: id },
      body: { expectedTotal, expectedHideLinePrices, expectedTerms },
    }),
  applyLocally(records, { id, leadId }, { companyId, createdAt }) {
    const lead = records.getRecord('lead', leadId);
    const company = records.getRecord('company', companyId);
    if (!lead || !company || records.getRecord('quote', id)?.status !== 'draft') {
      return;
    }
    const versions = records.listRecordsBy('quote', 'leadId', leadId);
    const customerMemberId = findRecipientId(versions);
    const recipient = customerMemberId ? records.getRecord('member', customerMemberId) : undefined;
    const snapshot = {
      companyName: company.name,
      taxNumber: company.taxNumber,
      licenceNumber: company.licenceNumber,
      taxRate: company.taxRate,
      currency: company.currency,
      customerName: lead.name,
      customerEmail: findRecipientEmail(lead, versions, recipient) ?? '',
      siteAddress: lead.siteAddress,
    };
    versions
      .filter(({ status }) => status === 'draft' || status === 'sent')
      .forEach(version => records.updateRecord('quote', version.id, { status: 'superseded' }));
    records.updateRecord('quote', id, {
      status: 'sent',
      sentAt: createdAt,
      customerMemberId,
      jointOwnerId: lead.jointOwnerId,
      snapshot,
    });
    records.updateRecord('lead', leadId, { status: 'quoted', updatedAt: createdAt });
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.send', { name: getCustomerName(records, payload) }),
  }),
  getRetryRoute: getEditorRoute,
};

export const changeRecipient: MutationDefinition<QuoteTarget & { email: string }> = {
  type: 'quote.changeRecipient',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, email }) =>
    buildRequest('post', '/quotes/{quote_id}/recipient', { path: { quote_id: id }, body: { email } }),
  applyLocally(records, { leadId, email }, { createdAt }) {
    const customerMemberId = records.listRecordsBy('member', 'email', email)[0]?.id ?? null;
    for (const { id, snapshot, respondedAt } of records.listRecordsBy('quote', 'leadId', leadId)) {
      if (snapshot) {
        records.updateRecord('quote', id, {
          customerMemberId,
          snapshot: respondedAt ? snapshot : { ...snapshot, customerEmail: email },
        });
      }
    }
    records.updateRecord('lead', leadId, { email, updatedAt: createdAt });
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.changeRecipient', { name: getCustomerName(records, payload) }),
    text: payload.email,
  }),
  getRetryRoute: getDetailRoute,
};

export const extendQuote: MutationDefinition<QuoteTarget & { validUntil: string }> = {
  type: 'quote.extend',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, validUntil }) =>
    buildRequest('post', '/quotes/{quote_id}/extend', { path: { quote_id: id }, body: { validUntil } }),
  applyLocally(records, { id, validUntil }) {
    records.updateRecord('quote', id, { validUntil });
  },
  describeChange: (records, payload) => ({
    title: t('quotes:changes.extend', { name: getCustomerName(records, payload) }),
    text: t('quotes:validity.until', { date: formatFullDate(payload.validUntil) }),
  }),
  getRetryRoute: getDetailRoute,
};
