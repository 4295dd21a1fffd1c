import { type ReactNode, useMemo } from 'react';
import { type FieldValues, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, type FieldProps, TextField } from '../../../shared/forms';
import { FilterChips } from '../../../shared/ui';
import { LINE_KINDS, type LineKind } from '../domain/lineItems';
import { listSectionNames } from '../domain/sections';

const COMMON_UNITS = ['each', 'metre', 'squareMetre', 'cubicMetre', 'hour', 'set'] as const;
const MAX_SUGGESTION_COUNT = 40;

type LineFieldProps<Values extends FieldValues> = Pick<FieldProps<Values>, 'form' | 'name'>;

/** Shortcuts that fill in the text field `name`. */
function SuggestionChips<Values extends FieldValues>({
  form,
  name,
  label,
  suggestions,
}: FieldProps<Values> & { suggestions: string[] }): ReactNode {
  const { field } = useController({ control: form.control, name });
  const options = suggestions.slice(0, MAX_SUGGESTION_COUNT).map(value => ({ value, label: value }));
  return (
    <FilterChips<string> label={label} options={options} value={field.value} onChange={field.onChange} />
  );
}

export function UnitChips<Values extends FieldValues>(props: LineFieldProps<Values>): ReactNode {
  const { t } = useTranslation('lineItems');
  const units = COMMON_UNITS.map(key => t(`units.${key}`));
  return <SuggestionChips {...props} label={t('item.commonUnits')} suggestions={units} />;
}

/** Suggests the sections of `existingItems`. */
export function SectionField<Values extends FieldValues>({
  existingItems,
  ...props
}: LineFieldProps<Values> & { existingItems: readonly { section: string }[] }): ReactNode {
  const { t } = useTranslation('lineItems');
  const names = useMemo(() => listSectionNames(existingItems).filter(Boolean), [existingItems]);
  return (
    <>
      <TextField {...props} label={t('item.section')} placeholder={t('section.placeholder')} isOptional />
      {names.length > 0 && (
        <SuggestionChips {...props} label={t('item.existingSections')} suggestions={names} />
      )}
    </>
  );
}

export function KindField<Values extends FieldValues>({ form, name }: LineFieldProps<Values>): ReactNode {
  const { t } = useTranslation('lineItems');
  const kind: LineKind = useWatch({ control: form.control, name });
  return (
    <ChipsField
      form={form}
      name={name}
      label={t('item.kind')}
      hint={kind === 'standard' ? undefined : t(`kinds.${kind}.hint`)}
      options={LINE_KINDS.map(value => ({ value, label: t(`kinds.${value}.label`) }))}
    />
  );
}
