import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet, TextField } from '../../../shared/forms';
import { Text } from '../../../shared/ui';
import type { SelectionDetail } from '../domain/selectionDetails';
import { useUnlockForm } from '../hooks/useUnlockForm';

interface UnlockSheetProps {
  selection: SelectionDetail;
  onClose(): void;
}

export function UnlockSheet({ selection, onClose }: UnlockSheetProps): ReactNode {
  const { t } = useTranslation('colours');
  const form = useUnlockForm(selection.id, onClose);
  return (
    <FormSheet
      title={t('unlock.title', { name: selection.category.name })}
      form={form}
      submitLabel={t('unlock.confirm')}
      onClose={onClose}
    >
      <Text variant="secondary">{t('unlock.message')}</Text>
      <TextField
        form={form}
        name="reason"
        label={t('unlock.reason')}
        hint={t('unlock.reasonHint')}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
