import { screen, waitFor } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import { FakePhone } from '../../dev/fakes/FakePhone';
import {
  fetchStaffRecords,
  generateEmail,
  type TestCompany,
  type TestUser,
} from '../../dev/testing/arrangeCompany';
import { launchApp } from '../../dev/testing/renderApp';
import type { ServerAddress } from '../../dev/testing/ServerAddress';
import { storeSession } from '../../dev/testing/storeSession';
import type { Schemas } from '../../src/shared/api';
import type { Job, Lead } from '../../src/shared/domain/records';

const SERVER_POLL_INTERVAL_MS = 200;

/** What the steps of one scenario share. "Given" steps assign the fields as they arrange them. */
class World {
  /** An account that had no company when the scenario started. */
  newAdmin!: TestUser;
  company!: TestCompany;
  readonly customerEmail = generateEmail('customer');
  customer!: TestUser;
  lead!: Lead;
  job!: Job;
  /** The phone that is on screen. */
  phone!: FakePhone;
  /** The server handles the phone's next request to each of these URLs, but its response does not arrive. */
  readonly lostResponseUrls = new Set<string>();

  constructor(readonly server: Required<ServerAddress>) {}

  /** Closes the open app, and launches it on a new phone where `user` is signed in. */
  async openApp(user: TestUser): Promise<void> {
    if (this.phone) {
      screen.unmount();
    }
    this.phone = new FakePhone({ apiUrl: this.server.apiUrl, server: this.forwardRequest });
    await storeSession(this.phone, user.session);
    launchApp(this.phone);
  }

  fetchRecords(): Promise<Schemas['StaffRecords']> {
    return fetchStaffRecords(this.company.admin);
  }

  /** Retries `assertRecords`, because the app sends its queue in the background. */
  async waitForServer(assertRecords: (records: Schemas['StaffRecords']) => void): Promise<void> {
    await waitFor(async () => assertRecords(await this.fetchRecords()), {
      interval: SERVER_POLL_INTERVAL_MS,
    });
  }

  private readonly forwardRequest: AxiosAdapter = async config => {
    const response = await this.server.adapter(config);
    if (this.lostResponseUrls.delete(String(config.url))) {
      throw new Error(`the response to ${config.url} was lost`);
    }
    return response;
  };
}

export let world: World;

export function resetWorld(server: Required<ServerAddress>): void {
  world = new World(server);
}
