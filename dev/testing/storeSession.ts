import { type Session, SessionManager } from '../../src/shared/session';
import type { FakePhone } from '../fakes/FakePhone';

/** Leaves `phone` as an earlier sign-in would. */
export async function storeSession(phone: FakePhone, session: Session): Promise<SessionManager> {
  const sessionManager = new SessionManager(phone.services);
  await sessionManager.restoreSession();
  await sessionManager.startSession(session);
  return sessionManager;
}
