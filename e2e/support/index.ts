import AxeBuilder from '@axe-core/playwright';
import { type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { MADRID, PASSWORD } from '../../apps/server/test/support/company.ts';
import { startTestServer, type TestServer } from '../../apps/server/test/support/server.ts';

export * from '../../apps/server/test/support/company.ts';
export { expect };

export const PHONE = { viewport: { width: 360, height: 740 }, hasTouch: true };
export const DESKTOP = { viewport: { width: 1440, height: 900 } };

/** A Monday morning in Madrid. The server's clock and each browser's run on from it. */
const START = '2026-03-02T08:00:00+01:00';

interface Fixtures {
  server: TestServer;
  /** A new browser with its own storage, in Madrid, with location allowed. An uncaught error in it fails the test. */
  device(options?: BrowserContextOptions): Promise<Page>;
  /** A new browser in which this member has signed in. */
  deviceOf(member: { email: string }, options?: BrowserContextOptions): Promise<Page>;
  /** Moves the clock of the server and of every browser. */
  travelTo(time: string | number): Promise<void>;
}

/** Finds the fields by their kind, so that it works in any language. */
export async function signIn(page: Page, { email, password = PASSWORD }: { email: string; password?: string }) {
  await page.goto('/sign-in');
  await page.locator('[inputmode=email]').fill(email);
  await page.locator('[type=password]').fill(password);
  await page.keyboard.press('Enter');
  await page.waitForURL((url) => url.pathname !== '/sign-in');
}

/** Drags a swipe track's thumb from one end to the other. */
export async function swipe(page: Page, name: string) {
  const track = page.getByRole('button', { name, exact: true });
  await expect(track).toBeEnabled();
  await track.hover();
  const { x, y, width, height } = await track.boundingBox();
  await page.mouse.move(x + height / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 4, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** WCAG 2.2 AA and axe's best practices. The app has no frames, so axe needs no second page to gather its results. */
export async function axeFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } })
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 160)).join(' | ')}`);
}

/** Looks again for a while, since a dialog or a toast that is fading has no fixed contrast. */
export async function expectAccessible(page: Page) {
  await expect(async () => expect(await axeFaults(page)).toEqual([])).toPass({ timeout: 20_000 });
}

export const test = base.extend<Fixtures>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const server = await startTestServer();
    server.setClock(START);
    await use(server);
    await server.close();
  },

  async device({ browser, server }, use) {
    const errors: string[] = [];
    await use(async (options = PHONE) => {
      const context = await browser.newContext({
        baseURL: server.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Madrid',
        permissions: ['geolocation'],
        geolocation: { latitude: MADRID.lat, longitude: MADRID.lng, accuracy: MADRID.accuracyM },
        // Filling the offline cache is slow, so only the tests of it ask for it.
        serviceWorkers: 'block',
        ...options,
      });
      context.on('weberror', (event) => errors.push(event.error().message));
      await context.clock.install({ time: server.now() });
      return context.newPage();
    });
    for (const context of browser.contexts()) await context.close();
    expect(errors).toEqual([]);
  },

  async deviceOf({ device }, use) {
    await use(async (member, options) => {
      const page = await device(options);
      await signIn(page, member);
      return page;
    });
  },

  async travelTo({ browser, server }, use) {
    await use(async (time) => {
      await server.travelTo(time);
      for (const context of browser.contexts()) await context.clock.setSystemTime(server.now());
    });
  },
});
