import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import type { PriceListFields } from '../domain/priceListFields';

function joinTypedText({ code, description, unitPrice, unit, section }: Partial<PriceListFields>): string {
  return joinDetails(code, description, unitPrice, unit, section);
}

function getDescription(records: RecordReader, id: string): string {
  return records.getRecord('priceListItem', id)?.description ?? '';
}

export const createPriceListItem: MutationDefinition<{ id: string; fields: PriceListFields }> = {
  type: 'priceListItem.create',
  isCreate: true,
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, fields }) => buildRequest('post', '/price-list-items', { body: { id, ...fields } }),
  applyLocally(records, { id, fields }, { companyId }) {
    records.insertRecord('priceListItem', { ...fields, id, companyId });
  },
  describeChange: (_records, { fields }) => ({
    title: t('priceList:changes.create', { description: fields.description }),
    text: joinTypedText(fields),
  }),
  getRetryRoute: (_payload, rejectionId) => ({ name: 'PriceListItem', params: { rejectionId } }),
};

export const updatePriceListItem: MutationDefinition<{ id: string; patch: Patch<PriceListFields> }> = {
  type: 'priceListItem.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/price-list-items/{item_id}', { path: { item_id: id }, body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('priceListItem', id, patch.changes);
  },
  describeChange: (records, { id, patch }) => ({
    title: t('priceList:changes.update', { description: getDescription(records, id) }),
    text: joinTypedText(patch.changes),
  }),
  getRetryRoute: ({ id }, rejectionId) => ({ name: 'PriceListItem', params: { itemId: id, rejectionId } }),
};

export const deletePriceListItem: MutationDefinition<{ id: string }> = {
  type: 'priceListItem.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/price-list-items/{item_id}', { path: { item_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('priceListItem', id);
  },
  describeChange: (records, { id }) => ({
    title: t('priceList:changes.delete', { description: getDescription(records, id) }),
  }),
};

export const priceListMutations = [createPriceListItem, updatePriceListItem, deletePriceListItem];
