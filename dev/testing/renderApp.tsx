import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/app/App';
import type { Schemas } from '../../src/shared/api';
import type { Company, RecordSet, Role } from '../../src/shared/domain/records';
import type { FakeNetwork } from '../fakes/FakeNetwork';
import { FakePhone } from '../fakes/FakePhone';
import { buildCompany, buildMember, buildSession, CURRENT_MEMBER_ID } from './recordBuilders';
import { storeSession } from './storeSession';
import { stubPulls } from './stubPulls';

interface RenderOptions {
  role: Role;
  /** A `member` with CURRENT_MEMBER_ID replaces the default signed-in member. */
  records?: RecordSet;
  company?: Partial<Company>;
}

interface RenderedApp {
  phone: FakePhone;
  network: FakeNetwork;
  /** Pulls changes made elsewhere. For a customer, each given record type is replaced whole. */
  receiveChanges(records: RecordSet, deleted?: Schemas['DeletedRecord'][]): void;
}

export function launchApp(phone: FakePhone): void {
  render(<App services={phone.services} />);
}

/** Starts the app again on what `phone` has stored. */
export function restartApp(phone: FakePhone): void {
  screen.unmount();
  launchApp(phone);
}

/**
 * Renders the app signed in, on its first tab. Only pulls are answered, so a write stays queued,
 * as it does without signal, unless the test stubs its route.
 */
export async function renderApp({ role, records = {}, company }: RenderOptions): Promise<RenderedApp> {
  const phone = new FakePhone();
  const initialRecords: RecordSet = {
    ...records,
    [role === 'customer' ? 'portalCompany' : 'company']: [buildCompany(company)],
    member: [buildMember({ id: CURRENT_MEMBER_ID, role }), ...(records.member ?? [])],
  };
  stubPulls(phone.network, role, initialRecords);
  await storeSession(phone, buildSession(role));
  launchApp(phone);
  await screen.findByRole('tab', { name: 'Quotes' });

  return {
    phone,
    network: phone.network,
    receiveChanges(changedRecords, deleted) {
      stubPulls(
        phone.network,
        role,
        role === 'customer' ? { ...initialRecords, ...changedRecords } : changedRecords,
        deleted,
      );
      phone.moveToForeground();
    },
  };
}
