import clsx from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { Card, Text, type Tone, TONES, useTheme } from '../../../shared/ui';
import { describeClaimState } from '../domain/claimLabels';
import { type ClaimState, type ClaimView, isUnpaid } from '../domain/claimViews';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { useJobParties } from '../hooks/useJobParties';
import { useOpenClaim } from '../hooks/useOpenClaim';
import { AmountText } from './AmountText';

export const CLAIM_TONES: Record<ClaimState, Tone> = {
  draft: 'neutral',
  due: 'warning',
  overdue: 'danger',
  paid: 'success',
  nothingToPay: 'success',
  creditNote: 'info',
  void: 'neutral',
};

interface CardFrameProps {
  claim: ClaimView;
  title: string;
  subtitle: string;
  amount: string;
  /** Shown beside the claim's state if it is partly paid. */
  partPaymentText: string;
}

function CardFrame({ claim, title, subtitle, amount, partPaymentText }: CardFrameProps): ReactNode {
  const { isLargeText } = useTheme();
  const openClaim = useOpenClaim();
  const { fillClass, contentColor } = TONES[CLAIM_TONES[claim.state]];
  const isCancelled = claim.state === 'void' && amount === claim.amount;
  return (
    <Card isFlush onPress={() => openClaim(claim)}>
      <View className="px-4 py-3">
        <View className={isLargeText ? 'flex-col' : 'flex-row items-start justify-between gap-3'}>
          <Text variant="bodyStrong" className="shrink">
            {title}
          </Text>
          <AmountText
            amount={amount}
            color={isCancelled ? 'muted-foreground' : 'foreground'}
            className={isCancelled ? 'line-through' : 'no-underline'}
          />
        </View>
        <Text variant="secondary">{subtitle}</Text>
      </View>
      <View className={clsx('flex-row flex-wrap justify-between gap-x-3 px-4 py-2', fillClass)}>
        <Text variant="captionStrong" color={contentColor}>
          {describeClaimState(claim)}
        </Text>
        {isUnpaid(claim) && claim.balance !== claim.amount && (
          <Text variant="captionStrong" color={contentColor} isAmount>
            {partPaymentText}
          </Text>
        )}
      </View>
    </Card>
  );
}

/** For one job's list, whose amounts add up to what was billed. */
export function ClaimCard({ claim }: { claim: ClaimView }): ReactNode {
  const { t } = useTranslation('claims');
  const formatAmount = useAmountFormatter();
  const { invoice, variations } = claim;
  return (
    <CardFrame
      claim={claim}
      title={claim.name}
      subtitle={joinDetails(
        invoice ? joinDetails(invoice.reference, formatShortDate(invoice.issuedOn)) : t('claim.notIssued'),
        variations.length > 0 && t('claim.variationCount', { count: variations.length }),
      )}
      amount={claim.amount}
      partPaymentText={t('claim.balanceLeft', { amount: formatAmount(claim.balance) })}
    />
  );
}

/** For the list across jobs, whose amounts add up to what is owed. */
export function ReceivableCard({ claim }: { claim: ClaimView }): ReactNode {
  const { t } = useTranslation('claims');
  const formatAmount = useAmountFormatter();
  const { street, customerName } = useJobParties(claim.jobId);
  return (
    <CardFrame
      claim={claim}
      title={street}
      subtitle={joinDetails(claim.name, claim.invoice?.reference, customerName)}
      amount={claim.invoice ? claim.balance : claim.amount}
      partPaymentText={t('claim.billedAmount', { amount: formatAmount(claim.amount) })}
    />
  );
}
