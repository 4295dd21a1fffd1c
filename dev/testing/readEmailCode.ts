import { setTimeout as sleep } from 'node:timers/promises';
import axios from 'axios';
import type { ServerAddress } from './ServerAddress';

const CODE_PATTERN = /^[0-9A-Z]{8}$/m;
const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 30_000;

/** Resolves to the code in the newest e-mail to `recipient` that has one. Delivery is asynchronous. */
export async function readEmailCode(
  { inboxUrl, adapter }: ServerAddress,
  recipient: string,
): Promise<string> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const { data: emails } = await axios.get<{ text: string }[]>(`${inboxUrl}/messages`, {
      adapter,
      params: { to: recipient },
    });
    const [code] = emails.flatMap(email => email.text.match(CODE_PATTERN) ?? []);
    if (code) {
      return code;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`recipient=${recipient} received no e-mail with a code within ${TIMEOUT_MS} ms`);
}
