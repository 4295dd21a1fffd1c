import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MoneyFormatter } from '../../../shared/domain/money';
import { Text, type Tone, TONES } from '../../../shared/ui';
import { getRowGroup, type ImportRow, type RowGroup } from '../domain/importReport';
import { formatRowDetails, formatRowMessage } from './importLabels';

const GROUP_TONES: Record<RowGroup, Tone> = {
  failed: 'danger',
  flagged: 'warning',
  updated: 'info',
  created: 'success',
  existing: 'neutral',
  skipped: 'neutral',
};

interface ImportRowItemProps {
  row: ImportRow;
  formatMoney: MoneyFormatter;
}

export const ImportRowItem = memo(function ImportRowItem({
  row,
  formatMoney,
}: ImportRowItemProps): ReactNode {
  const { t } = useTranslation('imports');
  const { fillClass, contentColor } = TONES[GROUP_TONES[getRowGroup(row)]];
  const name = row.values.name ?? row.values.description;
  const details = formatRowDetails(row, formatMoney);
  return (
    <View accessible className="flex-row items-start gap-3 px-4 py-3">
      <View className={clsx('min-h-11 min-w-11 items-center justify-center rounded-xl px-1.5', fillClass)}>
        <Text variant="caption" color={contentColor}>
          {t('row')}
        </Text>
        <Text variant="secondaryStrong" color={contentColor} isAmount>
          {row.number}
        </Text>
      </View>
      <View className="flex-1">
        <Text variant={name === undefined ? 'label' : 'bodyStrong'} numberOfLines={3}>
          {name ?? row.text}
        </Text>
        {details ? <Text variant="secondary">{details}</Text> : null}
        {row.messages.map((message, index) => (
          <Text key={index} variant="secondary" color={contentColor}>
            {formatRowMessage(message, formatMoney)}
          </Text>
        ))}
      </View>
    </View>
  );
});
