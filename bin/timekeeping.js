#!/usr/bin/env node
// This file and those in launcher/ run before the right Node or any package is there: no dependencies, no new syntax.
import { existsSync } from 'node:fs';
import { launch } from './launcher/launch.js';

const COMMANDS_WITH_WEB_APP = ['serve', 'demo'];

launch(async (args) => {
  const isCheckout = existsSync(new URL('../scripts/checkout/prepare.js', import.meta.url));
  if (isCheckout) {
    const { prepare } = await import('../scripts/checkout/prepare.js');
    const servesWebApp = COMMANDS_WITH_WEB_APP.includes(args[0] || '') && !args.includes('--help');
    await prepare(servesWebApp ? ['server', 'web'] : ['server']);
  }
  await import(new URL('../dist/server/main.js', import.meta.url).href);
});
