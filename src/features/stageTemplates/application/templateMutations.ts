import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { applyOrder, getNextOrder } from '../../../shared/domain/ordering';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import { DEFAULT_DURATION_DAYS, type TemplateFields } from '../domain/templateSchema';

function getTemplateName(records: RecordReader, templateId: string): string {
  return records.getRecord('stageTemplate', templateId)?.name ?? '';
}

/** An entry queued by an earlier version has no `durationDays`. */
type NewTemplateFields = Omit<TemplateFields, 'durationDays'> & Partial<TemplateFields>;

export const createTemplate: MutationDefinition<{ id: string; fields: NewTemplateFields }> = {
  type: 'stageTemplate.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/stage-templates', { body: { id, ...fields } }),
  applyLocally(records, { id, fields }, { companyId }) {
    const order = getNextOrder(records.listRecords('stageTemplate'));
    records.insertRecord('stageTemplate', {
      durationDays: DEFAULT_DURATION_DAYS,
      ...fields,
      id,
      companyId,
      order,
      archived: false,
    });
  },
  describeChange: (_records, { fields }) => ({
    title: t('stageTemplates:changes.create', { name: fields.name }),
    text: joinDetails(...fields.checklist),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'StageTemplateForm', params: { rejectionId } }),
};

export const updateTemplate: MutationDefinition<{ id: string; patch: Patch<TemplateFields> }> = {
  type: 'stageTemplate.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/stage-templates/{template_id}', {
      path: { template_id: id },
      body: toPatchBody(patch),
    }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('stageTemplate', id, patch.changes);
  },
  describeChange: (records, { id, patch: { changes } }) => ({
    title: t('stageTemplates:changes.update', { name: getTemplateName(records, id) }),
    text: joinDetails(changes.name, ...(changes.checklist ?? [])),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({
    name: 'StageTemplateForm',
    params: { templateId: id, rejectionId },
  }),
};

export const setTemplateArchived: MutationDefinition<{ id: string; archived: boolean }> = {
  type: 'stageTemplate.setArchived',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, archived }) =>
    buildRequest('patch', '/stage-templates/{template_id}', {
      path: { template_id: id },
      body: { archived },
    }),
  applyLocally(records, { id, archived }) {
    records.updateRecord('stageTemplate', id, { archived });
  },
  describeChange: (records, { id, archived }) => ({
    title: t(archived ? 'stageTemplates:changes.archive' : 'stageTemplates:changes.restore', {
      name: getTemplateName(records, id),
    }),
  }),
};

export const reorderTemplates: MutationDefinition<{ ids: string[] }> = {
  type: 'stageTemplate.reorder',
  getTargetId: () => 'stageTemplateOrder',
  buildRequest: body => buildRequest('put', '/stage-templates/order', { body }),
  applyLocally(records, { ids }) {
    for (const { id, order } of applyOrder(records.listRecords('stageTemplate'), ids)) {
      records.updateRecord('stageTemplate', id, { order });
    }
  },
  describeChange: () => ({ title: t('stageTemplates:changes.reorder') }),
};

export const deleteTemplate: MutationDefinition<{ id: string }> = {
  type: 'stageTemplate.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) =>
    buildRequest('delete', '/stage-templates/{template_id}', { path: { template_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('stageTemplate', id);
  },
  describeChange: (records, { id }) => ({
    title: t('stageTemplates:changes.delete', { name: getTemplateName(records, id) }),
  }),
};

export const stageTemplateMutations = [
  createTemplate,
  updateTemplate,
  setTemplateArchived,
  reorderTemplates,
  deleteTemplate,
];
