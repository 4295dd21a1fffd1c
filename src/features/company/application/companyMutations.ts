import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { type MutationDefinition, type Patch, toPatchBody } from '../../../shared/sync';
import type { CompanyFields } from '../domain/companyFields';

function describeFields(changes: Partial<CompanyFields>): string {
  return Object.entries(changes.logoPath ? { ...changes, logoPath: t('company:changes.newLogo') } : changes)
    .map(([name, value]) =>
      t('company:changes.field', {
        label: t(`company:fields.${name as keyof CompanyFields}`),
        value: [value].flat().join(', ') || t('company:notSet'),
      }),
    )
    .join('\n');
}

export const updateCompany: MutationDefinition<{ id: string; patch: Patch<CompanyFields> }> = {
  type: 'company.update',
  getTargetId: ({ id }) => id,
  getFilePaths: ({ patch }) => (patch.changes.logoPath ? [patch.changes.logoPath] : []),
  buildRequest: ({ patch }) => buildRequest('patch', '/company', { body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('company', id, patch.changes);
  },
  describeChange: (_records, { patch }) => ({
    title: t('company:changes.update'),
    text: describeFields(patch.changes),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'CompanySettings', params: { rejectionId } }),
};

export const companyMutations = [updateCompany];
