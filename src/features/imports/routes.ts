import type { ImportTarget } from './domain/importTarget';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: ImportTarget;
    }
  }
}
