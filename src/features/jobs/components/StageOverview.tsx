import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Job, JobStage } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatShortDate, formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { Button, InfoTile, InfoTileRow, Text } from '../../../shared/ui';
import { isPinned } from '../domain/stageText';
import { StageLateness } from './StageLateness';
import { StageStatePill } from './StagePills';

interface StageOverviewProps {
  job: Job;
  stage: JobStage;
  /** Without it, the planned dates are read-only. */
  onEditDates?(): void;
  /** Offered while the stage is late. */
  onLogDelay?(): void;
}

/** The stage's site, state, and actual and planned dates. */
export function StageOverview({ job, stage, onEditDates, onLogDelay }: StageOverviewProps): ReactNode {
  const { t } = useTranslation(['jobs', 'common']);
  const missingDateText = t(onEditDates ? 'stage.setDate' : 'stage.noDate');
  const actualDatesText = joinDetails(
    stage.actualStart && t('dates.started', { date: formatShortDate(stage.actualStart) }),
    stage.actualEnd && t('dates.finished', { date: formatShortDate(stage.actualEnd) }),
  );
  return (
    <>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong" className="shrink">
            {splitAddress(job.address).street}
          </Text>
          <StageStatePill stage={stage} />
        </View>
        {/* Always present, so that the first tick does not move the checklist under the next tap. */}
        <Text variant="secondary">{actualDatesText || t('stage.noWorkYet')}</Text>
        <StageLateness
          stage={stage}
          action={
            onLogDelay && (
              <Button label={t('detail.logDelay')} variant="link" className="-my-3" onPress={onLogDelay} />
            )
          }
        />
      </View>
      <View className="gap-1.5">
        <InfoTileRow>
          <InfoTile
            label={t('fields.plannedStart')}
            value={stage.plannedStart ? formatWeekdayDate(stage.plannedStart) : missingDateText}
            onPress={onEditDates}
          />
          <InfoTile
            label={t('fields.plannedEnd')}
            value={stage.plannedEnd ? formatWeekdayDate(stage.plannedEnd) : missingDateText}
            onPress={onEditDates}
          />
        </InfoTileRow>
        <Text variant="caption">
          {joinDetails(
            stage.durationDays > 0 && t('common:dates.workingDays', { count: stage.durationDays }),
            isPinned(stage) && t('stage.pinned'),
          )}
        </Text>
      </View>
    </>
  );
}
