import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isZero, subtractMoney } from '../../../shared/domain/money';
import { useMoneyFormatter } from '../../../shared/sync';
import { IconTile, ListRow } from '../../../shared/ui';
import { formatPriceChange } from '../../variations';
import type { ComparisonProps } from './ChangesSheet';

interface ChangesRowProps extends Omit<ComparisonProps, 'fields'> {
  onPress(): void;
}

export function ChangesRow({ previousVersion, total, onPress }: ChangesRowProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const difference = subtractMoney(total, previousVersion.total);
  return (
    <ListRow
      title={t('comparison.title')}
      subtitle={t(isZero(difference) ? 'comparison.sameTotal' : 'comparison.differentTotal', {
        difference: formatPriceChange(difference, formatMoney),
        version: previousVersion.version,
      })}
      leading={<IconTile icon={GitCompareArrows} />}
      onPress={onPress}
    />
  );
}
