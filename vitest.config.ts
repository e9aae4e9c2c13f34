import { defineConfig } from 'vitest/config';

const FOLDERS = { domain: 'domain/src', server: 'server/src', simulation: 'simulation', bench: 'bench' };

export default defineConfig({
  test: {
    projects: Object.entries(FOLDERS).map(([name, folder]) => ({
      test: { name, include: [`${folder}/**/*.test.ts`], testTimeout: 60_000, hookTimeout: 60_000 },
    })),
  },
});
