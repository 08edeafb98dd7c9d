import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { writeServiceWorker } from '../build/service-worker.js';
import { launchOptions } from '../testing/chromium.js';
import { folderWith } from './fixtures.ts';

const FONT = `/assets/node_modules/font/regular.${'f'.repeat(32)}.ttf`;
const chunkOf = (version: string) => `/_expo/static/js/web/lazy-${version.repeat(32)}.js`;

async function webApp(version: string) {
  const folder = folderWith({
    'index.html': `<title>${version}</title><script>navigator.serviceWorker.register('/sw.js')</script>`,
    [chunkOf(version)]: `chunk ${version}`,
    [FONT]: 'font',
  });
  await writeServiceWorker(folder);
  return folder;
}

async function openApp() {
  const site = { folder: await webApp('1'), online: true, apiCalls: 0 };
  const server = createServer(({ url, socket }, response) => {
    if (!site.online) return socket.destroy();
    if (url.startsWith('/api/')) return response.end(String(++site.apiCalls));
    const file = join(site.folder, url === '/' ? 'index.html' : url);
    if (!existsSync(file)) return response.writeHead(404).end();
    response.setHeader('content-type', url.endsWith('.js') ? 'text/javascript' : 'text/html').end(readFileSync(file));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch(launchOptions());
  onTestFinished(() => browser.close().then(() => void server.close()));

  const page = await browser.newPage({ baseURL: `http://127.0.0.1:${server.address().port}` });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const read = (path: string) => page.evaluate((url) => fetch(url).then((response) => response.text()), path);
  return { site, page, read };
}

test('the app opens offline at any route with its lazy chunks and fonts, and the API is never cached', async () => {
  const { site, page, read } = await openApp();
  expect([await read('/api/v1/x'), await read('/api/v1/x')]).toEqual(['1', '2']);
  expect(await (await page.goto('/api/v1/x')).text()).toBe('3');

  site.online = false;
  await page.goto('/history/2026-03-02?tab=map');
  expect([await page.title(), await read(chunkOf('1')), await read(FONT)]).toEqual(['1', 'chunk 1', 'font']);
  await expect(read('/api/v1/x')).rejects.toThrow();
});

test('an open tab keeps its chunks when new versions take over, and old versions do not pile up', async () => {
  const { site, page, read } = await openApp();
  const deploy = async (version: string) => {
    site.folder = await webApp(version);
    await page.evaluate(async () => {
      const registration = await navigator.serviceWorker.ready;
      const changed = new Promise((resolve) => navigator.serviceWorker.addEventListener('controllerchange', resolve));
      await registration.update();
      await changed;
    });
  };

  for (const version of ['2', '3', '4']) await deploy(version);
  expect(await read(chunkOf('1'))).toBe('chunk 1');
  await deploy('5');
  await page.reload();
  expect(await page.title()).toBe('5');
  expect(await page.evaluate(() => caches.keys())).toHaveLength(4);
});
