const PUBLISHED_AS_MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@formatjs',
  '@noble',
  '@orpc',
  '@scure',
  'burnt',
  'kysely',
  'lucide-react-native',
  'temporal-',
  'uuid',
];

function project(platform) {
  const { watchPlugins: _plugins, passWithNoTests: _pass, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${PUBLISHED_AS_MODULES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.js'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 30_000 };
