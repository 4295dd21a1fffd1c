import { useTranslation } from 'react-i18next';
import type { Defect } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import { useMutate } from '../../../shared/sync';
import { useAction, useConfirm } from '../../../shared/ui';
import { deleteDefect, setDefectFixed } from '../application/handoverMutations';

interface DefectActions {
  toggleFixed(): void;
  editDefect(): void;
  confirmDeletion(): void;
}

export function useDefectActions(defect: Defect, onDone: () => void): DefectActions {
  const { t } = useTranslation(['handover', 'common']);
  const navigation = useAppNavigation();
  const mutate = useMutate();
  const confirm = useConfirm();

  const fixedChange = useAction(async () => {
    await mutate(setDefectFixed, { id: defect.id, isFixed: !defect.fixed });
    onDone();
  });

  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('defects.deleteTitle'),
      message: t('defects.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(deleteDefect, { id: defect.id });
      onDone();
    }
  });

  function editDefect(): void {
    onDone();
    navigation.navigate('DefectForm', { jobId: defect.jobId, defectId: defect.id });
  }

  return { toggleFixed: fixedChange.run, editDefect, confirmDeletion: deletion.run };
}
