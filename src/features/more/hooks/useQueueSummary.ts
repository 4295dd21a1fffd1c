import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { countBy } from '../../../shared/lib/collections';
import { useQueueEntries } from '../../../shared/sync';
import type { Tone } from '../../../shared/ui';

interface QueueSummary {
  message: string;
  icon: LucideIcon;
  tone: Tone;
}

export function useQueueSummary(): QueueSummary {
  const { t } = useTranslation('more');
  const counts = countBy(useQueueEntries(), entry => entry.status);
  if (counts.rejected) {
    return { message: t('changes.notSent', { count: counts.rejected }), icon: CloudAlert, tone: 'danger' };
  }
  if (counts.pending) {
    return { message: t('changes.waiting', { count: counts.pending }), icon: CloudUpload, tone: 'warning' };
  }
  return { message: t('changes.allSent'), icon: CloudCheck, tone: 'success' };
}
