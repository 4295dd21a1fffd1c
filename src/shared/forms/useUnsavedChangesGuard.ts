import { usePreventRemove } from '@react-navigation/native';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation';
import { useConfirm } from '../ui';
import type { AppForm } from './useAppForm';
import { useFormDraft } from './useFormDraft';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('unsavedChanges.confirm'),
      cancelLabel: t('unsavedChanges.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before leaving a screen whose form is edited. Navigation from `onSubmit` is let through.
 * With `draftKey`, the typed values also survive the app being killed. Use it for new records only:
 * a restored edit would overwrite changes made since, with no conflict.
 */
export function useUnsavedChangesGuard<Values extends FieldValues>(
  form: AppForm<Values>,
  draftKey?: string,
): void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const deleteDraft = useFormDraft(form, draftKey);
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    if (form.submittingState.getValue() || (await confirmDiscard())) {
      deleteDraft();
      navigation.dispatch(data.action);
    }
  });
}
