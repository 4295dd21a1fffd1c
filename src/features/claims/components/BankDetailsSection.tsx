import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompany } from '../../../shared/sync';
import { DetailRow, ListGroup, Section } from '../../../shared/ui';
import { getBankCodeLabel } from '../domain/claimLabels';
import type { Invoice } from '../domain/claimViews';

interface BankDetailsSectionProps {
  details: Invoice['bankDetails'];
  /** A further `DetailRow`. */
  children?: ReactNode;
}

export function BankDetailsSection({ details, children }: BankDetailsSectionProps): ReactNode {
  const { t } = useTranslation('claims');
  const rows = [
    { label: t('bank.accountName'), value: details.accountName },
    { label: getBankCodeLabel(useCompany().country), value: details.bankCode },
    { label: t('bank.accountNumber'), value: details.accountNumber },
    { label: t('bank.instructions'), value: details.paymentInstructions },
  ];
  return (
    <Section title={t('bank.howToPay')}>
      <ListGroup>
        {rows.map(row => (row.value ? <DetailRow key={row.label} {...row} /> : null))}
        {children}
      </ListGroup>
    </Section>
  );
}
