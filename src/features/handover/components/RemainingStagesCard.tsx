import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ProgressSteps, Text } from '../../../shared/ui';
import type { HandoverViewModel } from '../hooks/useHandover';

export function RemainingStagesCard({ viewModel }: { viewModel: HandoverViewModel }): ReactNode {
  const { t } = useTranslation('handover');
  const { stages, canEdit } = viewModel;
  const remainingStages = stages.filter(stage => stage.state !== 'complete');
  return (
    <Card className="gap-3">
      <View>
        <Text variant="cardTitle">{t('notReady.title', { count: remainingStages.length })}</Text>
        <Text variant="secondary">{remainingStages.map(stage => stage.name).join(', ')}</Text>
      </View>
      <ProgressSteps steps={stages.map(stage => stage.state)} />
      <Text variant="secondary" color="foreground">
        {t(canEdit ? 'notReady.editableMessage' : 'notReady.message')}
      </Text>
    </Card>
  );
}
