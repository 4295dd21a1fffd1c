import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import type { Message } from '../../../shared/domain/records';
import { getJobStreet, type MutationContext, type MutationDefinition } from '../../../shared/sync';
import type { MessageFields } from '../domain/messageSchema';
import { getReadNumber, UNASSIGNED_NUMBER } from '../domain/threads';

export interface NewMessage extends MessageFields {
  id: string;
  jobId: string;
}

export function buildLocalMessage(payload: NewMessage, context: MutationContext): Message {
  return {
    ...payload,
    companyId: context.companyId,
    number: UNASSIGNED_NUMBER,
    authorId: context.memberId,
    isRecipient: false,
    occurredAt: context.createdAt,
    createdAt: context.createdAt,
  };
}

export const createMessage: MutationDefinition<NewMessage> = {
  type: 'message.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  getFilePaths: ({ photoPaths }) => photoPaths,
  buildRequest: (payload, { createdAt }) =>
    buildRequest('post', '/messages', { body: { ...payload, occurredAt: createdAt } }),
  applyLocally: (records, payload, context) =>
    records.insertRecord('message', buildLocalMessage(payload, context)),
  describeChange: (records, { jobId, text }) => ({
    title: t('messages:changes.create', { street: getJobStreet(records, jobId) }),
    text,
  }),
};

export const markMessageRead: MutationDefinition<Pick<Message, 'id' | 'jobId' | 'number'>> = {
  type: 'message.markRead',
  getTargetId: ({ jobId }) => `readMarker:${jobId}`,
  buildRequest: ({ id }) => buildRequest('post', '/messages/{message_id}/read', { path: { message_id: id } }),
  applyLocally(records, { jobId, number }, { companyId }) {
    if (number > getReadNumber(records.listRecordsBy('readMarker', 'jobId', jobId))) {
      // The server chooses the id of the stored marker.
      records.insertRecord('readMarker', {
        id: `${jobId}/${number}`,
        companyId,
        jobId,
        messageNumber: number,
      });
    }
  },
  describeChange: (records, { jobId }) => ({
    title: t('messages:changes.markRead', { street: getJobStreet(records, jobId) }),
  }),
};

export const messageMutations = [createMessage, markMessageRead];
