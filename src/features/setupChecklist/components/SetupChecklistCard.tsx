import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, ProgressSteps, Text } from '../../../shared/ui';
import { useSetupChecklist, useSetupSteps } from '../hooks/setupHooks';
import { SetupStepRow } from './SetupStepRow';

function Checklist({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { t } = useTranslation('setupChecklist');
  const steps = useSetupSteps();
  const doneCount = steps.filter(step => step.isDone).length;
  const nextStep = steps.find(step => !step.isDone);
  return (
    <Card isFlush isHighlighted>
      <View className="gap-3 p-4">
        <View className="-mr-3 flex-row items-center gap-3">
          <View className="flex-1">
            <Text role="heading" variant="cardTitle">
              {t('title')}
            </Text>
            <Text variant="secondary">{t('progress', { doneCount, stepCount: steps.length })}</Text>
          </View>
          <IconButton icon={X} variant="subtle" label={t('dismiss')} onPress={onDismiss} />
        </View>
        <ProgressSteps steps={steps.map((_, index) => (index < doneCount ? 'complete' : 'not_started'))} />
      </View>
      {steps.map((step, index) => (
        <SetupStepRow key={step.key} step={step} number={index + 1} isNext={step === nextStep} />
      ))}
    </Card>
  );
}

export function SetupChecklistCard(): ReactNode {
  const { isVisible, dismiss } = useSetupChecklist();
  return isVisible && <Checklist onDismiss={dismiss} />;
}
