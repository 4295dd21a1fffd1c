import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../shared/domain/text';
import { PhoneField, SubmitButton, TextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { useCompany, useCurrentMember } from '../../../shared/sync';
import { Avatar, DetailHeader, DetailRow, ListGroup, ListRow, Screen } from '../../../shared/ui';
import { useProfileForm } from '../hooks/useProfileForm';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const form = useProfileForm(route.params?.rejectionId);
  const member = useCurrentMember();
  const companyName = useCompany().name;
  return (
    <Screen
      header={<DetailHeader title={t('profile.title')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <ListGroup>
        <ListRow
          title={member.name}
          subtitle={joinDetails(t(`common:roles.${member.role}`), companyName)}
          leading={<Avatar name={member.name} tone="info" />}
        />
        <DetailRow label={t('profile.email')} value={member.email} />
      </ListGroup>
      <TextField
        form={form}
        name="name"
        nextName="phone"
        label={t('profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <PhoneField
        form={form}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint', { companyName })}
        autoComplete="tel"
        isOptional
      />
    </Screen>
  );
}
