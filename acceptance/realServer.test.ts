import axios from 'axios';
import { startTestServer, type TestServer } from '../dev/testing/startTestServer';
import { defineScenarios } from './support/defineScenarios';

describe('real server', () => {
  let server: TestServer;

  beforeAll(async () => {
    server = await startTestServer();
  });

  afterAll(() => server.stopServer());

  defineScenarios(() => ({ ...server, adapter: axios.getAdapter('fetch') }));
});
