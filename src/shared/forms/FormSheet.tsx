import type { PropsWithChildren, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { BottomSheet } from '../ui';
import { SubmitButton } from './SubmitButton';
import type { AppForm } from './useAppForm';
import { useConfirmDiscard } from './useUnsavedChangesGuard';

interface FormSheetProps<Values extends FieldValues> extends PropsWithChildren {
  title: string;
  form: AppForm<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  onClose(): void;
}

/** A short form in a sheet. Dismissing it after an edit asks first. */
export function FormSheet<Values extends FieldValues>({
  title,
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
}: FormSheetProps<Values>): ReactNode {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={
        <SubmitButton form={form} label={submitLabel} variant={isDestructive ? 'destructive' : 'primary'} />
      }
    >
      {children}
    </BottomSheet>
  );
}
