import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../shared/domain/phones';
import type { Company } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecords, useRejectedPayload } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';
import { updateCompany } from '../application/companyMutations';
import type { CompanyFields } from '../domain/companyFields';
import { type CompanySettingsValues, createSettingsSchema } from '../domain/companySchemas';

interface CompanySettingsViewModel {
  form: AppForm<CompanySettingsValues>;
  isCurrencyLocked: boolean;
}

function toFormValues(fields: CompanyFields): CompanySettingsValues {
  return {
    name: fields.name,
    taxNumber: fields.taxNumber ?? '',
    licenceNumber: fields.licenceNumber ?? '',
    logoPath: fields.logoPath ? [fields.logoPath] : [],
    country: fields.country,
    region: fields.region ?? '',
    timezone: fields.timezone,
    currency: fields.currency,
    taxRate: String(Number(fields.taxRate)),
    allowanceMarginPercent: String(Number(fields.allowanceMarginPercent)),
    phone: fields.phone ? formatPhone(fields.phone) : '',
    email: fields.email ?? '',
    address: fields.address ?? '',
    selectionDeadlineDays: String(fields.selectionDeadlineDays),
    maintenancePeriodDays: String(fields.maintenancePeriodDays),
    handoverChecklist: fields.handoverChecklist,
    quoteInclusions: fields.quoteInclusions,
    quoteExclusions: fields.quoteExclusions,
    quoteTerms: fields.quoteTerms,
    quoteValidityDays: String(fields.quoteValidityDays ?? ''),
  };
}

export function useCompanySettingsForm(
  company: Company,
  { sections, rejectionId }: RouteParams['CompanySettingsSection'],
): CompanySettingsViewModel {
  const { t } = useTranslation('company');
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const showToast = useToast();
  const isCurrencyLocked = useRecords('quote').some(quote => quote.sentAt);
  // Conflicts are judged against the values that the form opened with.
  const [originalFields] = useState(company as CompanyFields);
  const initialFields = {
    ...originalFields,
    ...useRejectedPayload(updateCompany, rejectionId)?.patch.changes,
    // A refused currency could not be changed back in the locked field.
    ...(isCurrencyLocked && { currency: originalFields.currency }),
  };

  const form = useAppForm({
    schema: createSettingsSchema(sections, initialFields.country),
    defaultValues: toFormValues(initialFields),
    async onSubmit(fields) {
      const patch = buildPatch(originalFields, fields);
      if (patch) {
        await mutate(updateCompany, { id: company.id, patch }, { rejectionId });
        showToast(t('settings.saved'));
      }
      navigation.goBack();
    },
  });
  useUnsavedChangesGuard(form);
  return { form, isCurrencyLocked };
}
