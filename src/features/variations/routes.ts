import type { ScreenMap } from '../../shared/navigation';
import { JobAllowancesScreen } from './screens/JobAllowancesScreen';
import { JobVariationsScreen } from './screens/JobVariationsScreen';
import { VariationApprovalScreen } from './screens/VariationApprovalScreen';
import { VariationEditorScreen } from './screens/VariationEditorScreen';
import { VariationPdfScreen } from './screens/VariationPdfScreen';
import { VariationScreen } from './screens/VariationScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      JobVariations: { jobId: string };
      /** `rejectionId` reopens a refused cost. */
      JobAllowances: { jobId: string; rejectionId?: string };
      Variation: { variationId: string };
      VariationEditor: { jobId: string; variationId?: string; rejectionId?: string };
      VariationApproval: { variationId: string };
      VariationPdf: { variationId: string };
    }
  }
}

export const variationScreens: ScreenMap = {
  JobVariations: JobVariationsScreen,
  JobAllowances: JobAllowancesScreen,
  Variation: VariationScreen,
  VariationEditor: VariationEditorScreen,
  VariationApproval: VariationApprovalScreen,
  VariationPdf: VariationPdfScreen,
};
