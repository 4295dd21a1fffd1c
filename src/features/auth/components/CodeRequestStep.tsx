import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmailField, SubmitButton } from '../../../shared/forms';
import { useAppNavigation } from '../../../shared/navigation';
import { Button, DetailHeader, ProgressSteps, Screen, Text } from '../../../shared/ui';
import { CODE_FLOWS, type CodeFlow } from '../domain/codeFlows';
import { useCodeRequestForm } from '../hooks/useCodeRequestForm';
import { StepIntroduction } from './StepIntroduction';

interface CodeRequestStepProps {
  flow: CodeFlow;
  icon: LucideIcon;
  initialEmail: string;
}

/** The screen that asks where to send a code. */
export function CodeRequestStep({ flow, icon, initialEmail }: CodeRequestStepProps): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const form = useCodeRequestForm(flow, initialEmail);
  return (
    <Screen
      header={<DetailHeader title={t(`${flow}.title`)} />}
      footer={<SubmitButton form={form} label={t('code.send')} />}
    >
      <ProgressSteps steps={['in_progress', 'not_started', ...CODE_FLOWS[flow].laterSteps]} />
      <StepIntroduction icon={icon} title={t(`${flow}.emailHeading`)} message={t(`${flow}.emailMessage`)} />
      <EmailField
        form={form}
        name="email"
        label={t('fields.email')}
        placeholder={t('fields.emailPlaceholder')}
        autoComplete="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <View className="items-start rounded-xl border border-border bg-card px-3.5 pt-3">
        <Text variant="secondary">{t(`${flow}.invitedHint`)}</Text>
        <Button
          label={t('code.useInvite')}
          variant="link"
          onPress={() => navigation.replace('RedeemInvite', { email: form.getValues('email') })}
        />
      </View>
    </Screen>
  );
}
