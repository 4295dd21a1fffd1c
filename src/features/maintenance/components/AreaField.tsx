import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type FieldProps, TextField } from '../../../shared/forms';
import { FilterChips } from '../../../shared/ui';

const COMMON_AREAS = [
  'kitchen',
  'bathroom',
  'ensuite',
  'laundry',
  'living',
  'bedroom',
  'hallway',
  'garage',
  'outside',
] as const;

/** Free text, with chips that fill in the common rooms. */
export function AreaField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { t } = useTranslation('maintenance');
  const { field } = useController({ control: props.form.control, name: props.name });
  const options = COMMON_AREAS.map(area => ({ value: t(`areas.${area}`), label: t(`areas.${area}`) }));
  return (
    <View className="gap-1.5">
      <TextField {...props} placeholder={t('form.areaPlaceholder')} enterKeyHint="done" isOptional />
      <FilterChips<string>
        label={t('form.commonAreas')}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
