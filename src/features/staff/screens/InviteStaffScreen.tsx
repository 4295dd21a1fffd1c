import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, SubmitButton, TextField } from '../../../shared/forms';
import { DetailHeader, Screen } from '../../../shared/ui';
import { OfflineNotice } from '../components/OfflineNotice';
import { RoleField } from '../components/RoleField';
import { useInviteForm } from '../hooks/useInviteForm';

export function InviteStaffScreen(): ReactNode {
  const { t } = useTranslation('staff');
  const form = useInviteForm();
  return (
    <Screen
      header={<DetailHeader title={t('list.invite')} />}
      footer={
        <>
          <OfflineNotice />
          <SubmitButton form={form} label={t('form.submit')} icon={Send} />
        </>
      }
    >
      <TextField
        form={form}
        name="name"
        nextName="email"
        label={t('form.name')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      <EmailField
        form={form}
        name="email"
        label={t('form.email')}
        hint={t('form.emailHint')}
        enterKeyHint="done"
      />
      <RoleField form={form} />
    </Screen>
  );
}
