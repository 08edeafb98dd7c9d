import { readdirSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { EMPLOYEE, emailOf, OWNER, PASSWORD } from '../apps/server/src/demo/cast.ts';
import { createDemoCompany } from '../apps/server/src/demo/create.ts';
import { withoutDurability } from '../apps/server/src/demo/throwaway.ts';
import { clientFor } from '../apps/server/test/support/client.ts';
import { axeFaults, DESKTOP, expect, PHONE, signIn, test } from './support/index.ts';
import { layoutFaults } from './support/layout-faults.ts';
import { LEAVER, ROUTES, STRANGER, VISITS } from './support/visits.ts';

const { SCREENS, SCREENS_LOCALE = 'en-GB', SCREENS_ONLY = '', SCREENS_PICTURES } = process.env;

const LONG = SCREENS === 'long';

const SIZES = [PHONE, DESKTOP].flatMap(({ viewport }) => [16, 32].map((fontSize) => ({ viewport, fontSize })));
const LOOKS = (['light', 'dark'] as const).flatMap((colorScheme) => SIZES.map((size) => ({ ...size, colorScheme })));
const TIGHTEST = LOOKS.find(({ viewport, fontSize }) => viewport === PHONE.viewport && fontSize > 16);

const ENGLISH = new URL('../apps/mobile/src/i18n/locales/en/', import.meta.url);
const keysOf = (words: object): string[] =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? key : keysOf(value).map((inner) => `${key}.${inner}`),
  );
/** What comes before the last dot of any key. A word that goes on from one of these is a key that was not found. */
const KEY_STEMS = new Set(
  readdirSync(ENGLISH)
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) => keysOf(JSON.parse(readFileSync(new URL(file, ENGLISH), 'utf8'))))
    .map((key) => key.replace(/\.?[^.]+$/, '')),
);

async function rawKeys(page: Page) {
  const texts = await page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap((element) => [
      element.ariaLabel ?? '',
      element.childElementCount ? '' : element.textContent,
    ]),
  );
  const isKey = (word: string) => KEY_STEMS.has(word.match(/^(?:\w+:)?([\w.]+)\.\w+$/)?.[1]);
  return texts.filter((text) => text.includes('{{') || text.split(' ').some(isKey)).map((text) => `raw key: ${text}`);
}

/** Real values for the brackets in the addresses. */
async function valuesOf(server) {
  async function as(name: string) {
    const { token } = await server.anonymous.api.accounts.signIn({ email: emailOf(name), password: PASSWORD });
    const { api } = clientFor(server.url, token);
    const { workspaces, formerWorkspaces } = await api.accounts.me();
    return { api, ...(workspaces[0] ?? formerWorkspaces[0]) };
  }
  const { membershipId, companyId, branchId, teamId } = await as(EMPLOYEE);
  const newcomer = { companyId, branchId, teamId, email: 'new@example.test', role: 'employee' } as const;
  const { inviteToken } = await (await as(OWNER)).api.invites.create(newcomer);
  const values = { membershipId, id: branchId, date: '2026-03-10', token: inviteToken };
  return { values, leaversValues: await as(LEAVER) };
}

/** Gives a function that waits until the page has its data and has stopped changing. */
function watchLoading(page: Page) {
  const waiting = new Set();
  page.on('request', (request) => waiting.add(request));
  // A stream never finishes, so a request counts as answered with its headers.
  page.on('response', (response) => waiting.delete(response.request()));
  page.on('requestfailed', (request) => waiting.delete(request));
  const shape = () =>
    page.evaluate(async () => {
      await new Promise((resolve) => setTimeout(resolve, 40));
      const ready = document.querySelector('h1') && !document.querySelector('[role=progressbar]:not([aria-valuenow])');
      return ready && document.querySelectorAll('*').length;
    });
  return async () => {
    for (let [before, now] = [null, await shape()]; !now || now !== before || waiting.size > 0; ) {
      [before, now] = [now, await shape()];
    }
  };
}

/** As the browser's Forward button would, which costs far less than loading the app again. */
async function moveWithinApp(page: Page, path: string) {
  const left = await page.locator('main').elementHandle();
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await left.waitForElementState('hidden');
}

test('every route is visited', () => {
  const visited = Object.values(VISITS).flatMap((addresses) => addresses.map((address) => address.split('?')[0]));
  expect([...new Set(visited)].sort()).toEqual(ROUTES.sort());
});

test('every screen passes axe, and fits a phone and a desktop with doubled text', async ({ server, device }) => {
  test.setTimeout(LONG ? 1_800_000 : 600_000);
  server.setClock('2026-03-11T11:30:00+01:00');
  await withoutDurability(server.service, server.dataDir, (quick) => createDemoCompany(quick, server.now(), () => {}));
  const { values, leaversValues } = await valuesOf(server);
  const faults: string[] = [];

  async function visitAll([person, all]: [string, string[]]) {
    const addresses = all.filter((address) => address.match(SCREENS_ONLY));
    if (addresses.length === 0) return;
    const page = await device({ ...PHONE, locale: SCREENS_LOCALE });
    const settings = await page.context().newCDPSession(page);
    if (person !== STRANGER) await signIn(page, { email: emailOf(person), password: PASSWORD });
    const settled = watchLoading(page);
    let where = '';
    page.on('console', (line) => line.type() === 'error' && faults.push(`${where} console: ${line.text()}`));

    for (const address of addresses) {
      const path = address.replace(/\[(\w+)\]/g, (_, name) => (person === LEAVER ? leaversValues : values)[name]);
      where = address;
      await (LONG || address === addresses[0] || path.includes('?') ? page.goto(path) : moveWithinApp(page, path));
      // The short form runs axe in one look, taken in turn, and always measures the tightest.
      const audited = LOOKS[(all.indexOf(address) * 3) % LOOKS.length];
      for (const look of LONG ? LOOKS : new Set([TIGHTEST, audited])) {
        const { viewport, fontSize, colorScheme } = look;
        where = `${address} as ${person} ${viewport.width} ${fontSize}px ${colorScheme}`;
        await Promise.all([
          page.setViewportSize(viewport),
          page.emulateMedia({ colorScheme }),
          settings.send('Page.setFontSizes', { fontSizes: { standard: fontSize } }),
        ]);
        const inspect = async () => {
          await settled();
          const layout = await page.evaluate(layoutFaults, fontSize > 16);
          return LONG || look === audited ? [...layout, ...(await axeFaults(page)), ...(await rawKeys(page))] : layout;
        };
        // A busy machine can show a page halfway between two looks, so a fault counts when it is seen again.
        const found = (await inspect()).length > 0 ? await inspect() : [];
        faults.push(...found.map((fault) => `${where} ${fault}`));
        if (SCREENS_PICTURES) await page.screenshot({ path: `${SCREENS_PICTURES}/${where.replace(/\W+/g, '_')}.png` });
      }
      // A redirect would mean that some other screen had been checked.
      expect.soft(new URL(page.url()).pathname).toBe(path.split('?')[0]);
    }
    await page.close();
  }

  await Promise.all(Object.entries(VISITS).map(visitAll));
  expect(faults).toEqual([]);
});
