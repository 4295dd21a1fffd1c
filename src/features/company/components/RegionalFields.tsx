import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type AppForm, SelectField, TextField } from '../../../shared/forms';
import type { CompanyProfileValues } from '../domain/companySchemas';
import { AUSTRALIAN_REGIONS, COUNTRY_CODES, type CountryCode } from '../domain/countries';
import { formatCountry, formatRegion, formatTimezone } from '../domain/regionalLabels';
import { getCountrySettings, listTimezones } from '../domain/regionalSettings';
import { CurrencyField } from './CurrencyField';

interface RegionalFieldsProps {
  form: AppForm<CompanyProfileValues>;
  isCurrencyLocked?: boolean;
}

/** Country, region, time zone and currency. Changing a country or state fills in the fields below it. */
export function RegionalFields({ form, isCurrencyLocked }: RegionalFieldsProps): ReactNode {
  const { t } = useTranslation('company');
  const [country, timezone] = useWatch({ control: form.control, name: ['country', 'timezone'] });

  function applyCountry(newCountry: CountryCode): void {
    if (newCountry === country) {
      return;
    }
    const settings = getCountrySettings(newCountry);
    form.setValue('region', settings.region);
    form.setValue('timezone', settings.timezone);
    if (!isCurrencyLocked) {
      form.setValue('currency', settings.currency);
    }
  }

  function applyRegion(regionCode: string): void {
    const region = AUSTRALIAN_REGIONS.find(({ code }) => code === regionCode);
    form.setValue('timezone', region?.timezone ?? timezone);
  }

  return (
    <>
      <SelectField
        form={form}
        name="country"
        label={t('fields.country')}
        options={COUNTRY_CODES.map(code => ({ value: code, label: formatCountry(code) }))}
        onSelect={applyCountry}
      />
      {country === 'AU' ? (
        <SelectField
          form={form}
          name="region"
          label={t('fields.region')}
          options={AUSTRALIAN_REGIONS.map(({ code }) => ({
            value: code,
            label: formatRegion(country, code),
          }))}
          onSelect={applyRegion}
          isOptional
        />
      ) : (
        <TextField form={form} name="region" label={t('fields.region')} autoCapitalize="words" isOptional />
      )}
      <SelectField
        form={form}
        name="timezone"
        label={t('fields.timezone')}
        options={listTimezones(country, timezone).map(name => ({ value: name, label: formatTimezone(name) }))}
      />
      <CurrencyField form={form} isLocked={isCurrencyLocked} />
    </>
  );
}
