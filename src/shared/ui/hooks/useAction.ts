import { useCallback, useRef, useState } from 'react';
import { translateError } from '../../i18n/translateError';
import { reportUnexpectedError } from '../../lib/reportUnexpectedError';
import { useServices } from '../../ports';
import { useToast } from '../overlays/Toast';

export interface AsyncAction<Args extends unknown[] = []> {
  run(...args: Args): void;
  isRunning: boolean;
}

export function useErrorToast(): (error: unknown) => void {
  const { crashReporter } = useServices();
  const showToast = useToast();
  return useCallback(
    error => {
      reportUnexpectedError(crashReporter, error);
      showToast(translateError(error), 'error');
    },
    [crashReporter, showToast],
  );
}

/**
 * Runs one button's action: it ignores presses while running, and shows a failure as a toast.
 * Where every press counts, as in a checklist, catch with `useErrorToast` instead.
 */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const showError = useErrorToast();
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let a second press through before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
