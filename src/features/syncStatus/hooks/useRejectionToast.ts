import { useEffect } from 'react';
import { translateErrorCode } from '../../../shared/i18n/translateError';
import { useObservable } from '../../../shared/lib/Observable';
import { useWorkspace } from '../../../shared/sync';
import { useToast } from '../../../shared/ui';

export function useRejectionToast(): void {
  const showToast = useToast();
  const rejection = useObservable(useWorkspace().engine.latestRejection);

  useEffect(() => {
    if (rejection) {
      showToast(translateErrorCode(rejection.code, rejection.message), 'error');
    }
  }, [rejection, showToast]);
}
