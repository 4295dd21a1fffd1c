import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import {
  Button,
  FilterChips,
  IconButton,
  ScreenFrame,
  StatusPill,
  TabHeader,
  useIsCompactWindow,
} from '../../../shared/ui';
import { JobSwitcher } from '../../customerJob';
import { REVIEW_STEP } from '../domain/pickerSteps';
import type { SelectionSummary } from '../domain/summarizeSelections';
import { useColourPicker } from '../hooks/useColourPicker';
import { CategoryStep } from './CategoryStep';
import { HousePreview } from './HousePreview';
import { ReviewStep } from './ReviewStep';
import { UpgradeFooter } from './UpgradeFooter';

export function ColourPicker({ jobId, summary }: { jobId: string; summary: SelectionSummary }): ReactNode {
  const { t } = useTranslation('colours');
  const {
    selections,
    currentSelection,
    step,
    stepOptions,
    totalText,
    blockedSubmitCount,
    setStep,
    showNextStep,
    submitChoices,
  } = useColourPicker(jobId);
  const { chosenCount, totalCount, dueDate, hasLateUnlock, isOverdue } = summary;
  // In a compact window, a pinned house would leave too little room for the options, so it scrolls with them.
  const isCompact = useIsCompactWindow();
  const housePreview = <HousePreview jobId={jobId} />;

  const header = (
    <TabHeader
      title={t('title')}
      subtitle={joinDetails(
        t('progress', { chosenCount, totalCount }),
        !hasLateUnlock && t('picker.due', { date: formatShortDate(dueDate) }),
      )}
      action={
        <View className="flex-row items-center gap-2">
          {isOverdue && <StatusPill label={t('status.overdue')} tone="danger" />}
          <IconButton
            icon={ListChecks}
            variant="muted"
            label={t('review.open')}
            onPress={() => setStep(REVIEW_STEP)}
          />
        </View>
      }
    />
  );
  const footer = (
    <UpgradeFooter label={t(currentSelection ? 'picker.runningTotal' : 'upgradeTotal')} totalText={totalText}>
      {currentSelection ? (
        <Button
          label={t('picker.next')}
          trailingIcon={ArrowRight}
          className="min-w-28"
          onPress={showNextStep}
        />
      ) : (
        <Button label={t('review.submit')} className="min-w-28" onPress={submitChoices} />
      )}
    </UpgradeFooter>
  );

  return (
    <ScreenFrame header={header} footer={footer}>
      <View className="gap-2.5 px-5 pb-1 pt-4">
        <JobSwitcher />
        {!isCompact && housePreview}
        <FilterChips label={t('picker.steps')} options={stepOptions} value={step} onChange={setStep} />
      </View>
      {/* A new key resets the scroll offset, which brings the first option or the error into view. */}
      {currentSelection ? (
        <CategoryStep key={step} selection={currentSelection}>
          {isCompact && currentSelection.category.housePart && housePreview}
        </CategoryStep>
      ) : (
        <ReviewStep
          key={blockedSubmitCount}
          selections={selections}
          shouldFlagMissing={blockedSubmitCount > 0}
          onOpenSelection={setStep}
        >
          {isCompact && housePreview}
        </ReviewStep>
      )}
    </ScreenFrame>
  );
}
