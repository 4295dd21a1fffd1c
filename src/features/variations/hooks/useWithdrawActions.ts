import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { Variation } from '../../../shared/domain/records';
import { useMutate, usePermission } from '../../../shared/sync';
import { type MenuAction, useAction, useConfirm } from '../../../shared/ui';
import { withdrawVariation } from '../application/variationMutations';
import { isPending } from '../domain/variationRules';

/** Empty unless the member can withdraw `variation`. */
export function useWithdrawActions(variation: Variation | undefined, onWithdrawn?: () => void): MenuAction[] {
  const { t } = useTranslation('variations');
  const mutate = useMutate();
  const confirm = useConfirm();
  const isStaff = usePermission('actAsStaff');

  const withdrawal = useAction(async ({ id, jobId, sentAt }: Variation) => {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t(sentAt ? 'withdraw.sentMessage' : 'withdraw.draftMessage'),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutate(withdrawVariation, { id, jobId });
      onWithdrawn?.();
    }
  });

  if (!isStaff || !variation || !isPending(variation)) {
    return [];
  }
  return [
    {
      label: t('withdraw.action'),
      icon: Undo2,
      isDestructive: true,
      onPress: () => withdrawal.run(variation),
    },
  ];
}
