import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MaintenanceRequest } from '../../../shared/domain/records';
import { sortBy } from '../../../shared/lib/collections';
import { type Disclosure, useDisclosure } from '../../../shared/lib/useDisclosure';
import { useAppNavigation } from '../../../shared/navigation';
import { useRecordsBy } from '../../../shared/sync';
import type { ListSection } from '../../../shared/ui';
import type { MaintenanceCover } from '../domain/maintenanceCover';
import { isFinished } from '../domain/requestStatus';
import { useMaintenanceCover } from './useMaintenanceCover';

interface JobRequestsViewModel {
  cover: MaintenanceCover | null;
  sections: ListSection<MaintenanceRequest>[];
  coverEndedSheet: Disclosure;
  raiseRequest(): void;
}

export function useJobRequests(jobId: string): JobRequestsViewModel {
  const { t } = useTranslation('maintenance');
  const navigation = useAppNavigation();
  const cover = useMaintenanceCover(jobId);
  const requests = useRecordsBy('maintenanceRequest', 'jobId', jobId);
  const coverEndedSheet = useDisclosure();

  const sections = useMemo(() => {
    const sortedRequests = sortBy(requests, request => request.createdAt, 'descending');
    return [
      {
        key: 'current',
        title: t('groups.current'),
        data: sortedRequests.filter(request => !isFinished(request)),
      },
      { key: 'finished', title: t('groups.finished'), data: sortedRequests.filter(isFinished) },
    ];
  }, [requests, t]);

  function raiseRequest(): void {
    if (cover?.hasEnded) {
      coverEndedSheet.open();
    } else {
      navigation.navigate('RequestForm', { jobId });
    }
  }

  return { cover, sections, coverEndedSheet, raiseRequest };
}
