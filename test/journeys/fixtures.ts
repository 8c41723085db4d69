import { fileURLToPath } from 'node:url';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { metresAway } from '../api/company';
import { startServer, type ServerOptions, type TestServer } from '../api/server';

export { expect };

const webRoot = fileURLToPath(new URL('../../app/dist', import.meta.url));

/** Chromium itself logs each refused or failed request, which journeys cause on purpose. */
const NETWORK_NOTE = /^(Failed to load resource|WebSocket connection to)/;

interface Fixtures {
  serverOptions: ServerOptions;
  server: TestServer;
  /** Opens the production app in a browser of its own, signed in as `member` if one is given. */
  open(
    member: { id: string; token: string } | null,
    path?: string,
    options?: BrowserContextOptions,
  ): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, use) {
    const server = await startServer({ ...serverOptions, parts: { webRoot, ...serverOptions.parts } });
    await use(server);
    await server.stop();
  },
  async open({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await use(async (member, path = '/', options) => {
      const signIn = Object.entries(member ? { member: member.id, token: member.token } : {});
      const localStorage = signIn.map(([name, value]) => ({ name: `tam\\${name}`, value }));
      const context = await browser.newContext({
        baseURL: server.url,
        permissions: ['geolocation', 'camera'],
        geolocation: { latitude: metresAway(40).lat, longitude: metresAway(40).lng, accuracy: 20 },
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => errors.push(String(error.error().stack)));
      context.on(
        'console',
        (line) => line.type() === 'error' && !NETWORK_NOTE.test(line.text()) && errors.push(line.text()),
      );
      await context.clock.setFixedTime(server.clock.now());
      const page = await context.newPage();
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors, 'errors in the console').toEqual([]);
  },
});

/** Text on the screen in view. Screens that lie under it stay in the page, hidden. */
export const seen = (scope: Page | Locator, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Counts the taps that the page itself receives during `job`. Typing is free. */
export async function countTaps(page: Page, job: () => Promise<unknown>) {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, true);
    return counter;
  });
  await job();
  return taps.evaluate((counter) => counter.count);
}
