import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, Notice } from '../../../shared/ui';
import { hasPaymentMethod } from '../domain/bankDetails';
import type { Invoice } from '../domain/claimViews';
import { BankDetailsSection } from './BankDetailsSection';

export function InvoicePaymentDetails({ invoice }: { invoice: Invoice }): ReactNode {
  const { t } = useTranslation('claims');
  const { bankDetails, reference, sellerName } = invoice;
  if (!hasPaymentMethod(bankDetails)) {
    return <Notice tone="neutral" message={t('bank.missing', { company: sellerName, reference })} />;
  }
  return (
    <BankDetailsSection details={bankDetails}>
      <DetailRow label={t('bank.reference')} value={reference} />
    </BankDetailsSection>
  );
}
