import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import { describeLines } from '../../lineItems';
import type { TemplateFields } from '../domain/templateFields';

function joinTypedText({ name, items = [], inclusions, exclusions }: Partial<TemplateFields>): string {
  return [name, ...describeLines(items), inclusions, exclusions].filter(Boolean).join('\n');
}

function getTemplateName(records: RecordReader, id: string): string {
  return records.getRecord('houseTemplate', id)?.name ?? '';
}

export const createHouseTemplate: MutationDefinition<{ id: string; fields: TemplateFields }> = {
  type: 'houseTemplate.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/house-templates', { body: { id, ...fields } }),
  applyLocally(records, { id, fields }, { companyId }) {
    records.insertRecord('houseTemplate', { ...fields, id, companyId });
  },
  describeChange: (_records, { fields }) => ({
    title: t('houseTemplates:changes.create', { name: fields.name }),
    text: joinTypedText(fields),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'HouseTemplate', params: { rejectionId } }),
};

export const updateHouseTemplate: MutationDefinition<{ id: string; patch: Patch<TemplateFields> }> = {
  type: 'houseTemplate.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/house-templates/{template_id}', {
      path: { template_id: id },
      body: toPatchBody(patch),
    }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('houseTemplate', id, patch.changes);
  },
  describeChange: (records, { id, patch }) => ({
    title: t('houseTemplates:changes.update', { name: getTemplateName(records, id) }),
    text: joinTypedText(patch.changes),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({
    name: 'HouseTemplate',
    params: { templateId: id, rejectionId },
  }),
};

export const deleteHouseTemplate: MutationDefinition<{ id: string }> = {
  type: 'houseTemplate.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) =>
    buildRequest('delete', '/house-templates/{template_id}', { path: { template_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('houseTemplate', id);
  },
  describeChange: (records, { id }) => ({
    title: t('houseTemplates:changes.delete', { name: getTemplateName(records, id) }),
  }),
};

export const houseTemplateMutations = [createHouseTemplate, updateHouseTemplate, deleteHouseTemplate];
