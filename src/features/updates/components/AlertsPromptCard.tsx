import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, IconTile, Text } from '../../../shared/ui';
import type { AlertsPrompt } from '../hooks/useAlertsPrompt';

/** iOS shows its permission dialog only once, so the member first sees what it is for. */
export function AlertsPromptCard({ onAccept, onDismiss }: AlertsPrompt): ReactNode {
  const { t } = useTranslation('updates');
  return (
    <Card isHighlighted className="gap-4">
      <View className="flex-row gap-3">
        <IconTile icon={BellRing} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t('alerts.promptTitle')}</Text>
          <Text variant="secondary">{t('alerts.promptMessage')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-3">
        <Button label={t('alerts.dismiss')} variant="secondary" className="grow" onPress={onDismiss} />
        <Button label={t('alerts.accept')} className="grow" onPress={onAccept} />
      </View>
    </Card>
  );
}
