import { defineConfig } from 'vitest/config';

// Tests of local days and daylight saving time need a zone that has it.
process.env.TZ = 'America/New_York';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'packages',
          globals: true,
          include: ['packages/*/src/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          globals: true,
          include: ['apps/server/src/**/*.test.ts'],
          globalSetup: 'apps/server/test/create-template.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
