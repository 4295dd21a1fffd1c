import { generateId } from '../../../shared/lib/generateId';
import { useAppNavigation } from '../../../shared/navigation';
import type { ClaimView } from '../domain/claimViews';

export function useOpenClaim(): (claim: ClaimView) => void {
  const navigation = useAppNavigation();
  return ({ id, jobId, kind, state }) => {
    // The id is chosen here, so that the screen shows the adjustment's record as soon as it exists.
    const isNewAdjustment = kind === 'adjustment' && state === 'draft';
    navigation.navigate('Claim', { jobId, claimId: isNewAdjustment ? generateId() : id, isNewAdjustment });
  };
}
