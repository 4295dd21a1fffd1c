import { useState } from 'react';
import { useHasOpenOverlay } from '../../../shared/ui';

/** Follows `canSign`, except while a sheet is open: changing the layout would unmount it with its typed text. */
export function useIsSigningShown(canSign: boolean): boolean {
  const hasOpenOverlay = useHasOpenOverlay();
  const [isShown, setIsShown] = useState(canSign);
  if (isShown !== canSign && !hasOpenOverlay) {
    setIsShown(canSign);
  }
  return isShown;
}
