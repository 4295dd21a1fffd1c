import { useState } from 'react';
import { isZero } from '../../../shared/domain/money';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { type RouteParams, useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRecord, useRejectedPayload } from '../../../shared/sync';
import { createOption, updateOption } from '../application/optionMutations';
import { createOptionSchema, type OptionFields, type OptionFormValues } from '../domain/optionSchema';

const BLANK_OPTION: OptionFields = {
  name: '',
  hex: null,
  imagePath: null,
  upgradePrice: '0.00',
  active: true,
};

function toFormValues({ name, hex, imagePath, upgradePrice, active }: OptionFields): OptionFormValues {
  return {
    name,
    hex: hex ?? '',
    imagePaths: imagePath ? [imagePath] : [],
    upgradePrice: isZero(upgradePrice) ? '' : upgradePrice,
    active,
  };
}

export function useOptionForm({
  categoryId,
  optionId,
  rejectionId,
}: RouteParams['ColourOptionForm']): AppForm<OptionFormValues> {
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const [originalFields] = useState<OptionFields>(useRecord('colourOption', optionId) ?? BLANK_OPTION);
  const rejectedCreate = useRejectedPayload(createOption, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateOption, rejectionId);

  async function saveOption(fields: OptionFields): Promise<void> {
    const patch = buildPatch(originalFields, fields);
    if (!optionId) {
      const id = rejectedCreate?.id ?? generateId();
      await mutate(createOption, { id, categoryId, fields }, { rejectionId });
    } else if (patch) {
      await mutate(updateOption, { id: optionId, categoryId, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createOptionSchema(),
    defaultValues: toFormValues({
      ...originalFields,
      ...rejectedCreate?.fields,
      ...rejectedUpdate?.patch.changes,
    }),
    onSubmit: saveOption,
  });
  useUnsavedChangesGuard(form, optionId || rejectionId ? undefined : `newColourOption:${categoryId}`);
  return form;
}
