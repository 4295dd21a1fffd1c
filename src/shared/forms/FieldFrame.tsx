import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../ui';
import { FieldErrorText } from './FieldErrorText';
import type { AppForm } from './useAppForm';

interface LabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

export interface FieldProps<Values extends FieldValues> extends LabelProps {
  form: AppForm<Values>;
  name: Path<Values>;
}

/** A control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  error,
  children,
}: PropsWithChildren<LabelProps & { error?: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        {isOptional && <Text variant="caption">{t('states.optional')}</Text>}
      </View>
      {children}
      <FieldErrorText message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
