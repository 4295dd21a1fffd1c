import { t } from 'i18next';
import { buildRequest } from '../../../shared/api';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { type MutationDefinition, type Patch, type RecordReader, toPatchBody } from '../../../shared/sync';
import type { PaymentFields } from '../domain/claimSchemas';

interface PaymentTarget {
  id: string;
  jobId: string;
  claimId: string;
}

function getInvoiceReference(records: RecordReader, claimId: string): string {
  return records.getRecord('claim', claimId)?.invoice?.reference ?? '';
}

function describeFields({ amount, paidOn, reference }: Partial<PaymentFields>): string {
  return joinDetails(amount, paidOn && formatFullDate(paidOn), reference);
}

export const createPayment: MutationDefinition<PaymentTarget & { isRefund: boolean; fields: PaymentFields }> =
  {
    type: 'payment.create',
    isCreate: true,
    getTargetId: ({ id }) => id,
    buildRequest: ({ id, claimId, isRefund, fields }) =>
      buildRequest('post', '/payments', { body: { id, claimId, isRefund, ...fields } }),
    applyLocally(records, { fields, ...payment }, { companyId, memberId, createdAt }) {
      records.insertRecord('payment', { ...payment, ...fields, companyId, createdBy: memberId, createdAt });
    },
    describeChange: (records, { claimId, isRefund, fields }) => ({
      title: t(isRefund ? 'claims:changes.createRefund' : 'claims:changes.createPayment', {
        reference: getInvoiceReference(records, claimId),
      }),
      text: describeFields(fields),
    }),
    getRetryRoute: ({ jobId, claimId, isRefund }, rejectionId) => ({
      name: 'PaymentForm',
      params: { jobId, claimId, isRefund, rejectionId },
    }),
  };

export const updatePayment: MutationDefinition<PaymentTarget & { patch: Patch<PaymentFields> }> = {
  type: 'payment.update',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id, patch }) =>
    buildRequest('patch', '/payments/{payment_id}', { path: { payment_id: id }, body: toPatchBody(patch) }),
  applyLocally(records, { id, patch }) {
    records.updateRecord('payment', id, patch.changes);
  },
  describeChange: (records, { claimId, patch }) => ({
    title: t('claims:changes.updatePayment', { reference: getInvoiceReference(records, claimId) }),
    text: describeFields(patch.changes),
  }),
  getRetryRoute: ({ id, jobId, claimId }, rejectionId) => ({
    name: 'PaymentForm',
    params: { jobId, claimId, paymentId: id, rejectionId },
  }),
};

export const deletePayment: MutationDefinition<PaymentTarget> = {
  type: 'payment.delete',
  getTargetId: ({ id }) => id,
  buildRequest: ({ id }) => buildRequest('delete', '/payments/{payment_id}', { path: { payment_id: id } }),
  applyLocally(records, { id }) {
    records.deleteRecord('payment', id);
  },
  describeChange: (records, { claimId }) => ({
    title: t('claims:changes.deletePayment', { reference: getInvoiceReference(records, claimId) }),
  }),
};

export const paymentMutations = [createPayment, updatePayment, deletePayment];
