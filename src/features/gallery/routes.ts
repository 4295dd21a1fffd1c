import type { ScreenMap } from '../../shared/navigation';
import { JobGalleryScreen } from './screens/JobGalleryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobGallery: { jobId: string };
    }
  }
}

export const galleryScreens: ScreenMap = { JobGallery: JobGalleryScreen };
