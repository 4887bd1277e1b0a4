module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/e2e'],
  testEnvironment: 'node',
  testTimeout: 300_000,
  // Chromium renders WebGL in software here, on every core.
  maxWorkers: 1,
  globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
  globalTeardown: '<rootDir>/e2e/support/globalTeardown.ts',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
  },
  transform: {
    '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${require('../scripts/support/esModulePackages.json').join('|')})/)`,
  ],
};
