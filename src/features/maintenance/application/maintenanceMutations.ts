import { t } from 'i18next';
import { type ApiRequest, buildRequest, type Schemas } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import type { RequestFields, RequestFormValues, StatusFields } from '../domain/requestSchemas';

function getRequestTitle(records: RecordReader, requestId: string): string {
  return records.getRecord('maintenanceRequest', requestId)?.title ?? '';
}

function buildPatchRequest(requestId: string, body: Schemas['MaintenanceRequestUpdate']): ApiRequest {
  return buildRequest('patch', '/maintenance-requests/{request_id}', {
    path: { request_id: requestId },
    body,
  });
}

export const createRequest: MutationDefinition<{ id: string; jobId: string; fields: RequestFormValues }> = {
  type: 'maintenanceRequest.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  getFilePaths: ({ fields }) => fields.photoPaths,
  buildRequest: ({ id, jobId, fields }) =>
    buildRequest('post', '/maintenance-requests', { body: { id, jobId, ...fields } }),
  applyLocally(records, { id, jobId, fields }, { companyId, memberId, createdAt }) {
    records.insertRecord('maintenanceRequest', {
      ...fields,
      id,
      companyId,
      jobId,
      raisedBy: memberId,
      assigneeId: null,
      status: 'open',
      scheduledDate: null,
      createdAt,
      resolvedAt: null,
    });
  },
  describeChange: (_records, { fields: { title, description, area } }) => ({
    title: t('maintenance:changes.create', { title }),
    text: joinDetails(area, description),
  }),
  getRetryRoute: ({ jobId }, rejectionId) => ({ name: 'RequestForm', params: { jobId, rejectionId } }),
};

export const updateRequest: MutationDefinition<{ id: string; jobId: string; patch: Patch<RequestFields> }> = {
  type: 'maintenanceRequest.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) => buildPatchRequest(id, toPatchBody(patch)),
  applyLocally(records, { id, patch }) {
    records.updateRecord('maintenanceRequest', id, patch.changes);
  },
  describeChange: (records, { id, patch: { changes } }) => ({
    title: t('maintenance:changes.update', { title: getRequestTitle(records, id) }),
    text: joinDetails(
      changes.title,
      changes.area,
      changes.description,
      changes.priority && t(`maintenance:priority.${changes.priority}`),
    ),
  }),
  getRetryRoute: ({ id, jobId }, rejectionId) => ({
    name: 'RequestForm',
    params: { jobId, requestId: id, rejectionId },
  }),
};

export const assignRequest: MutationDefinition<{
  id: string;
  assigneeId: string | null;
  expectedAssigneeId: string | null;
}> = {
  type: 'maintenanceRequest.assign',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, assigneeId, expectedAssigneeId }) =>
    buildPatchRequest(id, { assigneeId, expectedValues: { assigneeId: expectedAssigneeId } }),
  applyLocally(records, { id, assigneeId }) {
    records.updateRecord('maintenanceRequest', id, { assigneeId });
  },
  describeChange: (records, { id, assigneeId }) => ({
    title: t('maintenance:changes.assign', { title: getRequestTitle(records, id) }),
    text: assigneeId ? records.getRecord('member', assigneeId)?.name : t('maintenance:unassigned'),
  }),
};

export const createComment: MutationDefinition<{ id: string; requestId: string; text: string }> = {
  type: 'comment.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: comment => buildRequest('post', '/comments', { body: comment }),
  applyLocally(records, comment, { companyId, memberId, createdAt }) {
    records.insertRecord('comment', { ...comment, companyId, authorId: memberId, createdAt });
  },
  describeChange: (records, { requestId, text }) => ({
    title: t('maintenance:changes.comment', { title: getRequestTitle(records, requestId) }),
    text,
  }),
  getRetryRoute: ({ requestId }, rejectionId) => ({
    name: 'RequestDetail',
    params: { requestId, rejectionId },
  }),
};

interface StatusChange {
  id: string;
  fields: Pick<StatusFields, 'status'> & Partial<StatusFields>;
  expectedValues: StatusFields;
  comment: { id: string; text: string } | null;
}

export const setRequestStatus: MutationDefinition<StatusChange> = {
  type: 'maintenanceRequest.setStatus',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields, expectedValues, comment }) =>
    buildPatchRequest(id, { ...fields, comment, expectedValues }),
  applyLocally(records, { id, fields, comment }, context) {
    const resolvedAt = fields.status === 'resolved' ? context.createdAt : null;
    records.updateRecord('maintenanceRequest', id, { ...fields, resolvedAt });
    if (comment) {
      createComment.applyLocally(records, { ...comment, requestId: id }, context);
    }
  },
  describeChange: (records, { id, fields, comment }) => ({
    title: t('maintenance:changes.setStatus', {
      title: getRequestTitle(records, id),
      status: t(`maintenance:status.${fields.status}`),
    }),
    text: comment?.text,
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'RequestDetail', params: { requestId: id, rejectionId } }),
};

export const maintenanceMutations = [
  createRequest,
  updateRequest,
  assignRequest,
  setRequestStatus,
  createComment,
];
