import { test as base, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { Caller } from '../support/caller';
import { openYard, type TestYard } from '../support/yard';

export const DESK = { viewport: { width: 1280, height: 800 } };

/** Chromium's own reports of a failed request, and Paper's text field asking for a native driver. */
const NOT_OURS =
  /^Failed to load resource|^WebSocket (connection|is closed)|^Animated: `useNativeDriver`/;

interface VisitOptions extends BrowserContextOptions {
  /** Runs on the page before the app loads. */
  before?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  yardOptions: Parameters<typeof openYard>[0];
  /** The real server, with the production web build, on a database of this test's own. */
  yard: TestYard;
  /** Opens the app in a browser context of that person's own. Anything on its console fails the test. */
  visit: (person: Caller, path?: string, options?: VisitOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  yardOptions: [{}, { option: true }],
  yard: async ({ yardOptions }, provide) => {
    const yard = await openYard({ webAppDir: 'dist/web', ...yardOptions });
    await provide(yard);
    await yard.close();
  },
  visit: async ({ browser, yard }, provide) => {
    const contexts = [];
    const complaints = [];
    await provide(async ({ token }, path = '/', { before, ...options } = {}) => {
      const localStorage = token ? [{ name: 'gatetally.token', value: token }] : [];
      const storageState = { cookies: [], origins: [{ origin: yard.url, localStorage }] };
      const context = await browser.newContext({ baseURL: yard.url, storageState, ...options });
      contexts.push(context);
      context.on('weberror', (failure) => complaints.push(failure.error().message));
      context.on(
        'console',
        (message) =>
          NOT_OURS.test(message.text()) ||
          message.type() === 'verbose' ||
          complaints.push(message.text()),
      );
      const page = await context.newPage();
      await before?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});

export { expect };
