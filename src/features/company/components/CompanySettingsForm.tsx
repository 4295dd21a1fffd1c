import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmailField,
  PhoneField,
  PhotoField,
  SubmitButton,
  TextField,
  TextListField,
} from '../../../shared/forms';
import type { Company } from '../../../shared/domain/records';
import { DetailHeader, Screen, Section } from '../../../shared/ui';
import { useCompanySettingsForm } from '../hooks/useCompanySettingsForm';
import { IdentityFields } from './IdentityFields';
import { QuoteDefaultsFields } from './QuoteDefaultsFields';
import { RegionalFields } from './RegionalFields';
import { toProfileForm } from './toProfileForm';
import { UnitSuffix } from './UnitSuffix';

interface CompanySettingsFormProps {
  company: Company;
  rejectionId: string | undefined;
}

export function CompanySettingsForm({ company, rejectionId }: CompanySettingsFormProps): ReactNode {
  const { t } = useTranslation(['company', 'common']);
  const { form, isCurrencyLocked, setPhoneCountry } = useCompanySettingsForm(company, rejectionId);
  const profileForm = toProfileForm(form);
  return (
    <Screen
      header={<DetailHeader title={t('settings.title')} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      <IdentityFields form={profileForm} />
      <TextField
        form={form}
        name="licenceNumber"
        label={t('fields.licenceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
      <PhotoField
        form={form}
        name="logoPath"
        label={t('fields.logoPath')}
        hint={t('form.logoHint')}
        maxCount={1}
        isOptional
      />
      <Section title={t('sections.contact')}>
        <PhoneField form={form} name="phone" nextName="email" label={t('fields.phone')} isOptional />
        <EmailField form={form} name="email" nextName="address" label={t('fields.email')} isOptional />
        <TextField
          form={form}
          name="address"
          label={t('fields.address')}
          autoCapitalize="words"
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          className="min-h-[68px]"
          multiline
          isOptional
        />
      </Section>
      <Section title={t('sections.regional')}>
        <RegionalFields
          form={profileForm}
          isCurrencyLocked={isCurrencyLocked}
          onCountryChange={setPhoneCountry}
        />
        <TextField
          form={form}
          name="taxRate"
          label={t('fields.taxRate')}
          hint={t('form.taxRateHint')}
          inputMode="decimal"
          trailing={<UnitSuffix unit="%" />}
        />
      </Section>
      <Section title={t('sections.quotes')}>
        <QuoteDefaultsFields form={form} />
      </Section>
      <Section title={t('sections.jobs')}>
        <TextField
          form={form}
          name="selectionDeadlineDays"
          label={t('fields.selectionDeadlineDays')}
          inputMode="numeric"
          trailing={<UnitSuffix unit={t('form.deadlineUnit')} />}
        />
        <TextField
          form={form}
          name="maintenancePeriodDays"
          label={t('fields.maintenancePeriodDays')}
          hint={t('form.maintenanceHint')}
          inputMode="numeric"
          trailing={<UnitSuffix unit={t('form.maintenanceUnit')} />}
        />
        <TextField
          form={form}
          name="allowanceMarginPercent"
          label={t('fields.allowanceMarginPercent')}
          hint={t('form.allowanceMarginHint')}
          inputMode="decimal"
          trailing={<UnitSuffix unit="%" />}
        />
        <TextListField
          form={form}
          name="handoverChecklist"
          label={t('fields.handoverChecklist')}
          hint={t('form.checklistHint')}
          addLabel={t('form.addChecklistItem')}
          placeholder={t('form.checklistPlaceholder')}
        />
      </Section>
    </Screen>
  );
}
