import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import Palette from 'lucide-react-native/icons/palette';
import Receipt from 'lucide-react-native/icons/receipt';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { joinDetails, splitAddress } from '../../../shared/domain/text';
import { formatShortDate } from '../../../shared/i18n/formatDates';
import type { RouteTarget } from '../../../shared/navigation';
import { useMoneyFormatter, useRecordsBy, useToday } from '../../../shared/sync';
import { describeClaimState, isUnpaid, useJobAccount } from '../../claims';
import { type SelectionSummary, useSelectionSummary } from '../../colours';
import { hasExpired } from '../../quotes';
import { formatPriceChange } from '../../variations';

/** Something that is waiting on the customer. */
export interface CustomerTask {
  key: string;
  title: string;
  subtitle: string;
  icon: LucideIcon;
  isOverdue?: boolean;
  route: RouteTarget;
}

export function useQuoteTasks(): CustomerTask[] {
  const { t } = useTranslation('home');
  const formatMoney = useMoneyFormatter();
  const today = useToday();
  return useRecordsBy('portalQuote', 'status', 'sent')
    .filter(quote => !hasExpired(quote, today))
    .map(quote => ({
      key: quote.id,
      title: t('needsYou.quote'),
      subtitle: joinDetails(formatMoney(quote.total), splitAddress(quote.snapshot?.siteAddress ?? '').street),
      icon: FileText,
      route: { name: 'CustomerQuote', params: { quoteId: quote.id } },
    }));
}

function useVariationTasks(job: PortalJob): CustomerTask[] {
  const { t } = useTranslation('home');
  const formatMoney = useMoneyFormatter();
  return useRecordsBy('variation', 'jobId', job.id)
    .filter(({ status }) => status === 'sent')
    .sort((left, right) => left.number - right.number)
    .map(({ id, number, reason, total }) => ({
      key: id,
      title: t('needsYou.variation', { number }),
      subtitle: joinDetails(reason, formatPriceChange(total, formatMoney)),
      icon: FilePenLine,
      route: { name: 'Variation', params: { variationId: id } },
    }));
}

function useClaimTasks(job: PortalJob): CustomerTask[] {
  const { t } = useTranslation('home');
  const formatMoney = useMoneyFormatter();
  const unpaidClaims = useJobAccount(job.id)?.invoicedClaims.filter(isUnpaid) ?? [];
  return unpaidClaims.reverse().map(claim => ({
    key: claim.id,
    title: t('needsYou.claim', { amount: formatMoney(claim.balance) }),
    subtitle: joinDetails(claim.name, describeClaimState(claim)),
    icon: Receipt,
    isOverdue: claim.state === 'overdue',
    route: { name: 'Claim', params: { jobId: job.id, claimId: claim.id } },
  }));
}

function describeColoursTask(summary: SelectionSummary, t: TFunction<'home'>): string {
  const { hasLateUnlock, isOverdue, chosenCount, totalCount, dueDate } = summary;
  if (hasLateUnlock) {
    return t('needsYou.coloursUnlocked');
  }
  const date = formatShortDate(dueDate);
  return isOverdue
    ? t('needsYou.coloursOverdue', { date })
    : t('needsYou.coloursDue', { chosenCount, totalCount, date });
}

function useMilestoneTasks(job: PortalJob): CustomerTask[] {
  const { t } = useTranslation('home');
  const summary = useSelectionSummary(job);
  const tasks: CustomerTask[] = [];
  if (job.status === 'handover') {
    tasks.push({
      key: 'handover',
      title: t('needsYou.handover'),
      subtitle: t('needsYou.handoverHint'),
      icon: KeyRound,
      route: { name: 'Handover', params: { jobId: job.id } },
    });
  }
  if (summary.isOpen && !job.handoverDate) {
    tasks.push({
      key: 'colours',
      title: t('needsYou.colours'),
      subtitle: describeColoursTask(summary, t),
      icon: Palette,
      isOverdue: summary.isOverdue,
      route: { name: 'Tabs', params: { screen: 'Colours' } },
    });
  }
  return tasks;
}

export function useJobTasks(job: PortalJob): CustomerTask[] {
  return [...useClaimTasks(job), ...useVariationTasks(job), ...useMilestoneTasks(job)];
}
