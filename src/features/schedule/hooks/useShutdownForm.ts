import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Shutdown } from '../../../shared/domain/records';
import { type AppForm, useAppForm, useUnsavedChangesGuard } from '../../../shared/forms';
import { generateId } from '../../../shared/lib/generateId';
import { useAppNavigation } from '../../../shared/navigation';
import { buildPatch, useMutate, useRejectedPayload, useToday } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm } from '../../../shared/ui';
import { createShutdown, deleteShutdown, updateShutdown } from '../application/shutdownMutations';
import { createShutdownSchema, type ShutdownFields } from '../domain/shutdownSchema';

interface ShutdownFormViewModel {
  form: AppForm<ShutdownFields>;
  menuActions: MenuAction[];
}

export function useShutdownForm(
  shutdown: Shutdown | undefined,
  rejectionId: string | undefined,
): ShutdownFormViewModel {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();
  const today = useToday();
  // Conflicts are judged against the values that the form opened with.
  const [originalFields] = useState<ShutdownFields>(
    shutdown ?? { name: '', startDate: today, endDate: today },
  );
  const rejectedCreate = useRejectedPayload(createShutdown, rejectionId);
  const rejectedUpdate = useRejectedPayload(updateShutdown, rejectionId);
  const { name, startDate, endDate } = {
    ...originalFields,
    ...rejectedCreate?.fields,
    ...rejectedUpdate?.patch.changes,
  };

  async function saveShutdown(fields: ShutdownFields): Promise<void> {
    const patch = buildPatch(originalFields, fields);
    if (!shutdown) {
      await mutate(createShutdown, { id: rejectedCreate?.id ?? generateId(), fields }, { rejectionId });
    } else if (patch) {
      await mutate(updateShutdown, { id: shutdown.id, patch }, { rejectionId });
    }
    navigation.goBack();
  }

  const form = useAppForm({
    schema: createShutdownSchema(),
    defaultValues: { name, startDate, endDate },
    onSubmit: saveShutdown,
  });
  useUnsavedChangesGuard(form, shutdown || rejectionId ? undefined : 'newShutdown');

  // The last day follows the first, so that its picker opens in the right month.
  const selectedStartDate = useWatch({ control: form.control, name: 'startDate' });
  const { getValues, setValue } = form;
  useEffect(() => {
    if (getValues('endDate') < selectedStartDate) {
      setValue('endDate', selectedStartDate, { shouldDirty: true, shouldValidate: true });
    }
  }, [getValues, setValue, selectedStartDate]);

  const deletion = useAction(async (id: string) => {
    const isConfirmed = await confirm({
      title: t('shutdown.deleteTitle'),
      message: t('shutdown.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset();
      await mutate(deleteShutdown, { id });
      navigation.goBack();
    }
  });

  return {
    form,
    menuActions: shutdown
      ? [
          {
            label: t('shutdown.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => deletion.run(shutdown.id),
          },
        ]
      : [],
  };
}
