import { TEST_PASSWORD } from '../../dev/testing/arrangeCompany';
import { readEmailCode } from '../../dev/testing/readEmailCode';
import type { TestServer } from '../../dev/testing/startTestServer';
import type { AppPage } from './AppPage';

/** Starts on Sign-in, and leads to Company setup. */
export async function registerInApp(
  app: AppPage,
  server: TestServer,
  name: string,
  email: string,
): Promise<void> {
  await app.pressButton('Set up a company');
  await app.fillField('E-mail', email);
  await app.pressButton('Send code');
  await app.fillField('Confirmation code', await readEmailCode(server, email));
  await app.fillField('Your name', name);
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Create account');
}

/** Starts on Sign-in, and ends on the member's first tab. */
export async function redeemInviteInApp(app: AppPage, server: TestServer, email: string): Promise<void> {
  await app.pressButton('I have an invite code');
  await app.fillField('Invite code', await readEmailCode(server, email));
  await app.fillField('E-mail', email);
  await app.fillField('Password', TEST_PASSWORD);
  await app.pressButton('Accept invite');
  await app.getByRole('tab', 'Quotes').waitFor();
}
