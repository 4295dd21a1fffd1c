import { useState } from 'react';
import { z } from 'zod';
import { type AppForm, createIntegerSchema, useAppForm } from '../../../shared/forms';
import { buildPatch, useCompany, useMutate } from '../../../shared/sync';
import { updateCompany } from '../../company';

const MAX_DEADLINE_DAYS = 3650;

export function useDeadlineForm(onSaved: () => void): AppForm<{ selectionDeadlineDays: string }> {
  const mutate = useMutate();
  const [originalCompany] = useState(useCompany());
  return useAppForm({
    schema: z.object({ selectionDeadlineDays: createIntegerSchema(0, MAX_DEADLINE_DAYS) }),
    defaultValues: { selectionDeadlineDays: String(originalCompany.selectionDeadlineDays) },
    async onSubmit(fields) {
      const patch = buildPatch(originalCompany, fields);
      if (patch) {
        await mutate(updateCompany, { id: originalCompany.id, patch });
      }
      onSaved();
    },
  });
}
