import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitButton, SwitchField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import { DetailHeader, ListGroup, ProgressSteps, RecordHeading, Screen, Section } from '../../../shared/ui';
import { CompanyNameField, TaxNumberField } from '../components/IdentityFields';
import { RegionalFields } from '../components/RegionalFields';
import { SignedInAccount } from '../components/SignedInAccount';
import { toProfileForm } from '../components/toProfileForm';
import { useCompanySetupForm } from '../hooks/useCompanySetupForm';

export function CompanySetupScreen({ route }: ScreenProps<'CompanySetup'>): ReactNode {
  const { t } = useTranslation('company');
  const form = useCompanySetupForm();
  const isFromPicker = route.params?.isFromPicker ?? false;
  return (
    <Screen
      header={isFromPicker && <DetailHeader title={t('setup.title')} />}
      footer={<SubmitButton form={form} label={t('setup.submit')} />}
    >
      {!isFromPicker && (
        <View className="gap-5 pb-2 pt-2">
          <ProgressSteps steps={['complete', 'complete', 'in_progress']} />
          <RecordHeading title={t('setup.title')} subtitle={t('setup.subtitle')} />
        </View>
      )}
      <CompanyNameField form={form} name="name" nextName="taxNumber" />
      <TaxNumberField form={form} name="taxNumber" />
      <Section title={t('form.location')}>
        <RegionalFields form={toProfileForm(form)} />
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
