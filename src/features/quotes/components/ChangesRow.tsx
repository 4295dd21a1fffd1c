import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isZero, subtractMoney } from '../../../shared/domain/money';
import { useDisclosure } from '../../../shared/lib/useDisclosure';
import { useMoneyFormatter } from '../../../shared/sync';
import { IconTile, ListRow } from '../../../shared/ui';
import { formatPriceChange } from '../../variations';
import { ChangesSheet, type ComparisonProps } from './ChangesSheet';

export function ChangesRow(props: ComparisonProps): ReactNode {
  const { t } = useTranslation('quotes');
  const formatMoney = useMoneyFormatter();
  const sheet = useDisclosure();
  const difference = subtractMoney(props.total, props.previousVersion.total);
  return (
    <View>
      <ListRow
        title={t('comparison.title')}
        subtitle={t(isZero(difference) ? 'comparison.sameTotal' : 'comparison.differentTotal', {
          difference: formatPriceChange(difference, formatMoney),
          version: props.previousVersion.version,
        })}
        leading={<IconTile icon={GitCompareArrows} />}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ChangesSheet {...props} onClose={sheet.close} />}
    </View>
  );
}
