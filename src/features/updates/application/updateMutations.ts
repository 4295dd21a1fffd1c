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

/** It sends no `expectedValues`: a boolean holds either the expected or the new value, so it never conflicts. */
export const setEmailNotifications: MutationDefinition<{ memberId: string; emailNotifications: boolean }> = {
  type: 'updates.setEmailNotifications',
  getTargetId: ({ memberId }) => `emailNotifications:${memberId}`,
  buildRequest: ({ emailNotifications }) => buildRequest('patch', '/me', { body: { emailNotifications } }),
  applyLocally(records, { memberId, emailNotifications }) {
    records.updateRecord('member', memberId, { emailNotifications });
  },
  describeChange: (_records, { emailNotifications }) => ({
    title: t(emailNotifications ? 'updates:changes.emailOn' : 'updates:changes.emailOff'),
  }),
};

export const updateMutations = [markUpdatesRead, setEmailNotifications];
