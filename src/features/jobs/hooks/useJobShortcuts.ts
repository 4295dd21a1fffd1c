import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Images from 'lucide-react-native/icons/images';
import Folder from 'lucide-react-native/icons/folder';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Palette from 'lucide-react-native/icons/palette';
import Receipt from 'lucide-react-native/icons/receipt';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import type { Job } from '../../../shared/domain/records';
import { useAppNavigation } from '../../../shared/navigation';
import type { Shortcut } from '../../../shared/ui';
import { useUnreadMessageCount } from '../../messages';

/**
 * Two rows of four: daily site work (Messages, Photos, Documents, Schedule), then the contract. Requests
 * replaces Schedule at handover. Anything else belongs in the menu or in `JobFacts`.
 */
export function useJobShortcuts(job: Job): Shortcut[] {
  const { t } = useTranslation('jobs');
  const { navigate } = useAppNavigation();
  const jobId = job.id;
  const unreadMessageCount = useUnreadMessageCount(jobId);

  const siteShortcuts: Shortcut[] = [
    {
      label: t('detail.messages'),
      icon: MessageCircle,
      badgeCount: unreadMessageCount,
      onPress: () => navigate('JobMessages', { jobId }),
    },
    { label: t('detail.photos'), icon: Images, onPress: () => navigate('JobGallery', { jobId }) },
    { label: t('detail.documents'), icon: Folder, onPress: () => navigate('JobDocuments', { jobId }) },
  ];
  const constructionShortcuts: Shortcut[] = [
    { label: t('detail.schedule'), icon: ChartGantt, onPress: () => navigate('BuildSchedule', { jobId }) },
  ];
  const maintenanceShortcuts: Shortcut[] = [
    { label: t('detail.requests'), icon: Wrench, onPress: () => navigate('JobRequests', { jobId }) },
  ];
  const contractShortcuts: Shortcut[] = [
    { label: t('detail.colours'), icon: Palette, onPress: () => navigate('JobSelections', { jobId }) },
    { label: t('detail.variations'), icon: FilePenLine, onPress: () => navigate('JobVariations', { jobId }) },
    { label: t('detail.money'), icon: Receipt, onPress: () => navigate('JobMoney', { jobId }) },
    { label: t('detail.handover'), icon: KeyRound, onPress: () => navigate('Handover', { jobId }) },
  ];
  return [
    ...siteShortcuts,
    ...(job.handoverDate ? maintenanceShortcuts : constructionShortcuts),
    ...contractShortcuts,
  ];
}
