import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  createTextSchema,
  DateField,
  FormSheet,
  LONG_TEXT_LIMIT,
  SwitchField,
  TabbedTextField,
  useAppForm,
} from '../../../shared/forms';
import { useToday } from '../../../shared/sync';
import { ListGroup } from '../../../shared/ui';
import { CONDITION_TEXT_NAMES, type QuoteConditions, toQuoteConditions } from '../domain/quoteFields';
import { isValidOn } from '../domain/validity';

interface ConditionsFormSheetProps {
  conditions: QuoteConditions;
  onSave(conditions: QuoteConditions): void;
  onClose(): void;
}

export function ConditionsFormSheet({ conditions, onSave, onClose }: ConditionsFormSheetProps): ReactNode {
  const { t } = useTranslation(['quotes', 'common']);
  const today = useToday();
  const textSchema = createTextSchema(LONG_TEXT_LIMIT);
  const form = useAppForm({
    schema: z.object({
      inclusions: textSchema,
      exclusions: textSchema,
      terms: textSchema,
      validUntil: z
        .string()
        .nullable()
        .refine(validUntil => isValidOn({ validUntil }, today), t('validity.notPast')),
      hideLinePrices: z.boolean(),
    }),
    defaultValues: toQuoteConditions(conditions),
    onSubmit: newConditions => {
      onSave(newConditions);
      onClose();
    },
  });
  const tabs = CONDITION_TEXT_NAMES.map(name => ({
    name,
    label: t(`conditions.${name}`),
    hint: t('conditions.textHint'),
  }));
  return (
    <FormSheet
      title={t('conditions.title')}
      form={form}
      submitLabel={t('common:actions.done')}
      onClose={onClose}
    >
      <TabbedTextField form={form} label={t('conditions.wording')} tabs={tabs} />
      <DateField
        form={form}
        name="validUntil"
        label={t('validity.label')}
        hint={t('validity.hint')}
        isOptional
      />
      <ListGroup>
        <SwitchField
          form={form}
          name="hideLinePrices"
          label={t('conditions.hidePrices')}
          hint={t('conditions.hidePricesHint')}
        />
      </ListGroup>
    </FormSheet>
  );
}
