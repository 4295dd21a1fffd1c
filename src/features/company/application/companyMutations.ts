import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import type { Company } from '../../../shared/domain/records';
import { type MutationDefinition, type Patch, toPatchBody } from '../../../shared/sync';
import type { CompanyFields } from '../domain/companyFields';
import { formatSettings } from '../domain/settingLabels';
import { listChangedSections, listSettingNames, SETTINGS_SECTIONS } from '../domain/settingsSections';

function describeFields(company: Company, changes: Partial<CompanyFields>): string {
  const values = formatSettings({ ...(company as CompanyFields), ...changes });
  return listSettingNames(SETTINGS_SECTIONS)
    .filter(name => name in changes)
    .map(name =>
      t('company:changes.field', {
        label: t(`company:fields.${name}`),
        value: values[name] || t('company:notSet'),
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
  describeChange(records, { id, patch }) {
    const company = records.getRecord('company', id);
    return { title: t('company:changes.update'), text: company && describeFields(company, patch.changes) };
  },
  getRetryRoute: ({ patch }, rejectionId) => ({
    name: 'CompanySettingsSection',
    params: { sections: listChangedSections(patch.changes), rejectionId },
  }),
};

export const companyMutations = [updateCompany];
