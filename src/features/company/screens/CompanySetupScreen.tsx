import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitButton, SwitchField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, ListGroup, Screen, Section, TabHeader } from '../../../shared/ui';
import { IdentityFields } from '../components/IdentityFields';
import { RegionalFields } from '../components/RegionalFields';
import { SignedInAccount } from '../components/SignedInAccount';
import { toProfileForm } from '../components/toProfileForm';
import { useCompanySetupForm } from '../hooks/useCompanySetupForm';

export function CompanySetupScreen({ route }: ScreenProps<'CompanySetup'>): ReactNode {
  const { t } = useTranslation('company');
  const form = useCompanySetupForm();
  const profileForm = toProfileForm(form);
  const header = route.params?.isFromPicker ? (
    <DetailHeader title={t('setup.title')} />
  ) : (
    <TabHeader title={t('setup.title')} subtitle={t('setup.subtitle')} />
  );
  return (
    <Screen header={header} footer={<SubmitButton form={form} label={t('setup.submit')} />}>
      <IdentityFields form={profileForm} />
      <Section title={t('sections.regional')}>
        <RegionalFields form={profileForm} />
      </Section>
      <Section title={t('setup.starters')}>
        <ListGroup>
          <SwitchField
            form={form}
            name="useStarterStages"
            label={t('setup.starterStages')}
            hint={t('setup.starterStagesHint')}
          />
          <SwitchField
            form={form}
            name="useStarterColours"
            label={t('setup.starterColours')}
            hint={t('setup.starterColoursHint')}
          />
        </ListGroup>
      </Section>
      <SignedInAccount />
    </Screen>
  );
}
