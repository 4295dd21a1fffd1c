import { useState } from 'react';
import { z } from 'zod';
import { type AppForm, useAppForm } from '../../../shared/forms';
import { buildPatch, useCompany, useMutate } from '../../../shared/sync';
import { createDayCountSchema, updateCompany } from '../../company';

export function useDeadlineForm(onSaved: () => void): AppForm<{ selectionDeadlineDays: string }> {
  const mutate = useMutate();
  const [originalCompany] = useState(useCompany());
  return useAppForm({
    schema: z.object({ selectionDeadlineDays: createDayCountSchema() }),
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
