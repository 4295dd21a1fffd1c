import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateJobProgress } from '../../../shared/domain/jobs';
import { joinDetails } from '../../../shared/domain/text';
import { translateError } from '../../../shared/i18n/translateError';
import { useClosedJobRecords, usePermission, useRecordsBy } from '../../../shared/sync';
import type { ChipOption, ListSection } from '../../../shared/ui';
import {
  type GalleryPhoto,
  getSharing,
  groupPhotosByStage,
  type PhotoRow,
  splitIntoRows,
} from '../domain/photoGroups';

const ALL_GROUPS = 'all';

interface JobGalleryViewModel {
  isStaff: boolean;
  subtitle: string;
  currentStageId: string | undefined;
  sections: ListSection<PhotoRow>[];
  /** Empty unless the photos are in several groups. */
  filterOptions: ChipOption<string>[];
  filter: string;
  /** True until a closed job's records have arrived. */
  isLoading: boolean;
  loadFailure: string | null;
  /** The photos as they were on opening, so that a sync does not shift the open page. */
  viewer: { photos: GalleryPhoto[]; initialIndex: number } | null;
  setFilter(filter: string): void;
  openPhoto(photo: GalleryPhoto): void;
  closeViewer(): void;
  retryLoad(): void;
}

export function useJobGallery(jobId: string): JobGalleryViewModel {
  const { t } = useTranslation(['gallery', 'common']);
  const isStaff = usePermission('actAsStaff');
  const notes = useRecordsBy(isStaff ? 'note' : 'portalNote', 'jobId', jobId);
  const stages = useRecordsBy(isStaff ? 'jobStage' : 'portalJobStage', 'jobId', jobId);
  const closedJobRecords = useClosedJobRecords(jobId);
  const [filter, setFilter] = useState(ALL_GROUPS);
  const [viewer, setViewer] = useState<JobGalleryViewModel['viewer']>(null);

  const groups = useMemo(() => groupPhotosByStage(notes, stages, t('general')), [notes, stages, t]);
  const selectedGroup = groups.find(group => group.key === filter);
  const visibleGroups = selectedGroup ? [selectedGroup] : groups;
  const allPhotos = groups.flatMap(group => group.photos);
  const visiblePhotos = selectedGroup?.photos ?? allPhotos;
  const sharedCount = allPhotos.filter(photo => getSharing(photo) === 'shared').length;
  const groupOptions = groups.map(({ key, name }) => ({ value: key, label: name }));

  return {
    isStaff,
    subtitle: joinDetails(
      t('photoCount', { count: allPhotos.length }),
      sharedCount > 0 && t('sharedCount', { count: sharedCount }),
    ),
    currentStageId: calculateJobProgress(stages).currentStage?.id,
    sections: visibleGroups.map(group => ({
      key: group.key,
      title: t('groupTitle', { name: group.name, count: group.photos.length }),
      data: splitIntoRows(group),
    })),
    filterOptions:
      groups.length > 1 ? [{ value: ALL_GROUPS, label: t('common:states.all') }, ...groupOptions] : [],
    filter: selectedGroup?.key ?? ALL_GROUPS,
    isLoading: closedJobRecords.isLoading,
    loadFailure: closedJobRecords.error && translateError(closedJobRecords.error),
    viewer,
    setFilter,
    openPhoto: photo => setViewer({ photos: visiblePhotos, initialIndex: visiblePhotos.indexOf(photo) }),
    closeViewer: () => setViewer(null),
    retryLoad: closedJobRecords.refetch,
  };
}
