import './i18n';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen, ErrorBoundary } from '../features/crashReports';
import { type Services, ServicesContext } from '../shared/ports';
import { SessionContext, SessionManager } from '../shared/session';
import { ThemeProvider } from '../shared/ui';
import { SessionRouter } from './SessionRouter';

export function App({ services }: { services: Services }): ReactNode {
  const [sessionManager] = useState(() => new SessionManager(services));

  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionManager}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary fallback={CrashScreen}>
                  <SessionRouter />
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </ServicesContext>
  );
}
