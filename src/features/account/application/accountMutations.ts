import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { formatPhone } from '../../../shared/domain/phones';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, toPatchBody } from '../../../shared/sync';
import type { ProfileFields } from '../domain/accountSchemas';

export const updateProfile: MutationDefinition<{ memberId: string; patch: Patch<ProfileFields> }> = {
  type: 'account.updateProfile',
  getTargetId: ({ memberId }) => memberId,
  buildRequest: ({ patch }) => buildRequest('patch', '/me', { body: toPatchBody(patch) }),
  applyLocally(records, { memberId, patch }) {
    records.updateRecord('member', memberId, patch.changes);
  },
  describeChange: (_records, { patch }) => ({
    title: t('account:profile.change'),
    text: joinDetails(patch.changes.name, patch.changes.phone && formatPhone(patch.changes.phone)),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'Profile', params: { rejectionId } }),
};

export const accountMutations = [updateProfile];
