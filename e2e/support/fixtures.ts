import { type BrowserContext, test as base, expect } from '@playwright/test';
import { TEST_PASSWORD, type TestUser } from '../../dev/testing/arrangeCompany';
import { startTestServer, type TestServer } from '../../dev/testing/startTestServer';
import { AppPage } from './AppPage';

export interface ServerOptions {
  /** Whether the server starts with the demo company. */
  isSeeded: boolean;
}

interface TestFixtures {
  /** Opens the app in a browser context of its own, as on another person's phone. */
  openApp(apiUrl?: string): Promise<AppPage>;
  signInAs(user: TestUser, apiUrl?: string): Promise<AppPage>;
}

export const test = base.extend<TestFixtures, ServerOptions & { server: TestServer }>({
  isSeeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, provide) => {
      if (isSeeded && process.env.DEMO_API_URL) {
        // Reuses the demo company of a running `npm run dev`, which saves seeding another.
        await provide({
          apiUrl: process.env.DEMO_API_URL,
          inboxUrl: 'http://127.0.0.1:8025',
          stopServer: async () => {},
        });
        return;
      }
      const server = await startTestServer({ isSeeded });
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  openApp: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (apiUrl = server.apiUrl) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(
        url => window === window.top && localStorage.setItem('apiUrl', url),
        apiUrl,
      );
      const page = await context.newPage();
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on('console', message => {
        // Chromium logs every refused or offline request, which the tests cause on purpose.
        if (
          message.type() === 'error' &&
          !/^(Failed to load resource|WebSocket connection)/.test(message.text())
        ) {
          errors.push(message.text());
        }
      });
      await page.goto('/');
      return new AppPage(page);
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'browser console errors').toEqual([]);
  },

  signInAs: ({ openApp }, provide) =>
    provide(async (user, apiUrl) => {
      const app = await openApp(apiUrl);
      await app.signIn(user.email, TEST_PASSWORD);
      return app;
    }),
});

export { expect };
