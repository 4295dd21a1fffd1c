import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../../shared/sync';
import { DetailRow, ListGroup, Section } from '../../../shared/ui';
import type { BankDetails } from '../domain/bankDetails';
import { getBankCodeLabel } from '../domain/claimLabels';

interface BankDetailsSectionProps {
  details: BankDetails;
  /** A further `DetailRow`, which precedes the instructions. */
  children?: ReactNode;
}

export function BankDetailsSection({ details, children }: BankDetailsSectionProps): ReactNode {
  const { t } = useTranslation('claims');
  const rows = [
    { label: t('bank.accountName'), value: details.accountName },
    { label: getBankCodeLabel(useCompany().country), value: details.bankCode },
    { label: t('bank.accountNumber'), value: details.accountNumber },
  ];
  return (
    <Section title={t('bank.howToPay')}>
      <ListGroup>
        {rows.map(row => (row.value ? <DetailRow key={row.label} {...row} /> : null))}
        {children}
        {details.paymentInstructions ? (
          <DetailRow label={t('bank.instructions')} value={details.paymentInstructions} />
        ) : null}
      </ListGroup>
    </Section>
  );
}
