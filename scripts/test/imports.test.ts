import { mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { root } from '../checkout/project.js';
import { folderWith, startNode } from './fixtures.ts';

const REFUSED = {
  'packages/rules/src/by-name.ts': "import '@timekeeping/contract';",
  'packages/rules/src/by-path.ts': "import '../../contract/src/index.ts';",
  'packages/rules/src/type-only.ts': "import type { A } from '../../contract/src/index.ts';",
  'packages/service/src/into-app.ts': "await import('../../../apps/server/src/main.ts');",
  'packages/service/src/node-only.ts': "import 'node:fs';",
  'packages/service/src/driver.ts': "import 'pg';",
  'apps/mobile/src/into-server.tsx': "export * from '../../server/src/main.ts';",
  'apps/server/src/into-mobile.ts': "import '../../mobile/src/screen.tsx';",
};
const ALLOWED = {
  'packages/contract/src/index.ts': 'export type A = 1;',
  'packages/service/src/index.ts': "import '@timekeeping/contract';",
  'apps/server/src/main.ts': "import 'node:fs'; import 'pg'; import '@timekeeping/contract';",
  'apps/mobile/src/screen.tsx': "import '@timekeeping/contract';",
};

test('the import check refuses every import that points the wrong way, and no other', async () => {
  const folder = folderWith({
    ...REFUSED,
    ...ALLOWED,
    'packages/contract/package.json': '{"name":"@timekeeping/contract","exports":"./src/index.ts"}',
    'packages/service/package.json': '{"dependencies":{"@timekeeping/contract":"*"}}',
    'node_modules/pg/index.js': '',
    'node_modules/pg/package.json': '{"name":"pg"}',
  });
  mkdirSync(join(folder, 'node_modules/@timekeeping'));
  symlinkSync(join(folder, 'packages/contract'), join(folder, 'node_modules/@timekeeping/contract'));

  const check = [join(root, 'node_modules/.bin/depcruise'), '--config', join(root, 'scripts/checks/imports.js')];
  const { code, stdout } = await startNode([...check, 'apps', 'packages'], { cwd: folder }).ended;
  expect(code).not.toBe(0);
  expect(new Set(stdout.match(/(apps|packages)\/[\w/.-]+(?=\S* →)/g))).toEqual(new Set(Object.keys(REFUSED)));
});
