import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JobProgress } from '../../../shared/domain/jobs';
import type { PortalJobStage } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { useRecordsBy } from '../../../shared/sync';
import { Button, Card, Text } from '../../../shared/ui';
import { SharedNote } from '../../notes';
import { describeDatesForCustomer } from '../domain/stageText';
import { StageStatePill } from './StagePills';
import { TimelineItem } from './TimelineItem';

// The list virtualises whole stages, so paging limits the photos that one stage mounts.
const NOTE_PAGE_SIZE = 3;

function StageNotes({ stageId }: { stageId: string }): ReactNode {
  const { t } = useTranslation('jobs');
  const notes = sortBy(useRecordsBy('portalNote', 'stageId', stageId), note => note.createdAt, 'descending');
  const [visibleCount, setVisibleCount] = useState(NOTE_PAGE_SIZE);
  return (
    <>
      {notes.slice(0, visibleCount).map(note => (
        <SharedNote key={note.id} note={note} />
      ))}
      {notes.length > visibleCount && (
        <Button
          label={t('progress.showEarlier')}
          variant="link"
          className="self-start"
          onPress={() => setVisibleCount(visibleCount + NOTE_PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** One stage of the customer's timeline, with its shared notes. */
export function CustomerStage({
  stage,
  progress,
}: {
  stage: PortalJobStage;
  progress: JobProgress;
}): ReactNode {
  const isHighlighted = stage === progress.currentStage || stage.state === 'in_progress';
  const content = (
    <View className="gap-3">
      <View>
        <View className="min-h-6 flex-row items-center gap-2">
          <Text role="heading" variant="bodyStrong" className="flex-1">
            {stage.name}
          </Text>
          {isHighlighted && <StageStatePill stage={stage} />}
        </View>
        <Text variant="secondary">{describeDatesForCustomer(stage)}</Text>
      </View>
      <StageNotes stageId={stage.id} />
    </View>
  );
  // The negative margin cancels the list's item spacing, which would break the timeline's line.
  return (
    <View className="-mb-3">
      <TimelineItem state={stage.state} isLast={stage === progress.orderedStages.at(-1)}>
        {isHighlighted ? <Card isHighlighted>{content}</Card> : content}
      </TimelineItem>
    </View>
  );
}
