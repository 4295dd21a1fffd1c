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

interface ClaimCardProps {
  claim: ClaimView;
  /** For a list that spans jobs. */
  shouldNameJob?: boolean;
}

export function ClaimCard({ claim, shouldNameJob }: ClaimCardProps): ReactNode {
  const { t } = useTranslation('claims');
  const formatAmount = useAmountFormatter();
  const { isLargeText } = useTheme();
  const openClaim = useOpenClaim();
  const { street, customerName } = useJobParties(claim.jobId);
  const { name, invoice, amount, balance, state } = claim;
  const { fillClass, contentColor } = TONES[CLAIM_TONES[state]];
  const issueDetails = invoice
    ? joinDetails(invoice.reference, formatShortDate(invoice.issuedOn))
    : t('claim.notIssued');
  const variationCount = claim.variations.length;
  return (
    <Card isFlush onPress={() => openClaim(claim)}>
      <View className="px-4 py-3">
        <View className={isLargeText ? 'flex-col' : 'flex-row items-start justify-between gap-3'}>
          <Text variant="bodyStrong" className="shrink">
            {shouldNameJob ? street : name}
          </Text>
          <AmountText
            amount={amount}
            color={state === 'void' ? 'muted-foreground' : 'foreground'}
            className={state === 'void' ? 'line-through' : 'no-underline'}
          />
        </View>
        <Text variant="secondary">
          {shouldNameJob
            ? joinDetails(name, invoice?.reference, customerName)
            : joinDetails(
                issueDetails,
                variationCount > 0 && t('claim.variationCount', { count: variationCount }),
              )}
        </Text>
      </View>
      <View className={clsx('flex-row flex-wrap justify-between gap-x-3 px-4 py-2', fillClass)}>
        <Text variant="captionStrong" color={contentColor}>
          {describeClaimState(claim)}
        </Text>
        {isUnpaid(claim) && balance !== amount && (
          <Text variant="captionStrong" color={contentColor} isAmount>
            {t('claim.balanceLeft', { amount: formatAmount(balance) })}
          </Text>
        )}
      </View>
    </Card>
  );
}
