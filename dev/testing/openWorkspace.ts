import '../../src/app/i18n';
import { MUTATIONS } from '../../src/app/mutations';
import type { SessionManager } from '../../src/shared/session';
import { Workspace } from '../../src/shared/sync';
import type { FakePhone } from '../fakes/FakePhone';

const openWorkspaces: Workspace[] = [];

afterEach(async () => {
  await Promise.all(openWorkspaces.splice(0).map(workspace => workspace.close()));
});

/** Opens the signed-in member's data layer without rendering. It is closed after the test. */
export async function openWorkspace(phone: FakePhone, sessionManager: SessionManager): Promise<Workspace> {
  const state = sessionManager.state.getValue();
  if (state.status !== 'signedIn' || !state.session.membership) {
    throw new Error(`expected a session with a membership, got status=${state.status}`);
  }
  const workspace = new Workspace(
    phone.services,
    sessionManager.createApiClient(),
    state.session.membership,
    MUTATIONS,
  );
  openWorkspaces.push(workspace);
  await workspace.open();
  await workspace.loading;
  return workspace;
}
