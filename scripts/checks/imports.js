// dependency-cruiser's rules. They judge the file that an import resolves to, so a relative path gets no further than
// a package name does.

/** The workspaces that each one may import. */
const MAY_IMPORT = {
  'packages/rules': [],
  'packages/contract': ['packages/rules'],
  'packages/service': ['packages/contract', 'packages/rules'],
  'apps/server': ['packages/service', 'packages/contract', 'packages/rules'],
  'apps/mobile': ['packages/service', 'packages/contract', 'packages/rules'],
};

/** @type {import('dependency-cruiser').IForbiddenRuleType[]} */
const rules = [
  ...Object.entries(MAY_IMPORT).map(([workspace, allowed]) => ({
    name: 'imports-point-one-way',
    from: { path: `^${workspace}/src/` },
    to: {
      path: '^(apps|packages|bin|scripts|bench|e2e)/',
      pathNot: [`^${workspace}/`, ...allowed.map((other) => `^${other}/src/`)],
    },
  })),
  {
    name: 'no-node-modules-on-phones',
    from: { path: '^(packages/[^/]+|apps/mobile)/src/' },
    to: { dependencyTypes: ['core'] },
  },
  {
    // This keeps out the server's libraries, such as the database drivers, which npm hoists within everyone's reach.
    name: 'packages-import-only-their-dependencies',
    from: { path: '^packages/[^/]+/src/' },
    to: { dependencyTypes: ['npm-no-pkg', 'npm-unknown', 'npm-dev', 'unknown'] },
  },
  {
    name: 'launcher-has-no-dependencies',
    from: { path: '^bin/' },
    to: { path: 'node_modules/' },
  },
];

/** @type {import('dependency-cruiser').IConfiguration} */
export default {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: '(^|/)node_modules/|^scripts/' },
    exclude: { path: '^apps/mobile/(ios|android|dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    skipAnalysisNotInRules: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default', 'types'] },
  },
};
