import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNegative, negateMoney } from '../../../shared/domain/money';
import { joinDetails } from '../../../shared/domain/text';
import { Icon, ListGroup, ListRow } from '../../../shared/ui';
import { describeClaimState } from '../domain/claimLabels';
import type { JobAccount } from '../domain/jobAccount';
import { AmountBreakdown } from './AmountBreakdown';
import { AmountRow } from './AmountRow';
import { BalanceBanner } from './BalanceBanner';
import { listPriceSegments } from './priceSegments';

function OwingBanner({ account }: { account: JobAccount }): ReactNode {
  const { t } = useTranslation('claims');
  const { totals, oldestUnpaidClaim: oldestClaim } = account;
  if (isNegative(totals.owing)) {
    return (
      <BalanceBanner
        label={t('money.inCredit')}
        amount={negateMoney(totals.owing)}
        caption={t('money.inCreditHint')}
      />
    );
  }
  return (
    <BalanceBanner
      label={t('money.owingNow')}
      amount={totals.owing}
      caption={
        oldestClaim ? joinDetails(oldestClaim.name, describeClaimState(oldestClaim)) : t('money.nothingDue')
      }
      warning={oldestClaim?.state === 'overdue' ? t('states.overdue') : undefined}
    />
  );
}

interface MoneySummaryProps {
  account: JobAccount;
  onOpenVariations(): void;
}

export function MoneySummary({ account, onOpenVariations }: MoneySummaryProps): ReactNode {
  const { t } = useTranslation('claims');
  const { totals } = account;
  const segments = listPriceSegments(totals);
  // A job that is billed elsewhere has a price, but no known payments.
  const isBilledHere = account.schedule.instalments.length > 0 || account.invoicedClaims.length > 0;
  return (
    <>
      {isBilledHere && <OwingBanner account={account} />}
      <ListGroup>
        <View className="px-4 py-3">
          <AmountRow label={t('money.contractPrice')} amount={totals.contractPrice} />
          <AmountRow label={t('money.variationTotal')} amount={totals.variationTotal} />
          <AmountRow label={t('money.currentPrice')} amount={totals.currentPrice} isEmphasized />
        </View>
        {isBilledHere && (
          <View className="gap-2 px-4 py-3">
            <AmountRow label={t('money.billed')} amount={totals.billed} isEmphasized />
            <AmountBreakdown segments={segments} />
          </View>
        )}
        <ListRow
          title={t('money.variations')}
          leading={<Icon icon={FilePenLine} color="link" />}
          onPress={onOpenVariations}
        />
      </ListGroup>
    </>
  );
}
