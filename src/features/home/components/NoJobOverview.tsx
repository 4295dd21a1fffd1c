import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCompany, useRecordsBy } from '../../../shared/sync';
import { Card, House, Text } from '../../../shared/ui';
import { useQuoteTasks } from '../hooks/customerTaskHooks';
import { NeedsYouSection } from './NeedsYouSection';

export function NoJobOverview(): ReactNode {
  const { t } = useTranslation('home');
  const company = useCompany();
  const hasAcceptedQuote = useRecordsBy('portalQuote', 'status', 'accepted').length > 0;
  const tasks = useQuoteTasks();
  return (
    <>
      <Card isFlush>
        <House phase="frame" aspectRatio={2} />
        <View className="gap-1 p-4">
          <Text variant="cardTitle">{t('noJob.title')}</Text>
          <Text variant="secondary">
            {t(hasAcceptedQuote ? 'noJob.acceptedMessage' : 'noJob.message', { company: company.name })}
          </Text>
        </View>
      </Card>
      <NeedsYouSection tasks={tasks} />
    </>
  );
}
