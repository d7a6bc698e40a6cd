const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@server/(.*)$': '<rootDir>/server/$1' };

// These ship as ES modules or Flow, so Jest has to compile them.
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'react-error-boundary',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'p-(queue|timeout)',
  'encoding-sniffer',
  '@exodus',
  'request-filtering-agent',
  'env-paths',
  'is-safe-filename',
  'content-disposition',
  'cookie',
  'uuid',
  'standard-navigation',
];
const shared = {
  moduleNameMapper,
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${untranspiled.join('|')}))`],
};

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/{unit,integration}/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test\\.'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/tests/{unit,integration}/**/*.phone.test.{ts,tsx}'],
      setupFiles: ['<rootDir>/tests/support/phoneSetup.js'],
    },
  ],
};
