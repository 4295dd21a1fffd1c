import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type AppForm, FieldFrame, SelectField } from '../../../shared/forms';
import { Icon, Text } from '../../../shared/ui';
import type { CompanyProfileValues } from '../domain/companySchemas';
import { COUNTRIES } from '../domain/countries';
import { formatCurrency } from '../domain/regionalLabels';

const CURRENCIES = [...new Set(Object.values(COUNTRIES).map(country => country.currency))];

interface CurrencyFieldProps {
  form: AppForm<CompanyProfileValues>;
  isLocked?: boolean;
}

export function CurrencyField({ form, isLocked }: CurrencyFieldProps): ReactNode {
  const { t } = useTranslation('company');
  if (isLocked) {
    return (
      <FieldFrame label={t('fields.currency')} hint={t('errors.currency_locked')}>
        <View className="min-h-12 flex-row items-center gap-2 rounded-xl bg-muted px-3.5 py-3">
          <Text className="flex-1">{formatCurrency(form.getValues('currency'))}</Text>
          <Icon icon={Lock} color="muted-foreground" size={18} />
        </View>
      </FieldFrame>
    );
  }
  return (
    <SelectField
      form={form}
      name="currency"
      label={t('fields.currency')}
      hint={t('form.currencyHint')}
      options={CURRENCIES.map(code => ({ value: code, label: formatCurrency(code) }))}
    />
  );
}
