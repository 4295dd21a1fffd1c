import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNegative, isZero, negateMoney } from '../../../shared/domain/money';
import { ListGroup, Notice, Section } from '../../../shared/ui';
import type { OpeningPreview } from '../domain/openingBalance';
import { useAmountFormatter } from '../hooks/useAmountFormatter';
import { AmountBreakdown } from './AmountBreakdown';
import { AmountRow } from './AmountRow';
import { listPriceSegments } from './priceSegments';

function DifferenceNotice({ preview }: { preview: OpeningPreview }): ReactNode {
  const { t } = useTranslation('claims');
  const formatAmount = useAmountFormatter();
  const { hasSchedule, difference, nextClaim } = preview;
  if (!hasSchedule) {
    return <Notice tone="neutral" message={t('money.noSchedule')} />;
  }
  if (isZero(difference)) {
    return <Notice tone="success" message={t('opening.matches')} />;
  }
  const direction = isNegative(difference) ? 'overBilled' : 'underBilled';
  const amount = formatAmount(isNegative(difference) ? negateMoney(difference) : difference);
  return (
    <Notice
      tone="warning"
      title={t(`opening.${direction}.title`, { amount })}
      message={t(`opening.${direction}.${nextClaim ? 'nextClaim' : 'adjustment'}`)}
    />
  );
}

/** What an opening balance leaves owing, and what it does to the next claim. */
export function OpeningPreviewCard({ preview }: { preview: OpeningPreview }): ReactNode {
  const { t } = useTranslation('claims');
  const { totals, hasSchedule, coveredAmount, difference, nextClaim } = preview;
  const segments = listPriceSegments(totals);
  return (
    <Section title={t('opening.preview')}>
      <ListGroup>
        <View className="px-4 pb-3 pt-4">
          <AmountBreakdown segments={segments} />
        </View>
        {hasSchedule && (
          <View className="px-4 py-3">
            <AmountRow label={t('opening.covered')} amount={coveredAmount} />
            <AmountRow label={t('money.billed')} amount={totals.billed} />
          </View>
        )}
        {nextClaim && (
          <View className="px-4 py-3">
            <AmountRow label={nextClaim.name} amount={nextClaim.instalmentAmount} />
            {!isZero(difference) && <AmountRow label={t('lines.broughtForward')} amount={difference} />}
            <AmountRow label={t('opening.nextClaim')} amount={nextClaim.amount} isEmphasized />
          </View>
        )}
      </ListGroup>
      <DifferenceNotice preview={preview} />
    </Section>
  );
}
