import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PortalJob } from '../../../shared/domain/records';
import { splitAddress } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation';
import { useJob } from '../../../shared/sync';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  FilterChips,
  ListScreen,
  MissingRecordScreen,
  PhotoViewer,
  RecordHeading,
  Skeleton,
} from '../../../shared/ui';
import { NoteActions } from '../../notes';
import { GalleryRow } from '../components/GalleryRow';
import { PhotoCaption } from '../components/PhotoCaption';
import { useJobGallery } from '../hooks/useJobGallery';

function JobGallery({ job }: { job: PortalJob }): ReactNode {
  const { t } = useTranslation('gallery');
  const gallery = useJobGallery(job.id);
  const { isStaff, sections, filterOptions, loadFailure, viewer } = gallery;

  function renderEmptyState(): ReactNode {
    if (loadFailure) {
      return <ErrorState message={loadFailure} onRetry={gallery.retryLoad} />;
    }
    if (gallery.isLoading) {
      return <Skeleton />;
    }
    const message = t(isStaff ? 'emptyMessage' : 'customerEmptyMessage');
    return <EmptyState icon={Images} title={t('emptyTitle')} message={message} />;
  }

  function renderCaption(index: number): ReactNode {
    const photo = viewer?.photos[index];
    return photo && <PhotoCaption photo={photo} />;
  }

  return (
    <>
      <ListScreen
        header={<DetailHeader title={t('title')} />}
        footer={isStaff && <NoteActions jobId={job.id} stageId={gallery.currentStageId} />}
        layout="cards"
        sections={sections}
        renderItem={row => <GalleryRow row={row} onOpen={gallery.openPhoto} />}
        emptyState={renderEmptyState()}
      >
        <RecordHeading
          title={splitAddress(job.address).street}
          subtitle={sections.length > 0 ? gallery.subtitle : null}
        />
        {filterOptions.length > 0 && (
          <FilterChips
            label={t('filter')}
            options={filterOptions}
            value={gallery.filter}
            onChange={gallery.setFilter}
          />
        )}
      </ListScreen>
      {viewer && (
        <PhotoViewer
          paths={viewer.photos.map(photo => photo.path)}
          initialIndex={viewer.initialIndex}
          renderCaption={renderCaption}
          onClose={gallery.closeViewer}
        />
      )}
    </>
  );
}

export function JobGalleryScreen({ route }: ScreenProps<'JobGallery'>): ReactNode {
  const { t } = useTranslation('gallery');
  const job = useJob(route.params.jobId);
  return job ? <JobGallery job={job} /> : <MissingRecordScreen title={t('title')} />;
}
