const ES_MODULE_PACKAGES = require('./scripts/support/esModulePackages.json');

function createProject(platform, displayName, testMatch) {
  // Jest rejects the `watchPlugins` of the preset inside a project.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['src', 'dev', 'scripts', 'modules', 'plugins'].map((name) => `<rootDir>/${name}`),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      // The build that Metro bundles. The CommonJS entry only prints a deprecation warning for it.
      '^three$': '<rootDir>/node_modules/three/build/three.module.js',
    },
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.glb$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', 'app', ['**/__tests__/**/*.test.ts?(x)']),
    createProject('android', 'android', ['<rootDir>/src/__tests__/productionApp.test.tsx']),
  ],
};
