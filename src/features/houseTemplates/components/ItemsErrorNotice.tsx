import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AppForm } from '../../../shared/forms';
import { Notice } from '../../../shared/ui';
import type { TemplateFields } from '../domain/templateFields';

export function ItemsErrorNotice({ form }: { form: AppForm<TemplateFields> }): ReactNode {
  const message = useController({ control: form.control, name: 'items' }).fieldState.error?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
