import type { AppLifecycle, Connectivity } from '../../src/shared/ports';

function addWindowListener<Name extends keyof WindowEventMap>(
  names: Name[],
  listener: (event: WindowEventMap[Name]) => void,
): () => void {
  names.forEach(name => window.addEventListener(name, listener));
  return () => names.forEach(name => window.removeEventListener(name, listener));
}

const backListeners = new Set<() => void>();

// The Escape key stands in for Android's back action.
addWindowListener(['keyup'], event => event.key === 'Escape' && [...backListeners].at(-1)?.());

export const browserAppLifecycle: AppLifecycle = {
  isInForeground: () => !document.hidden,
  onForeground: listener => addWindowListener(['focus'], () => listener()),
  onBackPress(listener) {
    backListeners.add(listener);
    return () => backListeners.delete(listener);
  },
};

export const browserConnectivity: Connectivity = {
  onChange: listener => addWindowListener(['online', 'offline'], () => listener(navigator.onLine)),
};
