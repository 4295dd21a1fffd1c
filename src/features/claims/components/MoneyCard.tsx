import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation';
import { Card, Icon, Section, Text } from '../../../shared/ui';
import { useJobAccount } from '../hooks/useJobAccount';
import { AmountBar, FigureRow } from './AmountBar';
import { AmountText } from './AmountText';
import { listPriceSegments } from './priceSegments';

/** The job's money on the customer's Home. */
export function MoneyCard({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('claims');
  const navigation = useAppNavigation();
  const account = useJobAccount(jobId);
  if (!account) {
    return null;
  }
  const segments = listPriceSegments(account.totals);
  return (
    <Section title={t('money.title')}>
      <Card className="gap-2.5" onPress={() => navigation.navigate('JobMoney', { jobId })}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="secondary">{t('money.currentPrice')}</Text>
            <AmountText amount={account.totals.currentPrice} variant="heading" />
          </View>
          <Icon icon={ChevronRight} color="muted-foreground" />
        </View>
        {account.schedule.instalments.length > 0 && (
          <>
            <AmountBar segments={segments} />
            <View className="-mb-1">
              {segments.map(segment => (
                <FigureRow key={segment.label} {...segment} />
              ))}
            </View>
          </>
        )}
      </Card>
    </Section>
  );
}
