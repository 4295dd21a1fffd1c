import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button, Notice } from '../../../shared/ui';
import type { ImportViewModel } from '../hooks/useImportScreen';

interface StepFooterProps {
  model: ImportViewModel;
  label: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

/** A step's main action, below the failure of its last request. */
export function StepFooter({ model: { errorMessage, isBusy }, ...buttonProps }: StepFooterProps): ReactNode {
  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button {...buttonProps} isBusy={isBusy} />
    </>
  );
}
