import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordField, SubmitButton } from '../../../shared/forms';
import { DetailHeader, Notice, Screen } from '../../../shared/ui';
import { NewPasswordField, StepIntroduction } from '../../auth';
import { useChangePasswordForm } from '../hooks/useChangePasswordForm';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const form = useChangePasswordForm();
  return (
    <Screen
      header={<DetailHeader title={t('password.title')} />}
      footer={<SubmitButton form={form} label={t('password.submit')} />}
    >
      <StepIntroduction icon={LockKeyhole} title={t('password.heading')} message={t('password.message')} />
      <PasswordField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        label={t('password.current')}
        autoComplete="current-password"
        autoFocus
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('auth:fields.newPassword')}
        hint={t('password.newHint')}
      />
      <Notice tone="neutral" message={t('password.forgotten')} />
    </Screen>
  );
}
