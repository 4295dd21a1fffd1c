import { AppState, BackHandler } from 'react-native';
import type { AppLifecycle } from '../ports';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
