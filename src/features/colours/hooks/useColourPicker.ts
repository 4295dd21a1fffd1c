import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isZero } from '../../../shared/domain/money';
import { useMoneyFormatter, useMutate, useQueueEntries } from '../../../shared/sync';
import { type ChipOption, useAction, useConfirm } from '../../../shared/ui';
import { submitSelections } from '../application/selectionMutations';
import { getInitialStep, getNextStep, REVIEW_STEP } from '../domain/pickerSteps';
import { isApplicable, type SelectionDetail } from '../domain/selectionDetails';
import { useSelectionDetails, useUpgradeTotal } from './selectionHooks';

interface ColourPickerViewModel {
  selections: SelectionDetail[];
  /** Undefined on the review step. */
  currentSelection: SelectionDetail | undefined;
  step: string;
  stepOptions: ChipOption<string>[];
  totalText: string;
  /** How many times Submit was pressed with a choice missing. */
  blockedSubmitCount: number;
  setStep(step: string): void;
  showNextStep(): void;
  submitChoices(): void;
}

type StepState = 'locked' | 'chosen' | 'required' | 'toChoose';

const STEP_ICONS: Partial<Record<StepState, LucideIcon>> = {
  locked: Lock,
  chosen: Check,
  required: CircleAlert,
};

function getStepState(selection: SelectionDetail, shouldFlagMissing: boolean): StepState {
  if (selection.status !== 'open') {
    return 'locked';
  }
  if (!selection.isMissing) {
    return 'chosen';
  }
  return shouldFlagMissing ? 'required' : 'toChoose';
}

export function useColourPicker(jobId: string): ColourPickerViewModel {
  const { t } = useTranslation('colours');
  const mutate = useMutate();
  const confirm = useConfirm();
  const formatMoney = useMoneyFormatter();
  const selections = useSelectionDetails(jobId).filter(isApplicable);
  const upgradeTotal = useUpgradeTotal(jobId);
  const refusedSubmission = useQueueEntries().find(
    ({ id, type, targetId, rejection }) =>
      type === submitSelections.type && targetId === jobId && rejection?.id === id,
  );
  const [step, setStep] = useState(() => getInitialStep(selections));
  const [blockedSubmitCount, setBlockedSubmitCount] = useState(0);
  const currentSelection = selections.find(selection => selection.id === step);
  const totalText = formatMoney(upgradeTotal);

  const submission = useAction(async () => {
    if (selections.some(selection => selection.isMissing)) {
      setBlockedSubmitCount(count => count + 1);
      return;
    }
    const isConfirmed = await confirm({
      title: t('review.confirmTitle'),
      message: isZero(upgradeTotal)
        ? t('review.confirmIncluded')
        : t('review.confirmUpgrades', { total: totalText }),
      confirmLabel: t('review.confirm'),
    });
    if (isConfirmed) {
      await mutate(
        submitSelections,
        {
          jobId,
          expectedTotal: upgradeTotal,
          expectedOptionIds: selections.flatMap(({ optionId }) => optionId ?? []),
        },
        { rejectionId: refusedSubmission?.id },
      );
    }
  });

  return {
    selections,
    currentSelection,
    step: currentSelection?.id ?? REVIEW_STEP,
    stepOptions: [
      ...selections.map(selection => {
        const state = getStepState(selection, blockedSubmitCount > 0);
        return {
          value: selection.id,
          label: selection.category.name,
          trailingIcon: STEP_ICONS[state],
          hint: t(`picker.stepStates.${state}`),
        };
      }),
      { value: REVIEW_STEP, label: t('review.title') },
    ],
    totalText,
    blockedSubmitCount,
    setStep,
    showNextStep: () => setStep(getNextStep(selections, step)),
    submitChoices: submission.run,
  };
}
