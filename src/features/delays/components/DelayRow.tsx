import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Shovel from 'lucide-react-native/icons/shovel';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Delay, PortalDelay } from '../../../shared/domain/records';
import { joinDetails } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import { sortBy } from '../../../shared/lib/collections';
import { useAppNavigation } from '../../../shared/navigation';
import { usePermission, useRecord, useRecordsBy } from '../../../shared/sync';
import { IconTile, ListGroup, ListRow, PendingPill, Section, Text } from '../../../shared/ui';

const CAUSE_ICONS: Record<Delay['cause'], LucideIcon> = {
  rain: CloudRain,
  weather: Wind,
  materials: Truck,
  trades: HardHat,
  inspection: ClipboardCheck,
  site: Shovel,
  customer: User,
  other: Clock,
};

interface DelaySummaryProps {
  delay: PortalDelay;
  stageName: string | undefined;
  status?: ReactNode;
  onPress?(): void;
}

function DelaySummary({ delay, stageName, status, onPress }: DelaySummaryProps): ReactNode {
  const { t } = useTranslation('delays');
  const content = (
    <>
      <ListRow
        title={t(`causes.${delay.cause}`)}
        subtitle={joinDetails(formatShortDate(delay.occurredOn), stageName)}
        leading={<IconTile icon={CAUSE_ICONS[delay.cause]} tone="warning" />}
        summary={
          <>
            <Text variant="secondaryStrong" isAmount>
              {t('addedDays', { count: delay.dayCount })}
            </Text>
            {status}
          </>
        }
      />
      {delay.note ? (
        <Text variant="secondary" color="foreground" className="px-4 pb-3">
          {delay.note}
        </Text>
      ) : null}
    </>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Pressable role="button" onPress={() => onPress()} className="active:bg-muted">
      {content}
    </Pressable>
  );
}

/** One entry of the staff delay log. */
export function DelayRow({ delay }: { delay: Delay }): ReactNode {
  const { t } = useTranslation('delays');
  const { navigate } = useAppNavigation();
  const canEdit = usePermission('manageSite');
  return (
    <DelaySummary
      delay={delay}
      stageName={useRecord('jobStage', delay.stageId)?.name}
      status={
        <PendingPill recordId={delay.id}>
          <Text variant="caption">{t(delay.sharedWithCustomer ? 'shared' : 'private')}</Text>
        </PendingPill>
      }
      onPress={canEdit ? () => navigate('DelayForm', { jobId: delay.jobId, delayId: delay.id }) : undefined}
    />
  );
}

/** The delays that the builder has shared with the customer, if there are any. */
export function SharedDelays({ jobId }: { jobId: string }): ReactNode {
  const { t } = useTranslation('delays');
  const delays = useRecordsBy('portalDelay', 'jobId', jobId);
  const stages = useRecordsBy('portalJobStage', 'jobId', jobId);
  if (delays.length === 0) {
    return null;
  }
  return (
    <Section title={t('sharedTitle')}>
      <ListGroup>
        {sortBy(delays, delay => delay.occurredOn, 'descending').map(delay => (
          <DelaySummary
            key={delay.id}
            delay={delay}
            stageName={stages.find(stage => stage.id === delay.stageId)?.name}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
