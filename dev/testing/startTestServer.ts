import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

export interface TestServer {
  apiUrl: string;
  inboxUrl: string;
  stopServer(): Promise<void>;
}

/** Starts the real API, a worker and the mail catcher on a temporary database. */
export async function startTestServer({ isSeeded = false } = {}): Promise<TestServer> {
  const commandArguments = [
    '-P',
    'server',
    'run',
    'python',
    '-m',
    'dev.server.test_server',
    ...(isSeeded ? ['--seed'] : []),
  ];
  const child = spawn('poetry', commandArguments, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopServer(): Promise<void> {
    child.kill('SIGTERM');
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('{"apiUrl"')) {
      // Later output must be consumed, or the server blocks on a full pipe.
      setImmediate(() => child.stdout.resume());
      return { ...JSON.parse(line), stopServer };
    }
  }
  throw new Error(`the test server exited with code=${(await exit)[0]} before it was ready`);
}
