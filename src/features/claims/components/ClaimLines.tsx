import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNegative, isPositive, subtractMoney, sumMoney } from '../../../shared/domain/money';
import type { Payment } from '../../../shared/domain/records';
import { ListGroup, ListRow } from '../../../shared/ui';
import { TotalBanner } from '../../lineItems';
import { listClaimLines } from '../domain/claimLabels';
import { type ClaimView, isUnpaid } from '../domain/claimViews';
import { getSignedAmount } from '../domain/jobAccount';
import { ZERO } from '../domain/ledger';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { AmountRow } from './AmountRow';
import { AmountText } from './AmountText';

interface ClaimLinesProps {
  claim: ClaimView;
  contractPrice: string;
  /** The claim's own payments. */
  payments: Payment[];
}

export function ClaimLines({ claim, contractPrice, payments }: ClaimLinesProps): ReactNode {
  const { t } = useTranslation('claims');
  const formatAmount = useAmountFormatter();
  const settledAmount = subtractMoney(claim.amount, claim.balance);
  const paidAmount = sumMoney([claim.opening?.paidAmount ?? ZERO, ...payments.map(getSignedAmount)]);
  const appliedCredit = subtractMoney(settledAmount, paidAmount);
  const hasSettlement = claim.invoice !== null && claim.state !== 'void' && isPositive(settledAmount);
  const isOverRefunded = isUnpaid(claim) && isNegative(paidAmount);
  return (
    <>
      <ListGroup>
        {listClaimLines(claim, contractPrice, formatAmount).map(({ title, description, amount }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={description}
            maxLineCount={0}
            summary={<AmountText amount={amount} />}
          />
        ))}
      </ListGroup>
      <TotalBanner total={claim.amount} snapshot={claim.invoice} />
      {(hasSettlement || isOverRefunded) && (
        <View className="px-4">
          <AmountRow label={t('claim.received')} amount={paidAmount} />
          {hasSettlement && isPositive(appliedCredit) && (
            <AmountRow label={t('claim.appliedCredit')} amount={appliedCredit} />
          )}
          <AmountRow label={t('claim.balance')} amount={claim.balance} isEmphasized />
        </View>
      )}
    </>
  );
}
