import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Company } from '../../../shared/domain/records';
import { SubmitButton, TextListField } from '../../../shared/forms';
import type { RouteParams } from '../../../shared/navigation';
import { DetailHeader, Screen } from '../../../shared/ui';
import { useCompanySettingsForm } from '../hooks/useCompanySettingsForm';
import { BusinessDetailsFields } from './BusinessDetailsFields';
import { JobDefaultsFields } from './JobDefaultsFields';
import { QuoteDefaultsFields } from './QuoteDefaultsFields';
import { TaxAndRegionFields } from './TaxAndRegionFields';

interface SettingsFormProps {
  title: string;
  company: Company;
  params: RouteParams['CompanySettingsSection'];
}

export function SettingsForm({ title, company, params }: SettingsFormProps): ReactNode {
  const { t } = useTranslation(['company', 'common']);
  const { form, isCurrencyLocked } = useCompanySettingsForm(company, params);
  const { sections } = params;
  return (
    <Screen
      header={<DetailHeader title={title} />}
      footer={<SubmitButton form={form} label={t('common:actions.save')} />}
    >
      {sections.includes('details') && <BusinessDetailsFields form={form} />}
      {sections.includes('regional') && (
        <TaxAndRegionFields form={form} isCurrencyLocked={isCurrencyLocked} />
      )}
      {sections.includes('quotes') && <QuoteDefaultsFields form={form} />}
      {sections.includes('jobs') && <JobDefaultsFields form={form} />}
      {sections.includes('handover') && (
        <TextListField
          form={form}
          name="handoverChecklist"
          label={t('form.checklistLabel')}
          hint={t('form.checklistHint')}
          addLabel={t('form.addChecklistItem')}
          placeholder={t('form.checklistPlaceholder')}
        />
      )}
    </Screen>
  );
}
