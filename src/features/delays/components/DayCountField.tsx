import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type AppForm, createDurationSchema, TextField } from '../../../shared/forms';
import { IconButton } from '../../../shared/ui';
import type { DelayFormValues } from '../domain/delaySchema';

/** Most delays are a few days, which the buttons set without the keyboard. */
export function DayCountField({ form }: { form: AppForm<DelayFormValues> }): ReactNode {
  const { t } = useTranslation('delays');
  const dayCount = Math.trunc(Number(useWatch({ control: form.control, name: 'dayCount' }))) || 0;
  const steps = [
    { icon: Minus, label: t('form.removeDay'), text: String(dayCount - 1) },
    { icon: Plus, label: t('form.addDay'), text: String(dayCount + 1) },
  ];
  return (
    <TextField
      form={form}
      name="dayCount"
      label={t('form.dayCount')}
      inputMode="numeric"
      selectTextOnFocus
      trailing={
        <View className="flex-row gap-2 p-1">
          {steps.map(({ icon, label, text }) => (
            <IconButton
              key={label}
              variant="muted"
              icon={icon}
              label={label}
              isDisabled={!createDurationSchema().safeParse(text).success}
              onPress={() => form.setValue('dayCount', text, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </View>
      }
    />
  );
}
