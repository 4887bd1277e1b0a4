import { defineConfig } from 'vitest/config';

const S3_TESTS = '**/*.s3.test.ts';

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    maxWorkers: 2,
    // The application has no module-level state, so each worker loads it once for all its files.
    isolate: false,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['{src,test}/**/*.test.ts'],
          exclude: [S3_TESTS],
          globalSetup: ['test/support/template-database.setup.ts', 'test/support/bundles.setup.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 's3',
          include: [`{src,test}/${S3_TESTS}`],
          globalSetup: [
            'test/support/template-database.setup.ts',
            'test/support/bundles.setup.ts',
            'test/support/seaweedfs.setup.ts',
          ],
        },
      },
    ],
  },
});
