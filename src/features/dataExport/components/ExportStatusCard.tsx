import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatWrappableEmail } from '../../../shared/domain/formatWrappableEmail';
import { joinDetails } from '../../../shared/domain/text';
import { formatRelativeTime, formatWeekdayDate } from '../../../shared/i18n/formatDates';
import { useRecord } from '../../../shared/sync';
import { Card, IconTile, InfoTile, InfoTileRow, Text } from '../../../shared/ui';
import { useAnnouncement } from '../../../shared/ui/hooks/useAnnouncement';
import { type CompanyExport, formatFileSize } from '../domain/companyExport';
import { ExportProgress } from './ExportProgress';

const STATUS_ICONS = {
  pending: { icon: PackageOpen, tone: 'info' },
  ready: { icon: PackageCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
} as const;

export function ExportStatusCard({ companyExport }: { companyExport: CompanyExport }): ReactNode {
  const { t } = useTranslation('dataExport');
  const { status, progressPercent, sizeBytes, createdAt, expiresAt, requestedBy } = companyExport;
  const requester = useRecord('member', requestedBy);
  const heading = t(`heading.${status}`);
  useAnnouncement(heading);
  return (
    <Card isHighlighted={status === 'pending'} className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconTile {...STATUS_ICONS[status]} />
        <View className="flex-1">
          <Text role="heading" variant="cardTitle">
            {heading}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {joinDetails(formatRelativeTime(createdAt), requester?.name)}
          </Text>
        </View>
      </View>
      {status === 'pending' && <ExportProgress percent={progressPercent} />}
      {sizeBytes !== null && expiresAt !== null && (
        <InfoTileRow>
          <InfoTile label={t('size')} value={formatFileSize(sizeBytes)} />
          <InfoTile label={t('availableUntil')} value={formatWeekdayDate(expiresAt)} />
        </InfoTileRow>
      )}
      <Text variant="secondary">
        {t(`note.${status}`, { email: requester && formatWrappableEmail(requester.email) })}
      </Text>
    </Card>
  );
}
