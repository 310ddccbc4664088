import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

const userKey = (table) => `sinew.user.${table}`;

export const test = base.extend({
  /** Fails any test in which the app logs a problem or asks for anything but its own files. */
  quietAndOffline: [
    async ({ context, baseURL }, run) => {
      const problems = [];
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type())) problems.push(`${message.type()}: ${message.text()}`);
      });
      context.on('weberror', (failure) =>
        problems.push(`uncaught: ${failure.error().stack || failure.error().message}`),
      );
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) problems.push(`request: ${url}`);
      });
      await run();
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ page }, run) => {
    const tab = (name) => page.getByRole('tab', { name, exact: true });
    const pendingRequests = new Set();
    page.on('request', (request) => pendingRequests.add(request));
    page.on('requestfinished', (request) => pendingRequests.delete(request));
    page.on('requestfailed', (request) => pendingRequests.delete(request));
    await run({
      /** Opens Body, past the health notice. `tables` are stored first, and a reload keeps what has changed since. */
      async open({ ad = 'reward', tables = {} } = {}) {
        const appPrefs = { healthNoticeAcceptedAt: '2026-01-05T09:00:00.000Z', ...tables.appPrefs };
        const entries = Object.entries({ ...tables, appPrefs }).map(([table, data]) => [
          userKey(table),
          JSON.stringify({ format: 1, data }),
        ]);
        await page.addInitScript((stored) => {
          for (const [key, text] of stored) if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
        }, entries);
        await page.goto(`/?ad=${ad}`);
        await expect(tab('Body')).toBeVisible();
      },
      openTab: (name) => tab(name).click(),
      button: (name) => page.getByRole('button', { name, exact: true }),
      /** A routine's card in the library that is showing. */
      card: (title) => page.getByRole('button', { name: new RegExp(`^${title},`) }),
      /** Scrolls down a long list, which draws only the rows near the screen, until `row` is drawn. */
      async scrollTo(row) {
        const { width, height } = page.viewportSize();
        await page.mouse.move(width / 2, height / 2);
        await expect(async () => {
          await row.waitFor({ timeout: 300 }).catch(async (error) => {
            await page.mouse.wheel(0, height / 2);
            throw error;
          });
        }).toPass({ intervals: [0], timeout: 40_000 });
      },
      /** The screen that is showing, without those hidden in other tabs or below it. */
      screen: page.getByRole('main'),
      storedTable: (table) => page.evaluate((key) => JSON.parse(localStorage.getItem(key))?.data, userKey(table)),
      /** Disconnects the network. As on a phone, the app's own files still load from the disk. */
      async goOffline() {
        await page.route('**/assets/**', (route) =>
          route.fulfill({ path: path.join('dist/dev', decodeURIComponent(new URL(route.request().url()).pathname)) }),
        );
        await expect.poll(() => pendingRequests.size).toBe(0);
        await page.context().setOffline(true);
      },
      /** Sends the app to the background, or brings it back. */
      setInBackground: (hidden) =>
        page.evaluate(
          (value) => {
            Object.defineProperty(document, 'visibilityState', { value, configurable: true });
            document.dispatchEvent(new Event('visibilitychange'));
          },
          hidden ? 'hidden' : 'visible',
        ),
      async expectAccessible() {
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
      },
    });
  },
});

export { expect };
