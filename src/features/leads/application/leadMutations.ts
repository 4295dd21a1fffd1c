import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { formatPhone } from '../../../shared/domain/phones';
import type { Lead } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import {
  type MutationDefinition,
  type Patch,
  type RecordEditor,
  type RecordReader,
  toPatchBody,
} from '../../../shared/sync';
import { applyCall, applyStatusChange, type CallFields } from '../domain/leadHistory';
import type { LeadFields } from '../domain/leadSchema';
import type { LeadStatus } from '../domain/leadStatus';

function getLeadName(records: RecordReader, leadId: string): string {
  return records.getRecord('lead', leadId)?.name ?? '';
}

function transformLead(records: RecordEditor, leadId: string, transform: (lead: Lead) => Lead): void {
  const lead = records.getRecord('lead', leadId);
  if (lead) {
    records.updateRecord('lead', leadId, transform(lead));
  }
}

function joinTypedText({ name, phone, email, siteAddress, notes }: Partial<LeadFields>): string {
  return joinDetails(name, phone && formatPhone(phone), email, siteAddress, notes);
}

export const createLead: MutationDefinition<{ id: string; fields: LeadFields }> = {
  type: 'lead.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/leads', { body: { id, ...fields } }),
  applyLocally(records, { id, fields }, { companyId, memberId, createdAt }) {
    records.insertRecord('lead', {
      ...fields,
      id,
      companyId,
      status: 'new',
      lostReason: null,
      history: [],
      jointOwnerId: null,
      isBackfilled: false,
      createdBy: memberId,
      createdAt,
      updatedAt: createdAt,
    });
  },
  describeChange: (_records, { fields: { name, ...details } }) => ({
    title: t('leads:changes.create', { name }),
    text: joinTypedText(details),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'LeadForm', params: { rejectionId } }),
};

export const updateLead: MutationDefinition<{ id: string; patch: Patch<LeadFields> }> = {
  type: 'lead.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/leads/{lead_id}', { path: { lead_id: id }, body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }, { createdAt }) {
    records.updateRecord('lead', id, { ...patch.changes, updatedAt: createdAt });
  },
  describeChange: (records, { id, patch }) => ({
    title: t('leads:changes.update', { name: getLeadName(records, id) }),
    text: joinTypedText(patch.changes),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'LeadForm', params: { leadId: id, rejectionId } }),
};

export const setLeadStatus: MutationDefinition<{
  id: string;
  status: LeadStatus;
  expectedStatus: LeadStatus;
  lostReason?: string;
}> = {
  type: 'lead.setStatus',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, status, expectedStatus, lostReason }, { createdAt }) =>
    buildRequest('patch', '/leads/{lead_id}', {
      path: { lead_id: id },
      body: { status, lostReason, occurredAt: createdAt, expectedValues: { status: expectedStatus } },
    }),
  applyLocally(records, { id, status, lostReason }, { memberId, createdAt }) {
    const origin = { actorId: memberId, occurredAt: createdAt };
    transformLead(records, id, lead => applyStatusChange(lead, status, origin, lostReason));
    const sentQuote = records.listRecordsBy('quote', 'leadId', id).find(quote => quote.status === 'sent');
    if (status === 'lost' && sentQuote) {
      records.updateRecord('quote', sentQuote.id, { status: 'superseded' });
    }
  },
  describeChange: (records, { id, status, lostReason }) => ({
    text: lostReason,
    title: t('leads:changes.setStatus', {
      name: getLeadName(records, id),
      status: t(`leads:status.${status}`),
    }),
  }),
};

export const logCall: MutationDefinition<{ id: string; leadId: string; fields: CallFields }> = {
  type: 'lead.logCall',
  getTargetId: ({ leadId }) => leadId,
  buildRequest: ({ id, leadId, fields }, { createdAt }) =>
    buildRequest('post', '/leads/{lead_id}/calls', {
      path: { lead_id: leadId },
      body: { id, ...fields, occurredAt: createdAt },
    }),
  applyLocally(records, { id, leadId, fields }, { memberId, createdAt }) {
    const origin = { actorId: memberId, occurredAt: createdAt };
    transformLead(records, leadId, lead => applyCall(lead, id, fields, origin));
  },
  describeChange: (records, { leadId, fields }) => ({
    title: t('leads:call.title', { name: getLeadName(records, leadId) }),
    text: fields.note,
  }),
};

export const deleteLead: MutationDefinition<{ id: string }> = {
  type: 'lead.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/leads/{lead_id}', { path: { lead_id: id } }),
  applyLocally(records, { id }) {
    records.listRecordsBy('quote', 'leadId', id).forEach(quote => records.deleteRecord('quote', quote.id));
    records.deleteRecord('lead', id);
  },
  describeChange: (records, { id }) => ({
    title: t('leads:changes.delete', { name: getLeadName(records, id) }),
  }),
};

export const leadMutations = [createLead, updateLead, setLeadStatus, logCall, deleteLead];
