import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, House, Text } from '../../../shared/ui';

export function ExportIntro({ companyName }: { companyName: string }): ReactNode {
  const { t } = useTranslation('dataExport');
  return (
    <Card isFlush>
      <View aria-hidden>
        <House phase="complete" aspectRatio={2.6} />
      </View>
      <View className="gap-0.5 px-4 py-3.5">
        <Text role="heading" variant="cardTitle">
          {t('intro.title')}
        </Text>
        <Text variant="secondary">{t('intro.message', { companyName })}</Text>
      </View>
    </Card>
  );
}
