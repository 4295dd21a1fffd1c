import { type ServerProcess, startServerProcess, type TestServer } from './startTestServer';

/** An additional API process on a test server's database, which a test can kill and start again. */
export class ApiProcess {
  apiUrl = '';
  private child: ServerProcess | undefined;

  constructor(private readonly server: TestServer) {}

  /** A restart keeps the port, so that clients reconnect. */
  async startProcess(): Promise<void> {
    const port = this.apiUrl ? new URL(this.apiUrl).port : '0';
    this.child = await startServerProcess(
      ['dev.server.api_process', '--port', port],
      this.server.apiEnvironment,
    );
    this.apiUrl = JSON.parse(this.child.readyLine).apiUrl;
  }

  async killProcess(): Promise<void> {
    await this.child?.stopProcess('SIGKILL');
  }
}
