import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Payment } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatFullDate } from '../../../shared/i18n/formatDates';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecord } from '../../../shared/sync';
import { ListGroup, ListRow, PendingPill, Section } from '../../../shared/ui';
import { getSignedAmount } from '../domain/jobAccount';
import { AmountText } from './AmountText';

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const canEdit = usePermission('manageClaims');
  const { id: paymentId, jobId, claimId } = payment;
  const claim = useRecord('claim', claimId);
  return (
    <ListRow
      title={formatFullDate(payment.paidOn)}
      subtitle={joinDetails(payment.isRefund ? t('refund.name') : claim?.name, payment.reference)}
      summary={
        <>
          <AmountText amount={getSignedAmount(payment)} />
          <PendingPill recordId={paymentId} />
        </>
      }
      onPress={canEdit ? () => navigation.navigate('PaymentForm', { jobId, claimId, paymentId }) : undefined}
    />
  );
}

export function PaymentsSection({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation('claims');
  if (payments.length === 0) {
    return null;
  }
  return (
    <Section title={t('money.payments')}>
      <ListGroup>
        {payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </ListGroup>
    </Section>
  );
}
