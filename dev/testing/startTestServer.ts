import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');

export interface TestServer {
  apiUrl: string;
  inboxUrl: string;
  /** The variables with which an `ApiProcess` serves the same database and files. */
  apiEnvironment?: Record<string, string>;
  stopServer(): Promise<void>;
}

export interface ServerProcess {
  /** The JSON line that the process wrote when it was ready. */
  readyLine: string;
  stopProcess(signal: NodeJS.Signals): Promise<void>;
}

/** Runs `python -m <moduleArguments>`, and resolves once it accepts requests. */
export async function startServerProcess(
  moduleArguments: string[],
  environment: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn('poetry', ['-P', 'server', 'run', 'python', '-m', ...moduleArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopProcess(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  for await (const line of createInterface(child.stdout)) {
    if (line.startsWith('{"apiUrl"')) {
      // Later output must be consumed, or the server blocks on a full pipe.
      setImmediate(() => child.stdout.resume());
      return { readyLine: line, stopProcess };
    }
  }
  throw new Error(`${moduleArguments[0]} exited with code=${(await exit)[0]} before it was ready`);
}

/** Starts the real API, a worker and the mail catcher on a temporary database. */
export async function startTestServer({ isSeeded = false } = {}): Promise<TestServer> {
  const { readyLine, stopProcess } = await startServerProcess([
    'dev.server.test_server',
    ...(isSeeded ? ['--seed'] : []),
  ]);
  return { ...JSON.parse(readyLine), stopServer: () => stopProcess('SIGTERM') };
}
