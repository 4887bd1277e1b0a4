const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'three',
  'flatbush',
  'flatqueue',
  'polylabel',
  'tinyqueue',
  'meshoptimizer',
  '@gltf-transform',
  'property-graph',
  'ktx-parse',
  'standard-navigation',
];

function createProject(platform, displayName, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    roots: ['src', 'dev', 'scripts', 'modules', 'plugins'].map((name) => `<rootDir>/${name}`),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      ...preset.transform,
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.(glb|wasm)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    watchPlugins: undefined,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', 'app', ['**/__tests__/**/*.test.ts?(x)']),
    createProject('android', 'android', ['<rootDir>/src/__tests__/productionApp.test.tsx']),
  ],
};
