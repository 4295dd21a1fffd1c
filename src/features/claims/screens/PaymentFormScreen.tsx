import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, MoneyField, SubmitButton, TextField, useLastKnownRecord } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, MissingRecordScreen, RecordHeading, Screen } from '../../../shared/ui';
import type { ClaimView } from '../domain/claimViews';
import type { JobAccount } from '../domain/jobAccount';
import { useJobAccount } from '../hooks/useJobAccount';
import { usePaymentForm } from '../hooks/usePaymentForm';

interface PaymentFormProps extends ScreenProps<'PaymentForm'> {
  account: JobAccount;
  claim: ClaimView;
}

function PaymentForm({ account, claim, route }: PaymentFormProps): ReactNode {
  const { t } = useTranslation(['claims', 'common']);
  const { form, kind, subtitle, amountHint, menuActions } = usePaymentForm(account, claim, route.params);
  const title = t(route.params.paymentId ? `${kind}.edit` : `${kind}.record`);
  return (
    <Screen
      header={<DetailHeader title={title} menuActions={menuActions} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <RecordHeading title={claim.name} subtitle={subtitle} />
      <MoneyField form={form} name="amount" label={t('payment.amount')} hint={amountHint} />
      <DateField form={form} name="paidOn" label={t(`${kind}.date`)} />
      <TextField
        form={form}
        name="reference"
        label={t('payment.reference')}
        placeholder={t('payment.referencePlaceholder')}
        hint={t('customerCanSee')}
        isOptional
      />
    </Screen>
  );
}

export function PaymentFormScreen({ route }: ScreenProps<'PaymentForm'>): ReactNode {
  const { t } = useTranslation('claims');
  const { jobId, claimId, paymentId } = route.params;
  const account = useJobAccount(jobId);
  const payment = useLastKnownRecord('payment', paymentId);
  const claim = account?.invoicedClaims.find(({ id }) => id === claimId);
  return account && claim && (payment || !paymentId) ? (
    <PaymentForm account={account} claim={claim} route={route} />
  ) : (
    <MissingRecordScreen title={t('payment.edit')} />
  );
}
