import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/rules/test/**/*.test.ts', 'server/test/**/*.test.ts'],
    // The default leaves a core idle, which is half of a small machine.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
