import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import type { MutationDefinition } from '../../../shared/sync';

/** `readAt` is the `createdAt` of the newest event seen, so the phone's clock plays no part. */
export const markUpdatesRead: MutationDefinition<{ memberId: string; readAt: string }> = {
  type: 'updates.markRead',
  getTargetId: ({ memberId }) => `updates:${memberId}`,
  buildRequest: ({ readAt }) => buildRequest('post', '/updates/read', { body: { readAt } }),
  applyLocally(records, { memberId, readAt }) {
    if (readAt > (records.getRecord('member', memberId)?.updatesReadAt ?? '')) {
      records.updateRecord('member', memberId, { updatesReadAt: readAt });
    }
  },
  describeChange: () => ({ title: t('updates:changes.markRead') }),
};

export const updateMutations = [markUpdatesRead];
