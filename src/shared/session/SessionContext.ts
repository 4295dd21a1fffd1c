import { createContext } from 'react';
import { useObservable } from '../lib/Observable';
import { useRequiredContext } from '../lib/useRequiredContext';
import type { SessionManager, SessionState } from './SessionManager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSessionState(): SessionState {
  return useObservable(useSessionManager().state);
}
