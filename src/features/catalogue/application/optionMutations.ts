import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import type { OptionFields } from '../domain/optionSchema';

function getOptionName(records: RecordReader, optionId: string): string {
  return records.getRecord('colourOption', optionId)?.name ?? '';
}

export const createOption: MutationDefinition<{ id: string; categoryId: string; fields: OptionFields }> = {
  type: 'colourOption.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  getFilePaths: ({ fields }) => (fields.imagePath ? [fields.imagePath] : []),
  buildRequest: ({ id, categoryId, fields }) =>
    buildRequest('post', '/colour-options', { body: { id, categoryId, ...fields } }),
  applyLocally(records, { id, categoryId, fields }, { companyId }) {
    records.insertRecord('colourOption', { ...fields, id, categoryId, companyId });
  },
  describeChange: (_records, { fields }) => ({
    title: t('catalogue:changes.createOption', { name: fields.name }),
    text: joinDetails(fields.hex, fields.upgradePrice),
  }),
  getRetryRoute: ({ categoryId }, rejectionId) => ({
    name: 'ColourOptionForm',
    params: { categoryId, rejectionId },
  }),
};

export const updateOption: MutationDefinition<{
  id: string;
  categoryId: string;
  patch: Patch<OptionFields>;
}> = {
  type: 'colourOption.update',
  getTargetId: ({ id }) => id,
  getFilePaths: ({ patch }) => (patch.changes.imagePath ? [patch.changes.imagePath] : []),
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/colour-options/{option_id}', {
      path: { option_id: id },
      body: toPatchBody(patch),
    }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('colourOption', id, patch.changes);
  },
  describeChange: (records, { id, patch: { changes } }) => ({
    title: t('catalogue:changes.update', { name: getOptionName(records, id) }),
    text: joinDetails(changes.name, changes.hex, changes.upgradePrice),
  }),
  getRetryRoute: ({ id, categoryId }, rejectionId) => ({
    name: 'ColourOptionForm',
    params: { categoryId, optionId: id, rejectionId },
  }),
};

export const setOptionActive: MutationDefinition<{ id: string; active: boolean }> = {
  type: 'colourOption.setActive',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, active }) =>
    buildRequest('patch', '/colour-options/{option_id}', { path: { option_id: id }, body: { active } }),
  applyLocally(records, { id, active }) {
    records.updateRecord('colourOption', id, { active });
  },
  describeChange: (records, { id, active }) => ({
    title: t(active ? 'catalogue:changes.activateOption' : 'catalogue:changes.deactivateOption', {
      name: getOptionName(records, id),
    }),
  }),
};

export const deleteOption: MutationDefinition<{ id: string }> = {
  type: 'colourOption.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) =>
    buildRequest('delete', '/colour-options/{option_id}', { path: { option_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('colourOption', id);
  },
  describeChange: (records, { id }) => ({
    title: t('catalogue:changes.deleteOption', { name: getOptionName(records, id) }),
  }),
};

export const optionMutations = [createOption, updateOption, setOptionActive, deleteOption];
