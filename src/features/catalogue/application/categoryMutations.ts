import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { applyOrder, getNextOrder } from '../../../shared/domain/ordering';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import type { CategoryFields } from '../domain/categorySchema';

function getCategoryName(records: RecordReader, categoryId: string): string {
  return records.getRecord('colourCategory', categoryId)?.name ?? '';
}

export const createCategory: MutationDefinition<{ id: string; fields: CategoryFields }> = {
  type: 'colourCategory.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/colour-categories', { body: { id, ...fields } }),
  applyLocally(records, { id, fields }, { companyId }) {
    const order = getNextOrder(records.listRecords('colourCategory'));
    records.insertRecord('colourCategory', { ...fields, id, companyId, order });
  },
  describeChange: (_records, { fields }) => ({
    title: t('catalogue:changes.createCategory', { name: fields.name }),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'ColourCategoryForm', params: { rejectionId } }),
};

export const updateCategory: MutationDefinition<{ id: string; patch: Patch<CategoryFields> }> = {
  type: 'colourCategory.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/colour-categories/{category_id}', {
      path: { category_id: id },
      body: toPatchBody(patch),
    }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('colourCategory', id, patch.changes);
  },
  describeChange: (records, { id, patch }) => ({
    title: t('catalogue:changes.update', { name: getCategoryName(records, id) }),
    text: patch.changes.name,
  }),
  getRetryRoute: ({ id }, rejectionId) => ({
    name: 'ColourCategoryForm',
    params: { categoryId: id, rejectionId },
  }),
};

export const reorderCategories: MutationDefinition<{ ids: string[] }> = {
  type: 'colourCategory.reorder',
  getTargetId: () => 'colourCategoryOrder',
  buildRequest: body => buildRequest('put', '/colour-categories/order', { body }),
  applyLocally(records, { ids }) {
    for (const { id, order } of applyOrder(records.listRecords('colourCategory'), ids)) {
      records.updateRecord('colourCategory', id, { order });
    }
  },
  describeChange: () => ({ title: t('catalogue:changes.reorderCategories') }),
};

export const deleteCategory: MutationDefinition<{ id: string }> = {
  type: 'colourCategory.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) =>
    buildRequest('delete', '/colour-categories/{category_id}', { path: { category_id: id } }),
  applyLocally(records, { id }) {
    for (const childType of ['selection', 'colourOption'] as const) {
      records
        .listRecordsBy(childType, 'categoryId', id)
        .forEach(child => records.deleteRecord(childType, child.id));
    }
    records.deleteRecord('colourCategory', id);
  },
  describeChange: (records, { id }) => ({
    title: t('catalogue:changes.deleteCategory', { name: getCategoryName(records, id) }),
  }),
};

export const categoryMutations = [createCategory, updateCategory, reorderCategories, deleteCategory];
