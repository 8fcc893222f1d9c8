import { test as baseTest, expect } from '@playwright/test';

import { App } from './App';

/** Every test gets `app`, and fails on a console error or on a request that leaves the local server. */
export const test = baseTest.extend<{ app: App }>({
  app: [
    async ({ page, context, baseURL }, runTest) => {
      const failures: string[] = [];
      context.on('weberror', (webError) => failures.push(`Uncaught error: ${webError.error().stack}`));
      context.on('console', (message) => {
        if (message.type() === 'error') failures.push(`Console error: ${message.text()}`);
      });
      await context.route(
        (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
        (route) => {
          failures.push(`External request: ${route.request().url()}`);
          return route.abort();
        },
      );

      await runTest(new App(page));

      expect(failures).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
