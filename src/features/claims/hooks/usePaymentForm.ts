import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isNegative, isZero, negateMoney, parseDecimal, subtractMoney } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload, useToday } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm, useToast } from '../../../shared/ui';
import { createPayment, deletePayment, updatePayment } from '../application/paymentMutations';
import { createPaymentSchema, type PaymentFields } from '../domain/claimSchemas';
import type { ClaimView } from '../domain/claimViews';
import type { JobAccount } from '../domain/jobAccount';
import { useAmountFormatter } from './useAmountFormatter';
import { useJobParties } from './useJobParties';

interface PaymentFormViewModel {
  form: AppForm<PaymentFields>;
  /** Selects the wording. */
  kind: 'payment' | 'refund';
  subtitle: string;
  /** What the typed amount would leave owing. */
  amountHint: string | undefined;
  menuActions: MenuAction[];
}

export function usePaymentForm(
  account: JobAccount,
  claim: ClaimView,
  { jobId, claimId, paymentId, rejectionId, ...params }: RouteParams['PaymentForm'],
): PaymentFormViewModel {
  const { t } = useTranslation(['claims', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showToast = useToast();
  const formatAmount = useAmountFormatter();
  const today = useToday();
  const { street } = useJobParties(jobId);
  const [original] = useState(useRecord('payment', paymentId));
  const rejectedCreate = useRejectedPayload(createPayment, rejectionId);
  const rejectedUpdate = useRejectedPayload(updatePayment, rejectionId);
  const isRefund = original?.isRefund ?? params.isRefund ?? false;
  const kind = isRefund ? 'refund' : 'payment';
  const fullAmount = isRefund ? negateMoney(account.totals.owing) : claim.balance;
  const { amount, paidOn, reference } = {
    ...(original ?? { amount: isZero(fullAmount) ? '' : fullAmount, paidOn: today, reference: '' }),
    ...rejectedCreate?.fields,
    ...rejectedUpdate?.patch.changes,
  };

  async function savePayment(fields: PaymentFields): Promise<void> {
    const patch = original && buildPatch<PaymentFields>(original, fields);
    if (!original) {
      const id = rejectedCreate?.id ?? generateId();
      await mutate(createPayment, { id, jobId, claimId, isRefund, fields }, { rejectionId });
      showToast(t(`${kind}.recorded`, { amount: formatAmount(fields.amount) }));
    } else if (patch) {
      await mutate(updatePayment, { id: original.id, jobId, claimId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createPaymentSchema(today),
    defaultValues: { amount, paidOn, reference },
    onSubmit: savePayment,
  });
  useUnsavedChangesGuard(form, original || rejectionId ? undefined : `${kind}.${claimId}`);
  const typedAmount = parseDecimal(useWatch({ control: form.control, name: 'amount' }));

  function describeRemainder(remainder: string): string {
    if (isZero(remainder)) {
      return t(`${kind}.inFull`);
    }
    return isNegative(remainder)
      ? t(`${kind}.excess`, { amount: formatAmount(negateMoney(remainder)) })
      : t(`${kind}.remainder`, { amount: formatAmount(remainder) });
  }

  const confirmDelete = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t(`${kind}.deleteTitle`),
      message: t('payment.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deletePayment, { id, jobId, claimId });
      navigation.goBack();
    }
  });

  return {
    form,
    kind,
    subtitle: joinDetails(claim.invoice?.reference, street),
    amountHint:
      typedAmount && !original
        ? describeRemainder(subtractMoney(fullAmount, typedAmount.toFixed()))
        : undefined,
    menuActions: original
      ? [
          {
            label: t(`${kind}.delete`),
            icon: Trash2,
            isDestructive: true,
            onPress: () => confirmDelete.run(original.id),
          },
        ]
      : [],
  };
}
