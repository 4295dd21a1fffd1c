import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../shared/lib/Observable';
import { usePulledPercent, useQueueEntries, useWorkspace } from '../../../shared/sync';
import type { Tone } from '../../../shared/ui';

// Most changes are sent sooner, and a banner for each would make the screen jump.
const SENDING_BANNER_DELAY_MS = 3_000;

export interface SyncBannerViewModel {
  message: string;
  tone: Tone;
  icon: LucideIcon;
  pendingCount: number;
}

function useIsTrueForDuration(condition: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    setHasElapsed(false);
    const timer = condition ? setTimeout(() => setHasElapsed(true), durationMs) : undefined;
    return () => clearTimeout(timer);
  }, [condition, durationMs]);
  return condition && hasElapsed;
}

/** Returns null while there is nothing to report. */
export function useSyncBanner(): SyncBannerViewModel | null {
  const { t } = useTranslation('syncStatus');
  const { engine } = useWorkspace();
  const failure = useObservable(engine.failure);
  const percent = usePulledPercent();
  const entries = useQueueEntries();
  const pendingCount = entries.filter(entry => entry.status === 'pending').length;
  const rejectedCount = entries.filter(entry => entry.status === 'rejected').length;
  const isSendingSlowly = useIsTrueForDuration(pendingCount > 0, SENDING_BANNER_DELAY_MS);

  if (failure === 'storage') {
    return { message: t('banner.storage'), tone: 'danger', icon: CircleAlert, pendingCount };
  }
  if (failure) {
    const message = percent < 100 ? t('banner.loadingPaused', { percent }) : t(`banner.${failure}`);
    return { message, tone: 'warning', icon: CloudOff, pendingCount };
  }
  if (rejectedCount > 0) {
    return {
      message: t('banner.rejected', { count: rejectedCount }),
      tone: 'danger',
      icon: CircleAlert,
      pendingCount,
    };
  }
  if (isSendingSlowly) {
    return { message: t('banner.sending'), tone: 'info', icon: CloudUpload, pendingCount };
  }
  if (percent < 100) {
    return { message: t('banner.loading', { percent }), tone: 'info', icon: CloudDownload, pendingCount };
  }
  return null;
}
