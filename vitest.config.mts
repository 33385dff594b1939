import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const serverTests = ['backend/test/**/*.test.ts'];
const postgresUrl = process.env.TEST_DATABASE_URL;

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('frontend/src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/test/**/*.test.ts'] } },
      { extends: true, test: { name: 'services', include: ['frontend/test/services/**/*.test.ts'] } },
      { extends: true, test: { name: 'sqlite', include: serverTests, env: { TEST_STORE: 'sqlite' } } },
      ...(postgresUrl
        ? [
            {
              extends: true as const,
              test: { name: 'postgres', include: serverTests, env: { TEST_STORE: 'postgres' } },
            },
          ]
        : []),
      { extends: true, test: { name: 'operations', include: ['backend/test-operations/**/*.test.ts'] } },
    ],
  },
});
