export { SessionContext, useSessionManager, useSessionState } from './SessionContext';
export {
  type Membership,
  type Session,
  SessionManager,
  type SessionState,
  type SignOutReason,
} from './SessionManager';
export type { WorkspaceSummary } from './WorkspaceRegistry';
