import { useState } from 'react';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { createCategory, updateCategory } from '../application/categoryMutations';
import { type CategoryFields, type CategoryFormValues, createCategorySchema } from '../domain/categorySchema';

const BLANK_CATEGORY: CategoryFields = { name: '', housePart: null };

export function useCategoryForm({
  categoryId,
  rejectionId,
}: RouteParams['ColourCategoryForm']): AppForm<CategoryFormValues> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const [originalFields] = useState<CategoryFields>(
    useRecord('colourCategory', categoryId) ?? BLANK_CATEGORY,
  );
  const rejectedCreate = useRejectedPayload(createCategory, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateCategory, rejectionId);
  const { name, housePart } = {
    ...originalFields,
    ...rejectedCreate?.fields,
    ...rejectedUpdate?.patch.changes,
  };

  async function saveCategory(fields: CategoryFields): Promise<void> {
    if (!categoryId) {
      const id = rejectedCreate?.id ?? generateId();
      await mutate(createCategory, { id, fields }, { rejectionId });
      navigation.replace('ColourCategory', { categoryId: id });
      return;
    }
    const patch = buildPatch(originalFields, fields);
    if (patch) {
      await mutate(updateCategory, { id: categoryId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createCategorySchema(),
    defaultValues: { name, housePart: housePart ?? 'none' },
    onSubmit: saveCategory,
  });
  useUnsavedChangesGuard(form, categoryId || rejectionId ? undefined : 'newColourCategory');
  return form;
}
