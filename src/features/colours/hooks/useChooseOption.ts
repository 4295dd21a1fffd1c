import { useTranslation } from 'react-i18next';
import type { ColourOption } from '../../../shared/domain/records';
import { Mutex } from '../../../shared/lib/Mutex';
import { useMutate, useWorkspace } from '../../../shared/sync';
import { useConfirm, useErrorToast } from '../../../shared/ui';
import { chooseOption } from '../application/selectionMutations';
import { canChooseOption } from '../domain/selectionRules';

// Each choice must read the result of the previous one as its `expectedOptionId`. Rendered props lag
// behind the queue, so choices run one at a time and read the workspace directly.
const choiceMutex = new Mutex();

export function useChooseOption(selectionId: string): (option: ColourOption) => void {
  const { t } = useTranslation('colours');
  const { records } = useWorkspace();
  const mutate = useMutate();
  const confirm = useConfirm();
  const showError = useErrorToast();

  async function confirmReplacement(option: ColourOption): Promise<boolean> {
    const currentOptionId = records.getRecord('selection', selectionId)?.optionId;
    const currentOption = currentOptionId ? records.getRecord('colourOption', currentOptionId) : undefined;
    if (!currentOption || currentOption.active || currentOption.id === option.id) {
      return true;
    }
    return confirm({
      title: t('picker.replaceTitle', { name: currentOption.name }),
      message: t('picker.replaceMessage'),
      confirmLabel: t('picker.replaceConfirm'),
    });
  }

  async function enqueueChoice(option: ColourOption): Promise<void> {
    const selection = records.getRecord('selection', selectionId);
    if (selection && selection.optionId !== option.id && canChooseOption(selection, option)) {
      await mutate(chooseOption, {
        id: selectionId,
        jobId: selection.jobId,
        optionId: option.id,
        expectedOptionId: selection.optionId,
      });
    }
  }

  async function saveChoice(option: ColourOption): Promise<void> {
    if (await confirmReplacement(option)) {
      await choiceMutex.runExclusive(() => enqueueChoice(option));
    }
  }

  return option => void saveChoice(option).catch(showError);
}
