import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/rules/test/**/*.test.ts', 'server/test/**/*.test.ts'],
    // The default leaves a core idle, which is half of a small machine.
    maxWorkers: '100%',
    // No test mocks a module, and files that share a worker share its spare databases.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
