import MailCheck from 'lucide-react-native/icons/mail-check';
import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import { type FieldProps, SubmitButton } from '../../../shared/forms';
import { Button, DetailHeader, ProgressSteps, Screen } from '../../../shared/ui';
import { CODE_FLOWS, type CodeFlow } from '../domain/codeFlows';
import { useResendCode } from '../hooks/useResendCode';
import { CodeField } from './CredentialFields';
import { StepIntroduction } from './StepIntroduction';

interface CodeEntryStepProps<Values extends FieldValues> extends PropsWithChildren {
  flow: CodeFlow;
  email: string;
  codeField: FieldProps<Values> & { nextName: Path<Values> };
}

/** The screen that takes the code sent to `email`. `children` are the fields below the code. */
export function CodeEntryStep<Values extends FieldValues>({
  flow,
  email,
  codeField,
  children,
}: CodeEntryStepProps<Values>): ReactNode {
  const { t } = useTranslation('auth');
  const resendCode = useResendCode(flow, email);
  return (
    <Screen
      header={<DetailHeader title={t(`${flow}.title`)} />}
      footer={<SubmitButton form={codeField.form} label={t(`${flow}.submit`)} />}
    >
      <ProgressSteps steps={['complete', 'in_progress', ...CODE_FLOWS[flow].laterSteps]} />
      <StepIntroduction
        icon={MailCheck}
        title={t('code.heading')}
        message={t(`${flow}.codeMessage`, { email: formatWrappableEmail(email) })}
      />
      <View className="-mb-2">
        <CodeField {...codeField} autoFocus />
        <Button
          label={t('code.resend')}
          variant="link"
          className="self-start"
          isBusy={resendCode.isRunning}
          onPress={resendCode.run}
        />
      </View>
      {children}
    </Screen>
  );
}
